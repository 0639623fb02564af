import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import { inMobile, inPackages, readMobile, readMobileJson } from './project.js';

const CATALOGUE = 'ios/Plimsoll/Images.xcassets';

const { objects, rootObject } = xcode
    .project(inMobile('ios/Plimsoll.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
const byId = Object.assign({}, ...Object.values(objects));
const follow = (references) => references.map(({ value }) => byId[value]);
const target = follow(byId[rootObject].targets).find(({ name }) => name === 'Plimsoll');

const locate = (id, parents) => {
    const { path = '', children } = byId[id];
    const parts = [...parents, path.replaceAll('"', '')];
    return children?.flatMap(({ value }) => locate(value, parts)) ?? [[id, inMobile(...parts)]];
};
const pathById = new Map(locate(byId[rootObject].mainGroup, ['ios']));

const filesOf = (phase) =>
    follow(follow(target.buildPhases).find(({ isa }) => isa === phase).files)
        .map(({ fileRef }) => pathById.get(fileRef))
        .sort();

const filesIn = (folder) =>
    readdirSync(inMobile(folder))
        .filter((name) => !name.startsWith('.'))
        .map((name) => inMobile(folder, name));
const readPlist = (file) => plist.parse(readMobile('ios', file));
const info = readPlist('Plimsoll/Info.plist');

test('iOS starts the component that the entry registers, at our version', () => {
    const { name } = readMobileJson('app.json');
    const { version } = readMobileJson('package.json');

    assert.ok(readMobile('ios/Plimsoll/SceneDelegate.swift').includes(`withModuleName: "${name}"`));
    assert.ok(readMobile('ios/Plimsoll.xcconfig').includes(`MARKETING_VERSION = ${version}`));
});

test("both configurations have our id and Sign in with Apple, and nobody's team", () => {
    const configurations = follow(byId[target.buildConfigurationList].buildConfigurations);
    assert.equal(configurations.length, 2);

    for (const { buildSettings } of configurations) {
        assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, 'app.plimsoll');
        assert.equal(buildSettings.DEVELOPMENT_TEAM, undefined);
        const entitlements = readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS);
        assert.deepEqual(entitlements['com.apple.developer.applesignin'], ['Default']);
    }
});

test('the target compiles every Swift file, and bundles the fonts, pictures and manifest', () => {
    const own = (pattern) => filesIn('ios/Plimsoll').filter((file) => pattern.test(file));

    assert.deepEqual(filesOf('PBXSourcesBuildPhase'), own(/\.swift$/).sort());
    assert.deepEqual(
        filesOf('PBXResourcesBuildPhase'),
        [...filesIn('assets/fonts'), ...own(/\.xc(assets|privacy)$/)].sort(),
    );
});

test('every font is registered, the icon font too', () => {
    const fonts = [
        inMobile('assets/fonts'),
        inPackages('@react-native-vector-icons/material-design-icons/fonts'),
    ]
        .flatMap((folder) => readdirSync(folder))
        .filter((name) => name.endsWith('.ttf'));

    assert.deepEqual(info.UIAppFonts.toSorted(), fonts.sort());
});

test('the icon is 1024 pixels square with no alpha channel, as the App Store requires', () => {
    const [{ filename }] = readMobileJson(CATALOGUE, 'AppIcon.appiconset/Contents.json').images;
    const png = readFileSync(inMobile(CATALOGUE, 'AppIcon.appiconset', filename));
    const RGB = 2;

    assert.deepEqual(
        { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colourType: png[25] },
        { width: 1024, height: 1024, colourType: RGB },
    );
});

test("the launch screen's colour and picture are in the catalogue", () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;
    const { images } = readMobileJson(CATALOGUE, `${UIImageName}.imageset/Contents.json`);

    assert.ok(existsSync(inMobile(CATALOGUE, `${UIColorName}.colorset/Contents.json`)));
    for (const { filename } of images) {
        assert.ok(existsSync(inMobile(CATALOGUE, `${UIImageName}.imageset`, filename)), filename);
    }
});

test('plain HTTP reaches no further than the local network', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
    });
});

test('the privacy manifest declares what the server keeps, and no tracking', () => {
    const privacy = readPlist('Plimsoll/PrivacyInfo.xcprivacy');

    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(
        privacy.NSPrivacyCollectedDataTypes,
        [
            'Health',
            'Fitness',
            'Name',
            'EmailAddress',
            'PhoneNumber',
            'UserID',
            'OtherUserContent',
        ].map((kind) => ({
            NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
            NSPrivacyCollectedDataTypeLinked: true,
            NSPrivacyCollectedDataTypePurposes: [
                'NSPrivacyCollectedDataTypePurposeAppFunctionality',
            ],
            NSPrivacyCollectedDataTypeTracking: false,
        })),
    );
});
