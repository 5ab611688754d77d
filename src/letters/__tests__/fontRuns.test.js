import * as fc from 'fast-check';

import { splitFontRuns } from '../fontRuns';

function listFallbackTexts(text) {
    return splitFontRuns([{ text }])
        .filter(run => run.isFallback)
        .map(run => run.text);
}

test.each(['👍 ✋ ❓ 🇬🇧', '✌🏽', '👨‍👩‍👧', '1️⃣', '©️', '《你好》，世界', 'שלום עולם', 'می\u200cخواهم'])(
    '%s is one fallback run',
    text => {
        expect(listFallbackTexts(`One ${text} two`)).toEqual([text]);
    },
);

test('Latin, Greek and Cyrillic text and its punctuation need no fallback', () => {
    expect(listFallbackTexts('“Việt Nam” — e\u0301 © 1 € Ελλάδα, Україна…')).toEqual([]);
});

test('the runs of any text join to that text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(
            splitFontRuns([{ text }])
                .map(run => run.text)
                .join(''),
        ).toBe(text);
    });

    fc.assert(property, { seed: 1 });
});
