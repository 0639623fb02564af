import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { ROOT } from './sources.js';

const IOS = join(ROOT, 'mobile/ios');
export const PROJECT = join(IOS, 'Plimsoll.xcodeproj');

// The parser keeps the file's quotes and comments.
const plain = (value) => {
    if (typeof value !== 'object') return String(value).replace(/^"|"$/g, '');
    if (Array.isArray(value)) return value.map((item) => plain(item.value ?? item));
    const fields = Object.entries(value).filter(([key]) => !key.endsWith('_comment'));
    return Object.fromEntries(fields.map(([key, field]) => [key, plain(field)]));
};

const parsed = plain(xcode.project(join(PROJECT, 'project.pbxproj')).parseSync().hash.project);

/** Every object of the project, by id. */
export const objects = Object.assign({}, ...Object.values(parsed.objects));
export const rootId = parsed.rootObject;

export const pathOf = (id) => {
    const parent = Object.keys(objects).find((key) => objects[key].children?.includes(id));
    return join(parent ? pathOf(parent) : IOS, objects[id].path ?? '');
};

export const configurationOf = (owner, name) =>
    objects[owner.buildConfigurationList].buildConfigurations
        .map((id) => objects[id])
        .find((configuration) => configuration.name === name);

const readPlist = (path) => plist.parse(readFileSync(join(IOS, path), 'utf8'));

export const readTarget = (name, configuration = 'Release') => {
    const id = objects[rootId].targets.find((targetId) => objects[targetId].name === name);
    const target = objects[id];
    const settings = configurationOf(target, configuration).buildSettings;
    const phases = target.buildPhases.map((phaseId) => objects[phaseId]);
    const phase = (kind) => phases.find(({ isa }) => isa === `PBX${kind}BuildPhase`);
    return {
        ...target,
        id,
        settings,
        phases,
        phase,
        filesOf: (kind) => phase(kind).files.map((fileId) => objects[fileId]),
        info: readPlist(settings.INFOPLIST_FILE),
        entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    };
};
