const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['components', 'constants', 'navigation', 'services', 'stores'];

// The app's source lies outside this project root, where Metro does not watch for edits.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: SOURCE_DIRECTORIES.map(directory => path.join(__dirname, '..', directory)),
};
