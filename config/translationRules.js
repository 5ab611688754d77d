// ESLint's rules for user text. The options list what is text for programmers or machines.
const UNTRANSLATED_TEXT_OPTIONS = {
    ignore: [
        // Ids, paths, colours and file names.
        '^(?![A-Z])\\S+$',
        // Names that are the same in every language.
        '^(Deckle|PRO|PDF|GIF|JPEG|PNG|RGB|A[3-6])$',
        // Numeric date-fns patterns, and those that print one name.
        "^([yMdHms]{1,2}|yyyy|[-.: '])+$",
        '^([ML]{3,4}|E{3,6})$',
        // Colour values and exposure values.
        '^\\s*(RGB|HSL|EV)[\\s°%]*$',
        // Names from standards, and the separator in an ISO timestamp.
        '^(AES-GCM|HMAC|NFK?[CD]|PBKDF2|POST|SHA-256|T|T00:00:00Z)$',
        // CSS values and SVG paths.
        'rgba?\\(|px .*px',
        '^(?!.*[a-z]{2})[MLHVCQZ][-\\d\\s.,MLHVCSQTAZmlhvcsqtaz]*$',
        // HTML, and a number with a unit symbol.
        '^<(!DOCTYPE|meta) ',
        '^ ?[MG]B$',
        // SkSL.
        '\\b(uniform|half[234]?|float[234]?|vec[234])[ (].*[;{]',
        '^use dom$',
    ],
    ignoreNames: [
        {
            regex: {
                pattern:
                    '(SKSL|[sS]ksl|[fF]ontFamily|className|[sS]hadow|SHADOW|englishName|_ALPHABET|_MARKING|_PREFIX|_SUFFIX|_RANGES|_SOURCE|SIGNATURE)$',
            },
        },
    ],
    ignoreFunctions: [
        'Error',
        'AppError',
        'RangeError',
        'TypeError',
        'logError',
        'logWarning',
        'require',
        'requireNativeModule',
        'RegExp',
        'assertValid',
    ],
};

const TRANSLATION_RULES = {
    'lingui/no-unlocalized-strings': ['error', UNTRANSLATED_TEXT_OPTIONS],
    'lingui/no-expression-in-message': 'error',
    'lingui/no-single-variables-to-translate': 'error',
    'lingui/t-call-in-function': 'error',
};

// Lingui's rule takes one lower-case word for an id, also in these positions.
const LOWER_CASE_TEXT_RESTRICTIONS = [
    'JSXText[value=/^\\s*[a-z]\\S*\\s*$/]',
    ':not(TaggedTemplateExpression, NewExpression, Property[key.name=/^(message|one|other)$/]) > TemplateLiteral > TemplateElement[value.raw=/^ [a-z]{3,}$/]',
].map(selector => ({ selector, message: 'String not marked for translation. Wrap it with t or msg.' }));

// These hold identifiers, file formats, style sheets and programmers' errors.
const FILES_WITHOUT_USER_TEXT = [
    'src/{errors,locales}/**',
    'src/editor/toolSchema.js',
    'src/global/fonts.js',
    'src/letters/{calendarEvent,fontRuns}.js',
    'src/media/letterPrint/printStyles.js',
    'src/media/{jpeg,livePhoto}/**',
    'src/navigation/{routes,useBackListener}.js',
    'src/pages/letters/editor/dom/paste/**',
    'src/services/firebase/**',
    'src/storage/**',
    'src/tickets/code.js',
    'src/tools/solarTermColors/scene/**',
];

module.exports = { FILES_WITHOUT_USER_TEXT, LOWER_CASE_TEXT_RESTRICTIONS, TRANSLATION_RULES };
