// Ways to spoil one part of a valid request.
import fc from 'fast-check';

const TEXTS = [
    ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\r\n', '\u202e', '🏃'.repeat(31), 'İß'],
    ...["'; --", '"', '\\', '{}', '$1', '%', '=1+1', 'null', 'NaN', 'x'.repeat(2001)],
    ...['__proto__', 'constructor', 'toString', '0', '-1', '1e400', '9'.repeat(30), '0.1e1', '٣'],
];
const DATES = [
    ...['2027-02-29', '2027-13-01', '2027-00-00', '2027-1-1', '0000-01-01', '0001-01-01'],
    ...['1949-12-31', '1950-01-01', '2099-12-31', '9999-12-31', '+275760-09-13', 'infinity'],
    ...['1970-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '9998-12-31T23:59:59-23:59'],
    ...['0000-01-01T00:00:00Z', '2027-01-01T24:00:00Z', '2026-12-31T23:59:60Z'],
    ...['2027-02-30T00:00:00Z', `2027-01-01T00:00:00.${'9'.repeat(40)}Z`],
];
const NUMBERS = [0, -1, 0.5, 5e-324, 1e-7, 2 ** 31, 2 ** 53, 1e21, -1e308, Number.MAX_VALUE];
const OTHER_TYPES = [undefined, null, true, [], [null], [[]], {}, { length: 1e9 }, { toString: 1 }];
const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];
const ESCAPES = ['%', '%0', '%zz', '%00', '%E0%A4%A', '%ED%A0%80', '%C0%80', '%2F', '%25'];
const HEADERS = [
    { 'content-type': 'text/plain' },
    { 'content-type': 'application/json; charset=latin1' },
    { 'content-type': 'application/json; charset=utf-16' },
    { 'content-type': ';;' },
    ...['gzip', 'br', 'deflate', 'rot13'].map((name) => ({ 'content-encoding': name })),
];

const oneOf = (values) => fc.constantFrom(...values);
const anyText = fc.oneof(oneOf(TEXTS), fc.string({ unit: 'binary' }));

/** Values that are nearly right, since those get furthest. */
const nearly = (value) => {
    if (typeof value === 'number') return fc.oneof(oneOf([...NUMBERS, `${value}`]), fc.double());
    if (Array.isArray(value)) return oneOf([[], [...value, ...value], [...value, null], [value]]);
    if (typeof value !== 'string') return anyText.map((key) => ({ ...value, [key]: value }));
    if (/^\d{4}-\d\d-\d\d/.test(value)) return oneOf(DATES);
    if (/^[\da-f-]{36}$/.test(value)) return oneOf([value.toUpperCase(), `{${value}}`, ...IDS]);
    return fc
        .tuple(fc.nat(value.length), anyText)
        .map(([at, text]) => value.slice(0, at) + text + value.slice(at));
};

const inPlaceOf = (value) =>
    fc.oneof({ weight: 3, arbitrary: nearly(value) }, anyText, oneOf([...OTHER_TYPES, ...NUMBERS]));

/** `{ value, replace(other) }` for a JSON value and for everything inside it. */
export const partsOf = (value, replace = (other) => other) => [
    { value, replace },
    ...Object.entries(typeof value === 'object' ? value : {}).flatMap(([key, part]) =>
        partsOf(part, (other) =>
            replace(Array.isArray(value) ? value.with(key, other) : { ...value, [key]: other }),
        ),
    ),
];

const spoiledBodies = ({ body }) => {
    if (!body) return [];
    const json = JSON.stringify(body);
    const malformed = fc.oneof(
        fc.nat(json.length).map((end) => ({ bytes: json.slice(0, end) })),
        nearly(json).map((bytes) => ({ bytes })),
        oneOf(HEADERS).map((headers) => ({ headers })),
    );
    return [
        malformed,
        ...partsOf(body).map(({ value, replace }) =>
            inPlaceOf(value).map((other) => ({ body: replace(other) })),
        ),
    ];
};

// An id or invite code in the path, or a value in the query.
const ADDRESS_PART = /(?<=\/)(?:[\da-f-]{36}|[A-Z\d]{8})|(?<=[?&](\w+)=)[^&]+/g;

const spoiledAddresses = ({ path }) =>
    [...path.matchAll(ADDRESS_PART)].map(({ 0: value, 1: key, index }) => {
        const repeats = key ? [`${value}&${key}=${value}`, `${value}&${key}[a]=1`] : [];
        const escaped = fc
            .oneof(nearly(value), anyText)
            .map((text) => encodeURIComponent(text.toWellFormed()));
        return fc
            .oneof({ weight: 4, arbitrary: escaped }, oneOf(ESCAPES), ...repeats.map(fc.constant))
            .map((other) => ({
                path: path.slice(0, index) + other + path.slice(index + value.length),
            }));
    });

/** For each part of the request, an arbitrary of changes that spoil it. */
export const spoilersOf = (request) => [...spoiledAddresses(request), ...spoiledBodies(request)];
