import { stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import esbuild from 'esbuild';
import express from 'express';

const previewFile = (name) => fileURLToPath(new URL(`../preview/${name}`, import.meta.url));

export const PREVIEW_BUILD = {
    entryPoints: [previewFile('index.js')],
    bundle: true,
    outdir: 'preview',
    publicPath: '/preview',
    write: false,
    metafile: true,
    // The renderer is the only thing mapped: the entry point hands every stand-in in.
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.jsx', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'file' },
    jsx: 'automatic',
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
};

const build = async () => {
    const startedAt = Date.now();
    const { outputFiles, metafile } = await esbuild.build(PREVIEW_BUILD);
    return {
        startedAt,
        sources: Object.keys(metafile.inputs).filter((path) => !path.includes('node_modules')),
        files: new Map(
            outputFiles.map(({ path, contents }) => [basename(path), Buffer.from(contents)]),
        ),
    };
};

const rebuildIfEdited = async (built) => {
    const sources = await Promise.all(built.sources.map((path) => stat(path)));
    return sources.some(({ mtimeMs }) => mtimeMs > built.startedAt) ? build() : built;
};

/** Serves the preview, built on first use and again when the page is reloaded after an edit. */
export const previewRoutes = () => {
    let latest;
    return express
        .Router()
        .get('/', async (_request, response) => {
            latest = latest?.then(rebuildIfEdited).catch(build) ?? build();
            await latest;
            response.sendFile(previewFile('index.html'), { dotfiles: 'allow' });
        })
        .get('/preview/:name', async ({ params: { name } }, response, next) => {
            const contents = (await latest)?.files.get(name);
            if (contents) response.type(extname(name)).send(contents);
            else next();
        });
};
