// Where Paper's Babel plugin finds each import. One that it lacks would bring in all of Paper.
const paper = require('react-native-paper/lib/mappings.json');

const MD3LightTheme = { path: 'lib/module/styles/themes/v3/LightTheme', name: 'MD3LightTheme' };

module.exports = { ...paper, mappings: { ...paper.mappings, MD3LightTheme } };
