const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '..'));
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/[/\\]\.venv[/\\]/);

module.exports = config;
