import * as fc from 'fast-check';

import { letterContentArbitrary, PROPERTY_OPTIONS } from '../../../test/letters/contentArbitraries';
import { createLetterContent, createPage, createParagraph, createText } from '../../../test/letters/contentFactories';
import { createEmptyPage, getPlainText, parseLetterContent } from '../document';
import { getTextDirection } from '../textDirection';
import { findPagesError, findTitleError } from '../validation';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function createContentWithNode(node) {
    return createLetterContent({ pages: [createPage({ type: 'paragraph', content: [node] })] });
}

function createContentWithPageCount(pageCount) {
    return createLetterContent({ pages: Array(pageCount).fill(createPage('Hello')) });
}

describe('parseLetterContent', () => {
    test('returns every valid letter unchanged', () => {
        fc.assert(
            fc.property(letterContentArbitrary, content => {
                expect(parseLetterContent(content)).toEqual(content);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test('with any JSON at any depth, returns a readable letter or throws invalid-document', () => {
        const insertions = [
            value => value,
            value => createLetterContent({ title: value }),
            value => createLetterContent({ pages: value }),
            value => createLetterContent({ pages: [value] }),
            value => createLetterContent({ pages: [{ type: 'doc', content: value }] }),
            value => createLetterContent({ pages: [createPage({ type: 'paragraph', content: value })] }),
            value => createContentWithNode(value),
            value => createContentWithNode({ type: 'text', text: value }),
            value => createContentWithNode({ type: 'text', text: 'Hello', marks: value }),
        ];
        function readContent(value) {
            try {
                const { title, pages } = parseLetterContent(value);
                return typeof title.concat(getPlainText(pages));
            } catch (error) {
                return error.code;
            }
        }

        fc.assert(
            fc.property(fc.constantFrom(...insertions), fc.jsonValue(), (insertValue, value) => {
                expect(['string', 'invalid-document']).toContain(readContent(insertValue(value)));
            }),
            { ...PROPERTY_OPTIONS, numRuns: 2000 },
        );
    });

    test('drops the attributes of nodes and marks', () => {
        const text = { type: 'text', text: 'Hello', marks: [{ type: 'highlight', attrs: { color: 'red' } }] };
        const content = createLetterContent({ pages: [createPage({ ...createParagraph(text), attrs: { dir: 'auto' } })] });

        expect(parseLetterContent(content).pages).toEqual([createPage(createParagraph(createText('Hello', 'highlight')))]);
    });

    test.each([{ to: '' }, { from: null }, { canKeep: null }, { canKeep: 'true' }])('omits %j', fields => {
        expect(parseLetterContent(createLetterContent(fields))).toStrictEqual(createLetterContent());
    });

    test.each([
        ['a name that is not a string', createLetterContent({ to: ['Anna'] })],
        ['no pages', createContentWithPageCount(0)],
        ['21 pages', createContentWithPageCount(21)],
        ['no title', createLetterContent({ title: undefined })],
        ['an image node', createContentWithNode({ type: 'image', attrs: { src: 'x' } })],
        ['a link mark', createContentWithNode(createText('Hello', 'link'))],
        ['a nested paragraph', createContentWithNode(createParagraph('Hello'))],
        ['an empty text node', createContentWithNode(createText(''))],
    ])('rejects %s', (description, content) => {
        expect(() => parseLetterContent(content)).toThrow(expect.objectContaining({ code: 'invalid-document' }));
    });
});

test('getPlainText joins marked runs, and separates breaks, paragraphs and pages', () => {
    const paragraph = createParagraph('gar', createText('den', 'bold'), { type: 'hardBreak' }, 'gate');

    expect(getPlainText([createPage(paragraph, ''), createPage('path')])).toBe('garden\ngate\n\npath');
});

test.each([
    ['مرحبا, friend', 'rtl'],
    ['1. «שלום»', 'rtl'],
    ['🌷 שלום', 'rtl'],
    ['Hello, مرحبا', 'ltr'],
    ['你好 שלום', 'ltr'],
    ['123', 'ltr'],
])('getTextDirection("%s") is %s', (text, expected) => {
    expect(getTextDirection(text)).toBe(expected);
});

describe('validation', () => {
    test('a blank title is an error', () => {
        expect(findTitleError('  ')).toBe('title-missing');
    });

    test('the title limit counts an emoji sequence as one character', () => {
        expect(findTitleError(FAMILY_EMOJI.repeat(80))).toBeNull();
        expect(findTitleError(FAMILY_EMOJI.repeat(81))).toBe('title-too-long');
    });

    test.each([
        ['one written page among empty ones', createLetterContent({ pages: [createEmptyPage(), createPage('Hello')] })],
        ['20 pages', createContentWithPageCount(20)],
    ])('accepts %s', (description, letter) => {
        expect(findPagesError(letter)).toBeNull();
    });

    test.each([
        ['only white space', createLetterContent({ pages: [createEmptyPage(), createPage(' ')] }), 'pages-empty'],
        ['21 pages', createContentWithPageCount(21), 'too-many-pages'],
        ['too many UTF-8 bytes', createLetterContent({ pages: [createPage('好'.repeat(140_000))] }), 'letter-too-large'],
        ['alternating directions', createLetterContent({ pages: [createPage('aא'.repeat(20_000))] }), 'page-too-complex'],
    ])('returns the error code for %s', (description, letter, expectedCode) => {
        expect(findPagesError(letter)).toBe(expectedCode);
    });
});
