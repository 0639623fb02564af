import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { WATCH } from './sources.js';
import { configurationOf, objects, pathOf, readTarget, rootId } from './xcodeProject.js';

const TARGETS = ['Plimsoll', 'PlimsollWatch', 'PlimsollComplication'];
const VERSIONS = {
    CFBundleShortVersionString: 'MARKETING_VERSION',
    CFBundleVersion: 'CURRENT_PROJECT_VERSION',
};

const bundleId = (target) => target.settings.PRODUCT_BUNDLE_IDENTIFIER;

const assertEmbeds = (host, guest, destination) => {
    const { dstSubfolderSpec, dstPath } = host.phase('CopyFiles');
    assert.deepEqual([dstSubfolderSpec, dstPath], destination);
    assert.equal(host.filesOf('CopyFiles')[0].fileRef, guest.productReference);
    const dependency = objects[host.dependencies[0]];
    assert.equal(dependency.target, guest.id);
    assert.equal(objects[dependency.targetProxy].remoteGlobalIDString, guest.id);
};

for (const configuration of ['Debug', 'Release']) {
    describe(`the Xcode project's ${configuration} build`, () => {
        const [phone, app, complication] = TARGETS.map((name) => readTarget(name, configuration));

        test('embeds the watch app in the phone app, before the scripts that would form a cycle', () => {
            assertEmbeds(phone, app, ['16', '$(CONTENTS_FOLDER_PATH)/Watch']);
            const bundling = phone.phases.findIndex(({ name }) => name?.startsWith('Bundle React'));
            assert.ok(phone.phases.indexOf(phone.phase('CopyFiles')) < bundling);
        });

        test('embeds the complication in the watch app, as a WidgetKit extension', () => {
            assertEmbeds(app, complication, ['13', '']);
            assert.equal(complication.productType, 'com.apple.product-type.app-extension');
            assert.deepEqual(complication.info.NSExtension, {
                NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
            });
        });

        test('makes a watch app that may time a rest with the wrist down', () => {
            assert.equal(app.productType, 'com.apple.product-type.application');
            assert.equal(app.info.WKApplication, true);
            assert.deepEqual(app.info.WKBackgroundModes, ['physical-therapy']);
        });

        test('builds both watch targets for watchOS, and archives neither by itself', () => {
            for (const { settings } of [app, complication]) {
                assert.equal(settings.SDKROOT, 'watchos');
                assert.equal(settings.TARGETED_DEVICE_FAMILY, '4');
                assert.equal(Number(settings.WATCHOS_DEPLOYMENT_TARGET), 10);
                assert.equal(settings.SKIP_INSTALL, 'YES');
            }
        });

        test('nests the bundle ids, and pairs the watch app with the phone app', () => {
            assert.equal(bundleId(app), `${bundleId(phone)}.watchkitapp`);
            assert.equal(bundleId(complication), `${bundleId(app)}.readiness`);
            assert.equal(app.info.WKCompanionAppBundleIdentifier, bundleId(phone));
        });

        test('takes every version number from the one file', () => {
            const { baseConfigurationReference } = configurationOf(objects[rootId], configuration);
            const shared = readFileSync(pathOf(baseConfigurationReference), 'utf8');
            for (const [key, setting] of Object.entries(VERSIONS)) {
                assert.match(shared, new RegExp(`^${setting} = \\d`, 'm'));
                for (const { info, settings } of [phone, app, complication]) {
                    assert.equal(info[key], `$(${setting})`);
                    assert.equal(settings[setting], undefined);
                }
            }
        });

        test('entitles both watch targets to the App Group that the code opens', () => {
            const code = readFileSync(join(WATCH, 'Shared/AppGroup.swift'), 'utf8');
            const [, group] = code.match(/identifier = "(.+)"/);
            for (const { entitlements } of [app, complication]) {
                assert.deepEqual(entitlements['com.apple.security.application-groups'], [group]);
            }
        });
    });
}
