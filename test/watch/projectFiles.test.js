import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { swiftFilesIn, WATCH } from './sources.js';
import { objects, pathOf, PROJECT, readTarget, rootId } from './xcodeProject.js';

const app = readTarget('PlimsollWatch');
const complication = readTarget('PlimsollComplication');

const pathsIn = (target, phase) => target.filesOf(phase).map(({ fileRef }) => pathOf(fileRef)).sort();

const watchPaths = Object.keys(objects)
    .filter((id) => objects[id].isa === 'PBXFileReference')
    .map(pathOf)
    .filter((path) => path.startsWith(WATCH));

test('the Xcode project defines exactly the ids that it refers to', () => {
    const referred = JSON.stringify(Object.values(objects)).match(/\b[0-9A-F]{24}\b/g);
    assert.deepEqual(new Set([rootId, ...referred]), new Set(Object.keys(objects)));
});

test('every watch file that the project names exists', () => {
    assert.ok(watchPaths.includes(join(WATCH, 'PlimsollKit')));
    assert.deepEqual(watchPaths.filter(existsSync), watchPaths);
});

test('every Swift file of the watch is in its target or in the package', () => {
    const folders = readdirSync(WATCH).filter((name) => !name.startsWith('.'));
    assert.deepEqual(folders.sort(), ['App', 'Complication', 'PlimsollKit', 'Shared']);
    assert.deepEqual(pathsIn(app, 'Sources'), swiftFilesIn('App', 'Shared'));
    assert.deepEqual(pathsIn(complication, 'Sources'), swiftFilesIn('Complication', 'Shared'));
});

test('both watch targets link the package', () => {
    for (const target of [app, complication]) {
        const linked = target.filesOf('Frameworks').map(({ productRef }) => productRef);
        assert.deepEqual(linked, target.packageProductDependencies);
        assert.equal(objects[linked[0]].productName, 'PlimsollKit');
    }
});

test("the watch's icon is 1024 pixels square with no alpha channel, as the App Store asks", () => {
    const [catalog] = pathsIn(app, 'Resources');
    const folder = join(catalog, `${app.settings.ASSETCATALOG_COMPILER_APPICON_NAME}.appiconset`);
    const [image] = JSON.parse(readFileSync(join(folder, 'Contents.json'))).images;
    const png = readFileSync(join(folder, image.filename));
    assert.equal(image.platform, 'watchos');
    assert.deepEqual(
        { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colourType: png[25] },
        { width: 1024, height: 1024, colourType: 2 },
    );
});

test("the watch's scheme launches the watch app", () => {
    const path = join(PROJECT, 'xcshareddata/xcschemes/PlimsollWatch.xcscheme');
    const launched = readFileSync(path, 'utf8').match(/<LaunchAction.*?BlueprintIdentifier = "(\w+)/s);
    assert.equal(launched[1], app.id);
});
