import settings from '../../../settings.json';
import { parseSettings } from './settings.js';

test('the settings in the repository are valid', () => {
    expect(parseSettings(settings).serverUrl).toMatch(/^https:/);
});

test.each([
    'https://club.example',
    ' https://club.example/ ',
    'https://club.example/v1',
    'https://club.example/v1/',
])('%j names the same server', (serverUrl) => {
    expect(parseSettings({ serverUrl }).serverUrl).toBe('https://club.example');
});

test.each(['http://club.example', 'http://club.local:3000', 'club.example', 'https://', ''])(
    'the address %j is refused by name',
    (serverUrl) => {
        expect(() => parseSettings({ serverUrl })).toThrow(/https:\/\/ address[^]*serverUrl/);
    },
);

test('a misspelt setting is refused, not ignored', () => {
    expect(() => parseSettings({ ...settings, googleClientId: 'x' })).toThrow('googleClientId');
});
