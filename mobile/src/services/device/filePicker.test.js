import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { filePicker } from './filePicker.js';

jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    pick: jest.fn(),
    types: {},
}));
jest.mock('react-native-fs', () => ({
    readFile: async (path) => `text of ${path}`,
    unlink: jest.fn(),
}));

const choose = (OS, uri) => {
    jest.replaceProperty(Platform, 'OS', OS);
    RNFS.unlink.mockClear();
    pick.mockResolvedValueOnce([{ uri, name: 'my season.csv', size: 12 }]);
    return filePicker.pick();
};

test('on iOS the copy is removed once read, and its text can be asked for again', async () => {
    const file = await choose('ios', 'file:///tmp/my%20season.csv');
    await file.readText();

    expect(file).toMatchObject({ name: 'my season.csv', size: 12 });
    expect(await file.readText()).toBe('text of file:///tmp/my season.csv');
    expect(RNFS.unlink.mock.calls).toEqual([['file:///tmp/my season.csv']]);
});

test("on Android the user's own file is read by its exact address, and never removed", async () => {
    const file = await choose('android', 'content://downloads/msf%3A42');

    expect(await file.readText()).toBe('text of content://downloads/msf%3A42');
    expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('cancelling gives null, and any other failure rejects', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await filePicker.pick()).toBeNull();

    pick.mockRejectedValueOnce(new Error('No provider'));
    await expect(filePicker.pick()).rejects.toThrow('No provider');
});
