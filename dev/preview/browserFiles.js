const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** A browser has no share sheet: text goes to the dev panel, and a file is downloaded. */
export const createBrowserSharing = (controls) => ({
    shareText: async (sharedText) => controls.setState({ sharedText }),
    shareDownload: async ({ url, headers, name }) => {
        if (controls.getState().isAirplaneMode) throw new Error('Airplane mode');
        const response = await fetch(url, { headers });
        if (response.ok)
            element('a', {
                href: URL.createObjectURL(await response.blob()),
                download: name,
            }).click();
        return { status: response.status };
    },
});

export const browserFilePicker = {
    pick: () =>
        new Promise((resolve) => {
            const onchange = ({
                target: {
                    files: [file],
                },
            }) => resolve({ name: file.name, size: file.size, readText: () => file.text() });
            element('input', {
                type: 'file',
                accept: '.csv,.tsv,.txt',
                onchange,
                oncancel: () => resolve(null),
            }).click();
        }),
};
