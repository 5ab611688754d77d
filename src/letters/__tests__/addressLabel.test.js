import { createAddressLabel } from '../artwork/addressLabel';
import { MAX_NAME_LENGTH } from '../validation';

const ENVELOPE_WIDTH = 300;
const ENVELOPE_HEIGHT = 200;

test('a letter without names has no label', () => {
    expect(createAddressLabel({ toLine: '' }, ENVELOPE_WIDTH)).toBeNull();
});

test.each([
    [{ toLine: 'To Anna', fromLine: 'From Ben' }, ['To Anna', 'From Ben']],
    [{ toLine: 'To Anna' }, ['To Anna']],
    [{ fromLine: 'From Ben' }, ['From Ben']],
])('%j gives the lines %j', (letter, expectedTexts) => {
    expect(createAddressLabel(letter, ENVELOPE_WIDTH).lines.map(line => line.text)).toEqual(expectedTexts);
});

test('the lines of the longest names are inside the envelope and do not overlap', () => {
    const name = 'W'.repeat(MAX_NAME_LENGTH);

    const [toLine, fromLine] = createAddressLabel({ toLine: name, fromLine: name }, ENVELOPE_WIDTH).lines;

    expect(toLine.x).toBeGreaterThan(0);
    expect(toLine.x + toLine.width).toBeLessThan(ENVELOPE_WIDTH);
    expect(fromLine.y).toBeCloseTo(toLine.y + toLine.height);
    expect(fromLine.y + fromLine.height).toBeLessThan(ENVELOPE_HEIGHT);
});

test('the font shrinks until a name of square glyphs fits its line', () => {
    const [line] = createAddressLabel({ toLine: '好'.repeat(MAX_NAME_LENGTH) }, ENVELOPE_WIDTH).lines;

    expect(line.fontSize * MAX_NAME_LENGTH).toBeLessThan(line.width);
});
