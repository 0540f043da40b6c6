const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
    navigation: ['screens', 'hooks', 'components', 'theme', 'utils', 'types'],
    screens: ['hooks', 'components', 'theme', 'utils', 'types'],
    hooks: ['store', 'services', 'utils', 'types'],
    store: ['services', 'utils', 'types'],
    services: ['utils', 'types'],
    components: ['theme', 'utils', 'types'],
    theme: ['utils', 'types'],
    utils: ['types'],
    types: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const releaseZone = {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
};

const message = 'Hermes does not implement this on every platform.';

module.exports = defineConfig([
    globalIgnores(['build', 'server/.venv', 'android', 'ios', '**/.expo', '**/*.generated.ts']),
    expoConfig,
    // tsc checks imported names, and these rules parse every dependency to do the same.
    {
        rules: {
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**', 'e2e/**'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/**', 'App.tsx', 'index.ts'],
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
            'no-empty': 'error',
            'no-restricted-globals': ['error', '__DEV__', { name: 'crypto', message }],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message },
                { property: 'formatToParts', message },
                { object: 'Intl', property: 'PluralRules', message },
                { object: 'Intl', property: 'RelativeTimeFormat', message },
                { object: 'Intl', property: 'ListFormat', message },
                { object: 'Intl', property: 'Segmenter', message },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: "Property[key.name='notation'][value.value='compact']", message },
            ],
        },
    },
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
