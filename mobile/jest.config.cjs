const UNTRANSPILED = [
    '@react-native',
    'react-native',
    '@react-navigation',
    '@notifee',
    '@10play',
    'uuid',
];

module.exports = {
    preset: '@react-native/jest-preset',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '../test/jest/setup.js'],
    testPathIgnorePatterns: ['/node_modules/', '/ios/', '/android/'],
    testTimeout: 60_000,
    transform: {
        '^.+\\.(js|ts|tsx)$': ['babel-jest', { cwd: __dirname }],
        '\\.jsx$': ['babel-jest', { cwd: __dirname }],
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
};
