import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** iOS hands over a copy in the app's temporary folder, where health data should not stay. */
const readAndRemoveCopy = async (uri) => {
    const path = decodeURIComponent(uri);
    try {
        return await RNFS.readFile(path, 'utf8');
    } finally {
        await RNFS.unlink(path);
    }
};

const read = (uri) => (Platform.OS === 'ios' ? readAndRemoveCopy(uri) : RNFS.readFile(uri, 'utf8'));

export const filePicker = {
    async pick() {
        // Android's providers give a CSV many types, and a file of an unlisted one can't be chosen.
        const type = Platform.OS === 'ios' ? [types.csv, types.plainText] : [types.allFiles];

        try {
            const [{ uri, name, size }] = await pick({ mode: 'import', type });
            let text;
            return { name: name ?? '', size: size ?? 0, readText: () => (text ??= read(uri)) };
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) return null;
            throw error;
        }
    },
};
