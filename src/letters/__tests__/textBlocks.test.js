import { createParagraph, createText } from '../../../test/letters/contentFactories';
import {
    getFirstBlockText,
    groupParagraphs,
    MAX_BLOCK_LENGTH,
    MAX_DISTINCT_CHARACTER_COUNT,
    splitInlineNodes,
    splitParagraph,
} from '../textBlocks';

const HARD_BREAK = { type: 'hardBreak' };
const FULL_BLOCK_TEXT = 'a'.repeat(MAX_BLOCK_LENGTH);

describe('getFirstBlockText', () => {
    test('returns all of a text of MAX_BLOCK_LENGTH', () => {
        expect(getFirstBlockText(FULL_BLOCK_TEXT)).toBe(FULL_BLOCK_TEXT);
    });

    test('limits the count of distinct characters', () => {
        const codePoints = Array.from({ length: MAX_DISTINCT_CHARACTER_COUNT + 1 }, (_, index) => 0x4e00 + index);

        expect(getFirstBlockText(String.fromCodePoint(...codePoints))).toHaveLength(MAX_DISTINCT_CHARACTER_COUNT - 1);
    });

    test('ends after a line feed rather than after a later space', () => {
        expect(getFirstBlockText(`One\nTwo\nThree ${FULL_BLOCK_TEXT}`)).toBe('One\nTwo\n');
    });

    test.each([
        ['a word', 'garden '],
        ['a letter and its marks', 'e\u0323\u0302'],
        ['an emoji sequence', '👨‍👩‍👧‍👦'],
        ['a surrogate pair', '𝄞'],
    ])('does not divide %s', (description, unit) => {
        const blockText = getFirstBlockText(`1${unit.repeat(MAX_BLOCK_LENGTH)}`);

        expect(blockText.length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
        expect(blockText.replaceAll(unit, '')).toBe('1');
    });
});

describe('groupParagraphs', () => {
    test('starts a group with the paragraph that does not fit', () => {
        const paragraphs = ['a', 'b', 'c'].map(letter => createParagraph(letter.repeat(0.4 * MAX_BLOCK_LENGTH)));

        expect(groupParagraphs(paragraphs)).toEqual([paragraphs.slice(0, 2), paragraphs.slice(2)]);
    });

    test('returns one group for a paragraph of several blocks', () => {
        const paragraph = createParagraph(FULL_BLOCK_TEXT.repeat(3));

        expect(groupParagraphs([paragraph])).toEqual([[paragraph]]);
    });

    test('counts an empty paragraph as one character', () => {
        const groups = groupParagraphs(Array(MAX_BLOCK_LENGTH + 1).fill(createParagraph()));

        expect(groups.map(group => group.length)).toEqual([MAX_BLOCK_LENGTH, 1]);
    });
});

describe('splitInlineNodes', () => {
    test('keeps the marks on both parts of a divided node', () => {
        const blocks = splitInlineNodes([createText('One '), createText(`two ${FULL_BLOCK_TEXT}`, 'bold')]);

        expect(blocks).toEqual([[createText('One '), createText('two ', 'bold')], [createText(FULL_BLOCK_TEXT, 'bold')]]);
    });

    test('ends a block after a hard break', () => {
        const nodes = [createText('One'), HARD_BREAK, createText(FULL_BLOCK_TEXT)];

        expect(splitInlineNodes(nodes)).toEqual([nodes.slice(0, 2), nodes.slice(2)]);
    });
});

describe('splitParagraph', () => {
    test('returns one block for an empty paragraph', () => {
        expect(splitParagraph(createParagraph())).toEqual([{ content: [], direction: 'ltr' }]);
    });

    test("gives every block the paragraph's direction", () => {
        const blocks = splitParagraph(createParagraph(`שלום ${FULL_BLOCK_TEXT}`));

        expect(blocks.map(block => block.direction)).toEqual(['rtl', 'rtl']);
    });

    test('removes only the hard break between two blocks', () => {
        const longText = createText('a'.repeat(0.6 * MAX_BLOCK_LENGTH));

        const blocks = splitParagraph(createParagraph(longText, HARD_BREAK, longText, HARD_BREAK));

        expect(blocks.map(block => block.content)).toStrictEqual([[longText], [longText, HARD_BREAK]]);
    });
});
