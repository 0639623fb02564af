const iosOnly = { platforms: { android: null } };
const androidOnly = { platforms: { ios: null } };

module.exports = {
    dependencies: {
        '@invertase/react-native-apple-authentication': iosOnly,
        '@react-native-google-signin/google-signin': androidOnly,
        'react-native-watch-connectivity': iosOnly,
    },
};
