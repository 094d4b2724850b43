// Gives zip.js its own inflate, in plain JavaScript. The package offers it to `import` only.
import '@zip.js/zip.js/lib/zip-core-native.js';
