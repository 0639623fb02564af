module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which React Native's preset does not transform.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    // A release holds only the parts of Paper that are imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
