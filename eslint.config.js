import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (regex, message) => ({ regex, message });

const standIns = forbid(
    '(^|/)(dev|test|bench)(/|$)',
    'Shipped code never imports a stand-in: an entry point hands it in.',
);
const sql = forbid('^(drizzle-orm|pg)(/|$)|/database/schema', 'SQL belongs in models/.');
const nativeOnly = forbid(
    '^(@10play/|@notifee/|@invertase/|@react-native-(documents|google-signin)/|' +
        'react-native-(fs|share|keychain|watch-connectivity|modal-datetime-picker)$)|' +
        '/services/device/',
    'Only mobile/index.js and the device adapters import native-only libraries.',
);
const network = forbid('^axios$|/src/api/', 'Reach the server through a hook or a store.');
const react = forbid('^react(-native)?($|[-/])', 'This layer runs without React.');
const layers = (...names) => forbid(`/(${names.join('|')})/`, 'Imports run one way.');

const notOnHermes = (kind, ...names) =>
    names.map((name) => ({ [kind]: name, message: "The phone's JavaScript engine lacks it." }));

const TESTS = ['**/*.test.js'];

const layer = (files, ...patterns) => ({
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }] },
});

const banSyntax = (files, ignores, ...bans) => ({
    files,
    ignores: [...TESTS, ...ignores],
    rules: { 'no-restricted-syntax': ['error', ...bans] },
});

export default [
    { ignores: ['mobile/android/', 'mobile/ios/', 'mobile/vendor/', 'watch/'] },
    js.configs.recommended,
    {
        languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-duplicate-imports': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'no-var': 'error',
            'object-shorthand': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['dev/preview/**', 'test/**', 'bench/**'],
        languageOptions: { globals: globals.browser },
    },
    { files: ['mobile/**/*.test.js', 'test/jest/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['mobile/**/*.js', 'dev/**/*.js'],
        languageOptions: { globals: { requestAnimationFrame: 'readonly' } },
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },

    {
        files: ['core/**', 'mobile/**/*.js'],
        ignores: [...TESTS, 'core/import/**'],
        rules: {
            'no-restricted-globals': [
                'error',
                ...notOnHermes('name', 'structuredClone', 'TextDecoder'),
            ],
            'no-restricted-properties': [
                'error',
                ...notOnHermes(
                    'property',
                    'toSorted',
                    'groupBy',
                    'fromAsync',
                    'PluralRules',
                    'RelativeTimeFormat',
                    'ListFormat',
                    'Segmenter',
                ),
            ],
        },
    },

    layer(['core/**'], react, forbid('^node:|^@plimsoll/', 'core is pure.')),

    layer(['backend/**']),
    layer(['backend/routes/**'], sql, layers('models')),
    layer(['backend/controllers/**', 'backend/jobs/**'], sql, layers('routes', 'http')),
    layer(['backend/models/**'], layers('routes', 'controllers', 'http')),
    layer(['backend/database/**'], layers('routes', 'controllers', 'models', 'http')),

    layer(['mobile/**/*.js'], nativeOnly),
    layer(['mobile/index.js', 'mobile/src/services/device/**']),
    layer(['mobile/screens/**', 'mobile/navigation/**'], nativeOnly, network),
    layer(['mobile/components/**'], nativeOnly, network, layers('screens', 'navigation')),
    layer(['mobile/src/hooks/**'], nativeOnly, layers('screens', 'components')),
    layer(['mobile/src/stores/**'], react, nativeOnly, layers('screens', 'components', 'hooks')),
    layer(['mobile/src/api/**'], react, layers('screens', 'components', 'hooks', 'stores')),

    banSyntax(['core/**'], [], {
        selector:
            "NewExpression[callee.name='Date'][arguments.length=0], " +
            "MemberExpression[object.name='Date'][property.name='now']",
        message: 'core has no clock: take the time as an argument.',
    }),
    banSyntax(
        ['mobile/**/*.js'],
        ['mobile/src/theme/**'],
        {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
            message: 'Colours come from the palette.',
        },
        {
            selector: 'JSXText[value=/[a-z]{2}/i]',
            message: 'Text goes through react-i18next.',
        },
    ),
];
