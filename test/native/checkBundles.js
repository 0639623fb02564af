// Bundles the production entry for both phones as a release does, and checks what went in.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { inPackages, reactNative, ROOT, run, withScratchFolder } from './project.js';
import { strayModules } from './strayModules.js';

const HERMESC = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

const WHOLE_OF_PAPER = /react-native-paper\/(src|lib\/\w+)\/index\./;

const megabytes = async (file) => `${((await stat(file)).size / 1e6).toFixed(2)} MB`;

const listModules = async (sourceMap) => {
    const { sources } = JSON.parse(await readFile(sourceMap, 'utf8'));
    const modules = sources.map((source) => path.relative(ROOT, source).replaceAll(path.sep, '/'));
    if (!modules.includes('mobile/index.js')) {
        throw new Error('The source map does not name mobile/index.js, so it proves nothing.');
    }
    return modules;
};

const checkBundle = async (platform, folder) => {
    const [script, sourceMap, bytecode] = ['js', 'map', 'hbc'].map((extension) =>
        path.join(folder, `${platform}.${extension}`),
    );

    await reactNative(
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        '--reset-cache',
        `--bundle-output=${script}`,
        `--sourcemap-output=${sourceMap}`,
    );
    const hermesc = inPackages('hermes-compiler/hermesc', HERMESC[process.platform]);
    await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);

    const modules = await listModules(sourceMap);
    console.log(
        `${platform}: ${modules.length} modules, ${await megabytes(script)} of JavaScript, ` +
            `${await megabytes(bytecode)} of Hermes bytecode`,
    );

    for (const module of strayModules(platform, modules)) {
        console.error(`${platform}: ${module} must not be in a release`);
        process.exitCode = 1;
    }
    if (modules.some((module) => WHOLE_OF_PAPER.test(module))) {
        console.error(
            `${platform}: an import that Paper's Babel plugin doesn't know bundles all of it`,
        );
        process.exitCode = 1;
    }
};

await withScratchFolder(async (folder) => {
    await checkBundle('ios', folder);
    await checkBundle('android', folder);
});
