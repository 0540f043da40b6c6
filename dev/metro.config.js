const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo's hot reloading calls this function, which Node 20 lacks.
Promise.withResolvers ??= () => {
    const resolvers = {};
    resolvers.promise = new Promise((resolve, reject) =>
        Object.assign(resolvers, { resolve, reject }),
    );
    return resolvers;
};

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '..'));
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/[/\\]\.venv[/\\]/);

module.exports = config;
