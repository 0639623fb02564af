import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity.js';

jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('both platforms probe our own server, and only a 200 counts', async () => {
    createConnectivity('https://club.example');
    const [{ reachabilityTest, ...configuration }] = NetInfo.configure.mock.lastCall;

    expect(configuration).toEqual({
        reachabilityUrl: 'https://club.example/health',
        useNativeReachability: false,
    });
    expect(await reachabilityTest({ status: 200 })).toBe(true);
    expect(await reachabilityTest({ status: 503 })).toBe(false);
});

test('a listener hears each change once, and nothing while a probe is under way', () => {
    const listener = jest.fn();
    createConnectivity('https://club.example').subscribe(listener);
    const [emit] = NetInfo.addEventListener.mock.lastCall;

    for (const isInternetReachable of [undefined, null, true, true, false, null, false, true]) {
        emit({ isInternetReachable });
    }

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
