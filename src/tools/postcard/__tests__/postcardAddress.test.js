import { runInResourceScope } from '~/graphics/resourceScope';
import { layoutText } from '~/graphics/typography/text';

import '../../../../test/pixels/renderPixels';

import { layoutAddress, splitAddress } from '../postcardAddress';
import { getBackLayout, HANDWRITING } from '../postcardBack';
import { getCardRect } from '../postcardLayout';

const NINE_POINTS_PX = 37.5;
const { addressRect: NARROWEST_RECT } = getBackLayout(getCardRect({ sizeId: '7x5', orientation: 'landscape' }));

function measureAddress(address) {
    return runInResourceScope(() => {
        const { rulePositions, paragraphs } = layoutAddress(address, NARROWEST_RECT, HANDWRITING);
        const lines = paragraphs.flatMap(({ text, rect, style }) => {
            const { baselines, fontSize } = layoutText(text, rect, style);
            return baselines.map(baseline => ({ baselineY: rect.y + baseline, fontSize }));
        });
        return { rulePositions, lines };
    });
}

describe.each([
    ['a long line', 'Everyone at home\nFlat 12, The Old Biscuit Factory, 148 Great Example Street\nAnytown'],
    ['a word wider than the rules', `Everyone at home\n${'w'.repeat(50)}`],
    ['160 wide letters', 'W'.repeat(160)],
    ['40 short lines', 'No1\n'.repeat(40)],
])('an address with %s', (_, address) => {
    test('has one size of at least 9 pt', () => {
        const fontSizes = [...new Set(measureAddress(address).lines.map(line => line.fontSize))];

        expect(fontSizes).toHaveLength(1);
        expect(fontSizes[0]).toBeGreaterThanOrEqual(NINE_POINTS_PX);
    });

    test('has each line just above its own rule', () => {
        const { rulePositions, lines } = measureAddress(address);

        const gapsEm = lines.map(({ baselineY, fontSize }, index) => (rulePositions[index] - baselineY) / fontSize);

        expect(Math.min(...gapsEm)).toBeGreaterThan(0);
        expect(Math.max(...gapsEm)).toBeLessThan(0.35);
    });
});

test.each([
    ['Flat 2, Mill House\n\n Anytown \n', ['Flat 2, Mill House', 'Anytown']],
    ['Flat 2, Mill House, Anytown\n', ['Flat 2', 'Mill House', 'Anytown']],
    ['上海市，示例路 12 号', ['上海市', '示例路 12 号']],
    ['  ', []],
])('the address %j is written as %j', (address, expectedLines) => {
    expect(splitAddress(address)).toEqual(expectedLines);
});
