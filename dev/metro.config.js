// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
