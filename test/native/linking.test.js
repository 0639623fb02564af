import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import metroConfig from '../../mobile/metro.config.cjs';
import { reactNative, withScratchFolder } from './project.js';
import { ABSENT_FROM, strayModules } from './strayModules.js';

const { stdout: autolinking } = await reactNative('config');
const libraries = Object.values(JSON.parse(autolinking).dependencies);

for (const platform of ['android', 'ios']) {
    test(`${platform} links every native library but the other platform's`, () => {
        const unlinked = libraries.filter(({ platforms }) => !platforms[platform]);

        assert.deepEqual(unlinked.map(({ name }) => name).sort(), ABSENT_FROM[platform]);
    });
}

test("codegen reads the libraries' specs, and registers no unlinked view on iOS", () =>
    withScratchFolder(async (folder) => {
        // `pod install` leaves this file for codegen. A view with no class behind it crashes iOS.
        const generated = path.join(folder, 'build/generated');
        await mkdir(path.join(generated, 'autolinking'), { recursive: true });
        await writeFile(path.join(generated, 'autolinking/autolinking.json'), autolinking);

        await reactNative('codegen', '--platform=all', `--outputPath=${folder}`);

        const views = await readFile(
            path.join(generated, 'ios/ReactCodegen/RCTThirdPartyComponentsProvider.mm'),
            'utf8',
        );
        assert.match(views, /RNCSlider/);
        assert.doesNotMatch(views, /GoogleSignIn/);
        const android = await readdir(path.join(folder, 'android'), { recursive: true });
        assert.ok(android.some((file) => file.endsWith('NativeGoogleSigninSpec.java')));
    }));

test('Metro inlines requires, without which tentap reaches for a DOM as it loads', async () => {
    const { transform } = await metroConfig.transformer.getTransformOptions();

    assert.equal(transform.inlineRequires, true);
});

test("a bundle may hold no stand-in, test, server code or other platform's library", () => {
    const watch = 'node_modules/react-native-watch-connectivity/dist/index.js';
    const shipped = ['mobile/src/services/device/index.js', 'node_modules/some-library/dev/log.js'];
    const strays = ['dev/billing.js', 'test/jest/render.js', 'backend/app.js', 'core/day.test.js'];
    const modules = [...shipped, ...strays, watch];

    assert.deepEqual(strayModules('ios', modules), strays);
    assert.deepEqual(strayModules('android', modules), [...strays, watch]);
});
