import NetInfo from '@react-native-community/netinfo';

/** Online means that our server answers, which a stadium's captive Wi-Fi does not make it do. */
export const createConnectivity = (serverUrl) => {
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityTest: async (response) => response.status === 200,
        useNativeReachability: false,
    });

    return {
        subscribe(listener) {
            let online = null;

            return NetInfo.addEventListener(({ isInternetReachable }) => {
                // It has no value while a probe is under way.
                if (isInternetReachable == null || isInternetReachable === online) return;
                online = isInternetReachable;
                listener(online);
            });
        },
    };
};
