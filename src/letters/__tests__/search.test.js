import * as fc from 'fast-check';

import { createPage, createParagraph, createText } from '../../../test/letters/contentFactories';
import { getPlainText } from '../document';
import { createLetterSearch, findSnippet, normalizeSearchText } from '../search';

const HALF_BOLD_WORD = getPlainText([createPage(createParagraph('gar', createText('den', 'bold')))]);

function isMatch(query, plainText, title = '') {
    return createLetterSearch([{ title, plainText }])(query).length === 1;
}

describe('createLetterSearch', () => {
    test.each([
        ['andre', 'André'],
        ['ANDRÉ', 'Andre\u0301'],
        ['好世', '你好世界'],
        ['(', 'a (b)'],
        ['garden', HALF_BOLD_WORD],
        ['garden ', 'the Garden.'],
        ["it's", 'It’s late'],
        ['strasse', 'Straße'],
        ['lodz', 'Łódź'],
        ['istanbul', 'İstanbul'],
        ['οδοσ', 'ΟΔΌΣ'],
        ['שלום', 'שָׁלוֹם'],
        ['with love', 'With\nlove'],
    ])('%j matches %j', (query, plainText) => {
        expect(isMatch(query, plainText)).toBe(true);
    });

    test('matches the title', () => {
        expect(isMatch('spr', 'Hello', 'Spring')).toBe(true);
    });

    test('treats the query as text, not as a pattern', () => {
        expect(isMatch('.*', 'Hello')).toBe(false);
    });

    test('does not match across the title and the body', () => {
        expect(isMatch('spring hello', 'Hello', 'Spring')).toBe(false);
    });

    test('any sequence of queries gives the results of a full scan', () => {
        const createTextArbitrary = maxLength => fc.string({ unit: fc.constantFrom('a', 'B', 'á', ' '), maxLength });
        const lettersArbitrary = fc.array(fc.record({ title: createTextArbitrary(4), plainText: createTextArbitrary(12) }));

        const property = fc.property(lettersArbitrary, fc.array(createTextArbitrary(3)), (letters, queries) => {
            const findLetters = createLetterSearch(letters);
            for (const query of queries) {
                const hasQuery = text => normalizeSearchText(text).includes(normalizeSearchText(query).trim());
                expect(findLetters(query)).toEqual(
                    letters.filter(letter => [letter.title, letter.plainText].some(hasQuery)),
                );
            }
        });
        fc.assert(property, { seed: 1, numRuns: 300 });
    });
});

describe('findSnippet', () => {
    test('marks the text as it was written, after characters whose length changes', () => {
        const text = `${'Straße e\u0301 ﬁn 👨‍👩‍👧 '.repeat(40)}dear Andre\u0301,\n\nhello`;

        expect(findSnippet(text, 'andre')).toMatchObject({ match: 'Andre\u0301', suffix: ', hello' });
    });

    test('starts a long prefix at a word', () => {
        const { prefix } = findSnippet('We crossed the border somewhere after two, and I thought of your garden.', 'garden');

        expect(prefix).toBe('…two, and I thought of your ');
    });

    test('returns null without a match', () => {
        expect(findSnippet('Spring', 'garden')).toBeNull();
    });
});
