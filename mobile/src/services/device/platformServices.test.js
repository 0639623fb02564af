import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { createPlatformServices as onAndroid } from './platformServices.android.js';
import { createPlatformServices as onIos } from './platformServices.ios.js';

jest.mock('@invertase/react-native-apple-authentication', () => ({
    appleAuth: { Error: { CANCELED: '1001' }, Operation: {}, Scope: {}, performRequest: jest.fn() },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: {
        configure: jest.fn(),
        hasPlayServices: jest.fn(),
        signIn: jest.fn(),
        signOut: jest.fn(),
    },
    isCancelledResponse: ({ type }) => type === 'cancelled',
}));
jest.mock('react-native-watch-connectivity', () => ({
    updateApplicationContext: jest.fn(),
    watchEvents: new (require('node:events'))(),
}));

beforeEach(() => {
    jest.clearAllMocks();
    watchEvents.removeAllListeners();
});

test('platform sign-in is absent until it is set up, and Android has no watch link', () => {
    expect(onIos({ googleWebClientId: 'web-client' }).platformSignIn).toBeUndefined();
    expect(onAndroid({ appleSignIn: true, googleWebClientId: '' })).toEqual({});
});

test('Apple gives a token, null on cancel, and an error otherwise', async () => {
    const { getIdToken } = onIos({ appleSignIn: true }).platformSignIn;
    appleAuth.performRequest
        .mockResolvedValueOnce({ identityToken: 'jwt' })
        .mockRejectedValueOnce({ code: '1001' })
        .mockResolvedValueOnce({ identityToken: null });

    expect(await getIdToken()).toBe('jwt');
    expect(await getIdToken()).toBeNull();
    await expect(getIdToken()).rejects.toThrow('without an identity token');
});

test('Google asks for the account each time: a token, null on cancel, or an error', async () => {
    const { getIdToken } = onAndroid({ googleWebClientId: 'web-client' }).platformSignIn;
    GoogleSignin.signIn
        .mockResolvedValueOnce({ type: 'success', data: { idToken: 'jwt' } })
        .mockResolvedValueOnce({ type: 'cancelled', data: null })
        .mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

    expect(await getIdToken()).toBe('jwt');
    expect(await getIdToken()).toBeNull();
    await expect(getIdToken()).rejects.toThrow('without an ID token');
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(3);
});

test.each(['paired', 'installed', 'reachability'])(
    'the watch gets the latest context again on "%s", a sign-out too',
    (event) => {
        const { watchLink } = onIos({});
        watchEvents.emit(event, true);
        watchLink.send('{}');
        watchLink.send('');
        watchEvents.emit(event, false);
        watchEvents.emit(event, true);

        expect(updateApplicationContext.mock.calls.flat()).toEqual([
            { payload: '{}' },
            { payload: '' },
            { payload: '' },
        ]);
    },
);
