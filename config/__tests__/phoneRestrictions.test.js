import { Linter } from 'eslint';

import { PHONE_RESTRICTIONS } from '../phoneRestrictions';

function lintSource(source) {
    return new Linter().verify(source, {
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        rules: {
            'no-restricted-globals': ['error', ...PHONE_RESTRICTIONS.globals],
            'no-restricted-properties': ['error', ...PHONE_RESTRICTIONS.properties],
            'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS.syntax],
        },
    });
}

test.each([
    'crypto.randomUUID()',
    'items.toSorted()',
    'Object.groupBy(items, getKey)',
    'new Intl.Segmenter()',
    'signal.throwIfAborted()',
    'signal.reason',
    'itemsById.values().map(getKey)',
    '/[a-z]/v',
    "new TextDecoder('latin1')",
    'canvas.saveLayer(paint, bounds)',
    '<Switch aria-label="Show date" />',
    '<Text aria-live="polite" />',
])('rejects %s', source => {
    expect(lintSource(source)).toMatchObject([{ ruleId: expect.stringMatching(/^no-restricted-/) }]);
});

test.each([
    '({ crypto }) => crypto.createUuid()',
    'Object.values(items).map(getKey)',
    '[...itemsById.values()].map(getKey)',
    "new TextDecoder('utf-8', { fatal: true })",
    '<View aria-label="Photos" aria-live="polite" />',
])('accepts %s', source => {
    expect(lintSource(source)).toEqual([]);
});
