const path = require('node:path');

const releaseConfig = require('../app.json');

const resolveAssetPath = (_key, value) =>
    typeof value === 'string' && value.startsWith('./assets/')
        ? path.posix.join('..', value)
        : value;

const { expo } = JSON.parse(JSON.stringify(releaseConfig), resolveAssetPath);

module.exports = { ...expo, platforms: [...expo.platforms, 'web'] };
