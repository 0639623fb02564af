/** Libraries that are linked on one platform, and must not load on the other. */
export const ABSENT_FROM = {
    android: ['@invertase/react-native-apple-authentication', 'react-native-watch-connectivity'],
    ios: ['@react-native-google-signin/google-signin'],
};

const NEVER_SHIPPED = /^(backend|bench|dev|test)\/|^(core|mobile)\/.*\.test\.js$/;

/** Those of a bundle's modules, given as paths from the repository's root, that don't belong. */
export const strayModules = (platform, modules) =>
    modules.filter(
        (module) =>
            NEVER_SHIPPED.test(module) ||
            ABSENT_FROM[platform].some((library) => module.includes(`node_modules/${library}/`)),
    );
