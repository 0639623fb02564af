import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { inMobile, readMobile, readMobileJson } from './project.js';

const MAIN = 'android/app/src/main';

const parseXml = (...parts) =>
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(
        readMobile(...parts),
        'text/xml',
    );
const all = (parent, tag) => [...parent.getElementsByTagName(tag)];
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const manifest = parseXml(MAIN, 'AndroidManifest.xml');
const [application] = all(manifest, 'application');
const appGradle = readMobile('android/app/build.gradle');
const activity = readMobile(MAIN, 'java/app/plimsoll/MainActivity.kt');

test('Android starts the component that the entry registers, under our id and version', () => {
    assert.ok(activity.includes(`String = "${readMobileJson('app.json').name}"`));
    assert.ok(appGradle.includes('applicationId "app.plimsoll"'));
    assert.ok(appGradle.includes(`versionName "${readMobileJson('package.json').version}"`));
});

test('Android asks for the network, notifications, vibration and alarms, and not for storage', () => {
    const permissions = all(manifest, 'uses-permission').map((element) => [
        element.getAttribute('android:name').replace('android.permission.', ''),
        element.getAttribute('tools:node') ?? 'ask',
    ]);

    assert.deepEqual(Object.fromEntries(permissions), {
        INTERNET: 'ask',
        POST_NOTIFICATIONS: 'ask',
        SCHEDULE_EXACT_ALARM: 'ask',
        VIBRATE: 'ask',
        READ_EXTERNAL_STORAGE: 'remove',
        WRITE_EXTERNAL_STORAGE: 'remove',
    });
});

test('no app data goes into a backup or a transfer to another phone', () => {
    assert.equal(application.getAttribute('android:allowBackup'), 'false');

    const resource = application.getAttribute('android:dataExtractionRules').slice(1);
    const rules = parseXml(MAIN, `res/${resource}.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
        const domains = all(all(rules, route)[0], 'exclude')
            .filter((rule) => rule.getAttribute('path') === '.')
            .map((rule) => rule.getAttribute('domain'));
        assert.deepEqual(domains.sort(), ['database', 'external', 'file', 'root', 'sharedpref']);
    }
});

test("cleartext is left to React Native's plugin, which allows it in debug builds only", () => {
    assert.equal(
        application.getAttribute('android:usesCleartextTraffic'),
        '${usesCleartextTraffic}',
    );
    assert.equal(application.hasAttribute('android:networkSecurityConfig'), false);
    assert.doesNotMatch(appGradle, /usesCleartextTraffic/);
});

test('a release is signed from settings, and never with the debug key', () => {
    for (const field of ['storeFile', 'storePassword', 'keyAlias', 'keyPassword']) {
        assert.match(appGradle, new RegExp(`${field} .*project\\.property\\("PLIMSOLL_`));
    }
    assert.deepEqual(captures(appGradle, /signingConfig\b[ =]*(.+)/g), [
        'signingConfigs.findByName("release")',
    ]);
});

test('every path in the Gradle files exists', () => {
    const paths = [
        ['android', 'settings.gradle', /includeBuild\(["'](.+?)["']\)/g],
        ['android', 'build.gradle', /"\$rootDir\/(.+?)"/g],
        ['android/app', 'build.gradle', /file\("(.+?)"\)/g],
    ].flatMap(([folder, file, pattern]) => {
        const found = captures(readMobile(folder, file), pattern);
        assert.notEqual(found.length, 0, `${folder}/${file} names no path`);
        return found.map((relative) => inMobile(folder, relative));
    });

    assert.deepEqual(
        paths.filter((file) => !existsSync(file)),
        [],
    );
});

test('every resource is well-formed, and every one that is named exists', () => {
    const files = readdirSync(inMobile(MAIN, 'res'), { recursive: true }).filter((file) =>
        file.endsWith('.xml'),
    );
    const defined = files.flatMap((file) => {
        const { dir, name } = path.parse(file);
        const elements = all(parseXml(MAIN, 'res', file), '*');
        if (!dir.startsWith('values')) return `${dir.split('-')[0]}/${name}`;
        return elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`);
    });

    const sources = [manifest, ...files.map((file) => readMobile(MAIN, 'res', file))].join('');
    const [smallIcon] = captures(
        readMobile('src/services/device/notifications.js'),
        /smallIcon: '(\w+)'/g,
    );
    // Names that start with abc_ are AppCompat's.
    const named = [...captures(sources, /@(\w+\/(?!abc_)\w+)/g), `drawable/${smallIcon}`];

    assert.deepEqual(
        named.filter((name) => !defined.includes(name)),
        [],
    );
});

test("Android's icons draw the same mark as the icon's source", () => {
    const mark = all(parseXml('assets/icon.svg'), 'path')[0].getAttribute('d');

    for (const icon of ['drawable/mark', 'drawable/ic_notification', 'mipmap-anydpi/ic_launcher']) {
        const drawn = all(parseXml(MAIN, `res/${icon}.xml`), 'path').at(-1);
        assert.equal(drawn.getAttribute('android:pathData'), mark, icon);
    }
});

test("the activity sets react-native-screens' fragment factory before it is restored", () => {
    assert.match(activity, /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});
