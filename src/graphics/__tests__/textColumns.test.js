import { FONT_FAMILIES } from '~/global/fonts';

import '../../../test/pixels/renderPixels';

import { runInResourceScope } from '../resourceScope';
import { layoutColumns } from '../typography/textColumns';

const RECT = { x: 0, y: 0, width: 2000, height: 500 };
const STYLE = { fontFamily: FONT_FAMILIES.printed, fontSize: 80, minFontSize: 40, lineHeight: 1 };

function listColumnTexts(lines) {
    return runInResourceScope(() => layoutColumns(lines.join('\n'), RECT, STYLE)).map(column => column.text);
}

function createLines(length) {
    return Array.from({ length }, (_, index) => String(index));
}

test('lines that fit at minFontSize stay in one column', () => {
    expect(listColumnTexts(createLines(10))).toHaveLength(1);
});

test('more lines fill two columns in order', () => {
    const lines = createLines(20);

    expect(listColumnTexts(lines)).toEqual([lines.slice(0, 10).join('\n'), lines.slice(10).join('\n')]);
});

test('lines that exceed four columns are joined', () => {
    const lines = createLines(80);

    expect(listColumnTexts(lines)).toEqual([lines.join(' · ')]);
});
