/**
 * The views compile only with Apple's SDK. This lifts out what they ask of our own package, such as
 * `session.saveCheckIn(_, as: _)`, as plain Swift that compiles anywhere. So a change to the package
 * can't break them unnoticed. It follows a name only where the file states its type.
 */

/** The argument list that starts the text, with its labels and a placeholder for each value. */
const blankArguments = (text) => {
    if (!text.startsWith('(')) return '';
    let depth = 0;
    let outermost = '';
    for (const character of text) {
        if (')]}'.includes(character) && --depth === 0) break;
        if (depth === 1) outermost += character;
        if ('([{'.includes(character)) depth++;
    }
    const values = outermost.split(',').filter((value) => value.trim());
    return `(${values.map((value) => `${value.trim().match(/^\w+: /) ?? ''}value()`).join(', ')})`;
};

export const publicTypesIn = (source) =>
    [...source.matchAll(/^public (?:final class|struct|enum) (\w+)/gm)].map(([, name]) => name);

export const packageUsesIn = (source, types) => {
    const code = source.replace(/\/\/.*/g, '');
    const type = types.join('|');
    const declarations = code.matchAll(new RegExp(`(\\w+): ((?:${type})(?:\\.[A-Z]\\w+)*)(?![\\w.(])`, 'g'));
    const typeOf = new Map([...declarations].map(([, name, declared]) => [name, declared]));
    const root = [...types, ...typeOf.keys()].join('|');
    const use = new RegExp(`(?<![\\w.])(?:(?:${root})(?:\\.\\w+)+|(?:${type})(?=\\())`, 'g');
    const uses = [...code.matchAll(use)].map(
        ({ 0: chain, index }) => chain + blankArguments(code.slice(index + chain.length)),
    );
    return [
        ...[...typeOf].map(([name, declared]) => `var ${name}: ${declared} = value()`),
        ...[...new Set(uses)].map((expression) => `_ = try await ${expression}.self`),
    ];
};

export const probeFor = (views, types) =>
    [
        'import Foundation',
        'import PlimsollKit',
        'func value<Value>() -> Value { fatalError() }',
        ...views.flatMap(({ name, source }) => [
            `@MainActor func usesIn${name}() async throws {`,
            ...packageUsesIn(source, types),
            '}',
        ]),
    ].join('\n');
