import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { createSharing } from './sharing.js';

jest.mock('react-native-fs', () => ({
    CachesDirectoryPath: '/caches',
    downloadFile: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const request = {
    url: 'https://club.example/v1/export',
    headers: { Authorization: 'Bearer secret' },
    name: 'U17/U19 Tromsø.csv',
    mimeType: 'text/csv',
};
let files;

const givenDownload = (finish) =>
    RNFS.downloadFile.mockImplementation((options) => {
        files.push(options.toFile);
        return { promise: finish(options) };
    });

beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'ios');
    files = [];
    Share.open.mockReset();
    RNFS.unlink.mockImplementation(async (folder) => {
        const kept = files.filter((file) => !file.startsWith(`${folder}/`));
        if (kept.length === files.length) throw new Error('ENOENT');
        files = kept;
    });
    givenDownload(async () => ({ statusCode: 200 }));
});

test('a download is shared under a safe name, and then leaves the cache', async () => {
    expect(await createSharing().shareDownload(request)).toEqual({ status: 200 });

    expect(RNFS.downloadFile.mock.lastCall[0].headers).toEqual(request.headers);
    expect(Share.open).toHaveBeenCalledWith({
        url: expect.stringMatching(/^file:\/\/\/caches\/.+\/U17-U19-Troms%C3%B8\.csv$/),
        type: 'text/csv',
        failOnCancel: false,
    });
    expect(files).toEqual([]);
});

test('on Android the file stays until the chosen app has had time to read it', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createSharing().shareDownload(request);
    expect(files).toHaveLength(1);

    await jest.runAllTimersAsync();
    expect(files).toEqual([]);
});

test('a refusal is handed back, and nothing is shared', async () => {
    givenDownload(async () => ({ statusCode: 403 }));

    expect(await createSharing().shareDownload(request)).toEqual({ status: 403 });
    expect(Share.open).not.toHaveBeenCalled();
});

test.each([
    ['fails', () => Promise.reject(new Error('Timed out'))],
    ['waits to be resumed', ({ resumable }) => new Promise(() => resumable())],
])('a download that %s rejects, and leaves no part behind', async (_, finish) => {
    givenDownload(finish);

    await expect(createSharing().shareDownload(request)).rejects.toThrow(/Timed out|interrupted/);
    expect(files).toEqual([]);
});

test('a launch removes exports that a killed app left, and nothing else', () => {
    files = ['/caches/exports/1/wellness.csv', '/caches/other'];
    createSharing();

    expect(files).toEqual(['/caches/other']);
});
