import { CHINESE_FONT_ASSETS, FONT_FAMILIES } from '~/global/fonts';

import { findPixelBounds, getMeanLuma } from '../../../test/pixels/measurePixels';
import { drawPixels } from '../../../test/pixels/renderPixels';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { exportArtwork } from '../exportArtwork';
import { ensureFontsLoaded, initializeGraphics } from '../graphicsService';
import { createPaint } from '../paint';
import { runInResourceScope } from '../resourceScope';
import { getChineseFace } from '../typography/chineseFaces';
import { splitChineseRuns } from '../typography/chineseRuns';
import { buildParagraph, runWithTypography } from '../typography/paragraph';
import { drawText, layoutText } from '../typography/text';

const RECT = { x: 0, y: 0, width: 256, height: 128 };
const HANDWRITING = { fontFamily: FONT_FAMILIES.handwriting, fontSize: 60 };
const HEADING = { fontFamily: FONT_FAMILIES.heading, fontSize: 60 };

function renderText(text, style) {
    return drawPixels(RECT, canvas => {
        canvas.drawRect(RECT, createPaint({ color: 'white' }));
        drawText(canvas, text, RECT, style);
    });
}

function findInkBounds(text, style) {
    return findPixelBounds(renderText(text, style), ([red]) => red < 128);
}

function measureText(text, width, style) {
    return runInResourceScope(() => layoutText(text, { width }, style));
}

function listLineStarts(text, width, style) {
    return runInResourceScope(() => {
        const { paragraph, shapedText } = buildParagraph(text, style);
        paragraph.layout(width);
        return paragraph.getLineMetrics().map(line => shapedText[line.startIndex]);
    });
}

beforeEach(() => {
    initializeGraphics(createTestGraphics());
    return ensureFontsLoaded({ hasChinese: true });
});

test.each([
    [{ caption: 'Low tide', locale: 'en-GB' }, false],
    [{ caption: '海边', locale: 'en-GB' }, true],
    [{ events: [{ title: '生日' }] }, true],
    [{ caption: '', locale: 'zh-Hans-CN' }, true],
])('an export of %j has loaded the Chinese font before it draws: %s', async (params, isExpected) => {
    const loadedAssets = [];
    initializeGraphics({ ...createTestGraphics(), loadFonts: async fontAssets => loadedAssets.push(await fontAssets) });
    const drawArtwork = jest.fn(() => loadedAssets.includes(CHINESE_FONT_ASSETS));
    const tool = { outputFormats: ['png'], getOutputSize: () => ({ width: 4, height: 4 }), drawArtwork };

    await exportArtwork({ tool, photos: [], params }, {});

    expect(drawArtwork).toHaveReturnedWith(isExpected);
});

test('shared punctuation joins an adjacent Chinese run', () => {
    expect(splitChineseRuns('It’s “late”，“快走……”')).toEqual([
        { text: 'It’s “late”', isChinese: false },
        { text: '，“快走……”', isChinese: true },
    ]);
});

test('handwritten Chinese is about as tall as Latin capitals', () => {
    const heightRatio = findInkBounds('我们', HANDWRITING).height / findInkBounds('HB', HANDWRITING).height;

    expect(heightRatio).toBeGreaterThan(0.9);
    expect(heightRatio).toBeLessThan(1.2);
});

test.each([
    ['Simplified Chinese', '我们在海边', true],
    ['a sentence with one rare character', '祝小玥生日快乐，天天开心', true],
    ['Traditional Chinese', '我們在海邊', false],
    ['Japanese', '海へ行きました', false],
])('%s uses the handwriting: %s, %s', (_, text, isHandwritten) => {
    expect(getChineseFace(FONT_FAMILIES.handwriting, text)).toMatchObject({ isHandwritten });
});

test('Chinese in a bold face covers more pixels than in a light one', () => {
    const getInkAmount = fontFamily => 255 - getMeanLuma(renderText('音乐会', { ...HEADING, fontFamily }));

    expect(getInkAmount(FONT_FAMILIES.heading)).toBeGreaterThan(1.3 * getInkAmount(FONT_FAMILIES.headingLight));
});

test('Latin, Chinese and mixed lines are evenly spaced', () => {
    const { baselines } = measureText('Anna\n你好\nAnna 你好\nAnna', 1000, { ...HANDWRITING, lineHeight: 1.5 });

    baselines.slice(1).forEach((baseline, index) => expect(baseline - baselines[index]).toBeCloseTo(90));
});

test('a title of eight characters in a box for seven has two lines of four', () => {
    const characterWidth = measureText('夏', 1000, HEADING).width;

    const { width } = measureText('夏夜星空音乐晚会', 7.5 * characterWidth, { ...HEADING, maxLineCount: 2 });

    expect(width).toBeCloseTo(4 * characterWidth, 0);
});

test('a balanced title stays centred', () => {
    const { x, width } = findInkBounds('国国国国国国', { ...HEADING, fontSize: 50, maxLineCount: 2, align: 'center' });

    expect(Math.abs(x + width / 2 - RECT.width / 2)).toBeLessThan(3);
});

test.each([HANDWRITING, HEADING])('no line of $fontFamily starts with a closing mark', style => {
    const text = '你好，世界。真的！是吗？他说：“走吧”等等……然后——好呀～甲、乙（丙）《丁》马克·吐温';
    const widths = Array.from({ length: 30 }, (_, index) => 260 + 15 * index);

    const lineStarts = widths.flatMap(width => listLineStarts(text, width, style));

    expect(lineStarts.join('')).toMatch(/^[\p{L}“（《]+$/u);
});

test('empty text has the height of one line', () => {
    expect(measureText('', 1000, HEADING).height).toBe(measureText('A', 1000, HEADING).height);
});

test('legacy typography leaves Chinese at the full font size', () => {
    const { width } = runWithTypography({ isLegacy: true }, () => measureText('你好', 1000, HANDWRITING));

    expect(width).toBeCloseTo(2 * HANDWRITING.fontSize);
});
