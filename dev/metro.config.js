const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the repository root, which is not one of the workspaces.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
