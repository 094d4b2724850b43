/** Runs zip.js on first use. `import()` would cost a browser a request, and fail offline. */
export function loadZip(): typeof import('./zip') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./zip');
}
