// Options for ESLint's no-restricted-* rules. Each names code that works in Jest and Chromium but not on a phone.
const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } = require('./missingBuiltIns');

const MISSING_MESSAGE = 'Hermes and React Native do not implement it.';
const ITERATOR_SOURCES = '/^(entries|keys|values|matchAll)$/';
const ITERATOR_HELPERS = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

const GLOBAL_RESTRICTIONS = MISSING_GLOBALS.map(name => ({ name, message: MISSING_MESSAGE }));

const PROPERTY_RESTRICTIONS = [
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, names]) => names.map(property => ({ object, property }))),
    ...Object.values(MISSING_METHODS).flatMap(names => names.map(property => ({ property }))),
    { object: 'signal', property: 'reason' },
].map(restriction => ({ ...restriction, message: MISSING_MESSAGE }));

const SYNTAX_RESTRICTIONS = [
    {
        selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name=${ITERATOR_SOURCES}][callee.object.name!='Object']`,
        message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not support the v flag.' },
    {
        selector: "NewExpression[callee.name='TextDecoder'] > Literal:first-child[value!='utf-8']",
        message: "Expo's TextDecoder decodes only UTF-8.",
    },
    {
        selector: "CallExpression[callee.property.name='saveLayer'][arguments.length>1]",
        message: 'Native Skia reads the bounds after it has freed them. Use drawLayer.',
    },
    {
        selector:
            "JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView|Slider|Switch)$/] > JSXAttribute[name.name='aria-label']",
        message: 'This native component ignores aria-label. Use accessibilityLabel.',
    },
    {
        selector: "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='aria-live']",
        message: 'Native Text ignores aria-live. Use useAnnouncement or accessibilityLiveRegion.',
    },
];

const PHONE_RESTRICTIONS = { globals: GLOBAL_RESTRICTIONS, properties: PROPERTY_RESTRICTIONS, syntax: SYNTAX_RESTRICTIONS };

module.exports = { PHONE_RESTRICTIONS };
