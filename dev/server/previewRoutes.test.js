import assert from 'node:assert/strict';
import { test } from 'node:test';
import jestConfig from '@plimsoll/mobile/jest.config.cjs';
import esbuild from 'esbuild';
import { PREVIEW_BUILD } from './previewRoutes.js';

test('the preview maps the renderer and nothing else, and neither does Jest', async () => {
    assert.deepEqual(PREVIEW_BUILD.alias, { 'react-native': 'react-native-web' });
    assert.equal(PREVIEW_BUILD.plugins, undefined);
    assert.equal(jestConfig.moduleNameMapper, undefined);

    const { metafile } = await esbuild.build(PREVIEW_BUILD);
    const ours = Object.keys(metafile.inputs).filter((path) => !path.includes('node_modules'));
    assert.ok(ours.some((path) => path.endsWith('mobile/App.js')));
    assert.deepEqual(
        ours.filter((path) => path.includes('.web.')),
        [],
    );
});
