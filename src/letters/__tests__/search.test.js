import * as fc from 'fast-check';

import { createPage, createParagraph, createText } from '../../../test/letters/contentFactories';
import { getPlainText } from '../document';
import { createLetterSearch, findSnippet, indexLetterBatch, normalizeSearchText } from '../search';

const HALF_BOLD_WORD = getPlainText([createPage(createParagraph('gar', createText('den', 'bold')))]);
const BIRTHDAY_TEXT = 'Dear Anna,\n\nhappy birthday from Paris';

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
        ['anna paris', BIRTHDAY_TEXT],
        ['paris anna', BIRTHDAY_TEXT],
        ['anna, happy', BIRTHDAY_TEXT],
        ['happy  birthday', BIRTHDAY_TEXT],
        ['生日\u3000巴黎', '在巴黎祝你生日快乐'],
        ['birthday', 'birth\u00adday'],
        ['birthday', '\ufeffbir\u200bth\u2060d\u200eay'],
        ['\u202abirthday\u202c', 'birthday'],
        ['میخواهم', 'می\u200cخواهم'],
        ['1914-18', '1914\u201318'],
        ['well\u2014known', 'well\u2011known'],
    ])('%j matches %j', (query, plainText) => {
        expect(isMatch(query, plainText)).toBe(true);
    });

    test('matches the title', () => {
        expect(isMatch('spr', 'Hello', 'Spring')).toBe(true);
    });

    test('treats the query as text, not as a pattern', () => {
        expect(isMatch('.*', 'Hello')).toBe(false);
    });

    test('one word does not match across the title and the body', () => {
        expect(isMatch('springhello', 'Hello', 'Spring')).toBe(false);
    });

    test('requires every word', () => {
        expect(isMatch('anna london', BIRTHDAY_TEXT)).toBe(false);
    });

    test('finds each word in the title, To, From or the body', () => {
        const letter = { title: 'Spring', to: 'Zoë', from: 'Tom', plainText: 'Hello' };

        expect(createLetterSearch([letter])('hello zoe tom spring')).toEqual([letter]);
    });

    test.each(['undefined', 'null'])('an absent To or From does not match %j', query => {
        expect(createLetterSearch([{ title: '', to: null, plainText: '' }])(query)).toEqual([]);
    });

    test('any sequence of queries gives the results of a full scan', () => {
        const createTextArbitrary = maxLength => fc.string({ unit: fc.constantFrom('a', 'B', 'á', ' '), maxLength });
        const lettersArbitrary = fc.array(fc.record({ title: createTextArbitrary(4), plainText: createTextArbitrary(12) }));

        const property = fc.property(lettersArbitrary, fc.array(createTextArbitrary(6)), (letters, queries) => {
            const findLetters = createLetterSearch(letters);
            for (const query of queries.flatMap(text => [text.slice(0, 1), text.slice(0, 3), text])) {
                const words = normalizeSearchText(query).split(' ');
                const hasWord = (letter, word) => normalizeSearchText(`${letter.title} ${letter.plainText}`).includes(word);
                expect(findLetters(query)).toEqual(letters.filter(letter => words.every(word => hasWord(letter, word))));
            }
        });
        fc.assert(property, { seed: 1, numRuns: 300 });
    });
});

describe('indexLetterBatch', () => {
    const createLetters = () => Array.from({ length: 25 }, () => ({ title: '', plainText: 'é'.repeat(10_000) }));

    test('stops after 100,000 characters', () => {
        expect(indexLetterBatch(createLetters(), 5)).toBe(15);
    });

    test('does not count letters that are already indexed', () => {
        const letters = createLetters();
        createLetterSearch(letters);

        expect(indexLetterBatch(letters, 0)).toBe(25);
    });
});

describe('findSnippet', () => {
    test.each([
        ['happy  birthday', 'happy birthday'],
        ['anna paris', 'Paris'],
        ['springtime anna', 'Anna'],
    ])('the query %j marks %j', (query, expectedMatch) => {
        expect(findSnippet(BIRTHDAY_TEXT, query).match).toBe(expectedMatch);
    });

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
