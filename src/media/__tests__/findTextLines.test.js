import { createRandom } from '~/graphics/createRandom';
import { getOverlapShare } from '~/graphics/geometry';

import { drawScreenshot } from '../../../test/pixels/drawScreenshot';
import { findPixelBounds } from '../../../test/pixels/measurePixels';
import { createGrayPhoto } from '../../../test/pixels/photoFactories';
import { readPixels } from '../../../test/pixels/renderPixels';
import { findTextLines } from '../findTextLines';

const LINES = [
    { text: 'Call 07700 900461, quickly', x: 96, y: 50 },
    { text: 'in a minute...', x: 96, y: 84 },
];
const BUBBLE = { rect: { x: 80, y: 38, width: 396, height: 96 }, radius: 24 };

function getInkRect(line) {
    return findPixelBounds(drawScreenshot({ lines: [{ ...line, color: 'black' }] }), ([red]) => red < 240);
}

// Returns, for each box, the share of its line that it holds and whether it is at most twice the line's area.
function compareBoxes(screenshot) {
    return findTextLines(drawScreenshot(screenshot)).map((box, index) => {
        const inkRect = getInkRect(screenshot.lines[index] ?? screenshot.lines[0]);
        return {
            share: getOverlapShare(inkRect, box),
            isTight: box.width * box.height <= 2 * inkRect.width * inkRect.height,
        };
    });
}

test.each([
    ['a light theme', { lines: LINES }],
    ['a dark theme', { background: '#111', lines: LINES.map(line => ({ ...line, color: '#777' })) }],
    [
        'a coloured bubble',
        { shapes: [{ ...BUBBLE, color: '#34C759' }], lines: LINES.map(line => ({ ...line, color: 'white' })) },
    ],
    ['a bubble of barely enough contrast to have an edge', { shapes: [{ ...BUBBLE, color: '#DBDBDB' }], lines: LINES }],
    ['an outlined field', { shapes: [{ ...BUBBLE, strokeWidth: 2 }], lines: LINES }],
    ['an avatar', { shapes: [{ rect: { x: 6, y: 46, width: 76, height: 76 }, radius: 38, color: 'teal' }], lines: LINES }],
    ['a separator', { shapes: [{ rect: { x: 20, y: 122, width: 440, height: 2 }, color: 'gray' }], lines: LINES }],
    ['Chinese punctuation', { lines: [{ text: '一共二百三十元，好的。', x: 20, y: 50 }] }],
    ['a single character', { lines: [{ text: '好', x: 20, y: 50 }] }],
    ['two columns', { lines: [20, 320].map(x => ({ text: 'Wi-Fi', x, y: 50 })) }],
])('returns one tight box around each line, given %s', (_, screenshot) => {
    expect(compareBoxes(screenshot)).toEqual(screenshot.lines.map(() => ({ share: 1, isTight: true })));
});

test.each([
    ['noise', { width: 200, height: 200 }],
    ['one pixel', { width: 1, height: 1 }],
])('returns no line for %s', (_, size) => {
    const getRandom = createRandom('noise');

    expect(findTextLines(readPixels(createGrayPhoto(size, () => 255 * getRandom())))).toEqual([]);
});
