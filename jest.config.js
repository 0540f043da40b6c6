const ES_MODULE_PACKAGES = [
    '@expo',
    '@expo-google-fonts',
    '@flyerhq',
    '@gorhom',
    '@react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'expo',
    'nanoid',
    'react-native',
    'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];

/** Renders components as `platform` does. */
const createPhoneProject = (platform, testPattern) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: [`<rootDir>/test/${testPattern}`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
    transformIgnorePatterns,
});

module.exports = {
    testTimeout: 120_000,
    // Many tests wait on a server process, so every core gets a worker.
    maxWorkers: '100%',
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            roots: ['<rootDir>/test'],
            testMatch: ['<rootDir>/test/**/*.test.ts'],
            transformIgnorePatterns,
        },
        createPhoneProject('ios', '**/*.test.tsx'),
        createPhoneProject('android', 'release/**/*.test.tsx'),
    ],
};
