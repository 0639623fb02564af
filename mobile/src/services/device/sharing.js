import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';

const EXPORTS = `${RNFS.CachesDirectoryPath}/exports`;

// Android's share sheet answers when an app is chosen, before that app has read the file.
const ANDROID_HANDOVER_MS = 10 * 60 * 1000;

// It fails when there is nothing to remove. Anything that it misses goes at the next launch.
const discard = (folder) => RNFS.unlink(folder).catch(() => {});

const toFileName = (name) => name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-');

const download = (fromUrl, headers, toFile) =>
    new Promise((resolve, reject) => {
        RNFS.downloadFile({
            fromUrl,
            headers,
            toFile,
            connectionTimeout: 15_000,
            readTimeout: 60_000,
            // On iOS a broken download that could be resumed never settles its promise.
            resumable: () => reject(new Error('The download was interrupted.')),
        }).promise.then(resolve, reject);
    });

/** An export holds health data, so it stays in the cache only while it is being handed over. */
export const createSharing = () => {
    const swept = discard(EXPORTS);

    return {
        async shareText(message) {
            await Share.open({ message, failOnCancel: false });
        },

        async shareDownload({ url, headers, name, mimeType }) {
            const folder = `${EXPORTS}/${uuid()}`;
            const path = `${folder}/${toFileName(name)}`;
            let mayBeUnread = false;

            try {
                await swept;
                await RNFS.mkdir(folder);
                const { statusCode } = await download(url, headers, path);
                if (statusCode === 200) {
                    const fileUrl = `file://${encodeURI(path)}`;
                    await Share.open({ url: fileUrl, type: mimeType, failOnCancel: false });
                    mayBeUnread = Platform.OS === 'android';
                }
                return { status: statusCode };
            } finally {
                if (mayBeUnread) setTimeout(() => discard(folder), ANDROID_HANDOVER_MS);
                else await discard(folder);
            }
        },
    };
};
