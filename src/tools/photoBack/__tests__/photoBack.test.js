import { getOutputSize, getPhotoRequests } from '~/graphics/artwork';

import { photoBackTool } from '..';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { findChangedBounds } from '../../../../test/pixels/findChangedBounds';
import { listDrawnTexts } from '../../../../test/pixels/listDrawnTexts';
import { getMeanLuma } from '../../../../test/pixels/measurePixels';
import { createGradientPhoto } from '../../../../test/pixels/photoFactories';
import { readPdf } from '../../../../test/pixels/readPdf';
import { createTestArtwork, exportTestFile, readPixels, renderPixels } from '../../../../test/pixels/renderPixels';
import { getPairLayout, MIN_NOTES_FONT_SIZE } from '../backLayout';
import { BACK_STYLES } from '../drawPhotoBack';
import { listRulePositions } from '../rulePositions';

jest.mock('~/graphics/noise', () => require('../../../../test/pixels/sawtoothNoise'));

const PHOTO = createGradientPhoto({ width: 96, height: 64 });
const DATES = ['2026-06-14', '1999-12-31'];

function getSize(photoSize, options) {
    return getOutputSize(createTestArtwork(photoBackTool, { photos: [{ ...PHOTO, ...photoSize }], ...options }));
}

function renderBack(params, photo = PHOTO) {
    return renderPixels(photoBackTool, { photos: [photo], params: { isFrontShown: false, ...params }, maxEdgePx: 120 });
}

function renderPdfPage(pageIndex) {
    return renderPixels(photoBackTool, { photos: [PHOTO], outputFormat: 'pdf', pageIndex, maxEdgePx: PHOTO.width });
}

test.each([
    [4032, 3024, { width: 2731, height: 2048 }],
    [600, 900, { width: 2048, height: 3072 }],
    [4000, 1000, { width: 4096, height: 1024 }],
])('the back of a %i × %i photo has its aspect ratio', (width, height, expectedSize) => {
    expect(getSize({ width, height }, { params: { isFrontShown: false } })).toEqual(expectedSize);
});

test('a portrait photo is left of its back', () => {
    const [frontRect, backRect] = getPairLayout({ width: 600, height: 900 }).rects;

    expect(backRect.x).toBeGreaterThan(frontRect.x + frontRect.width);
});

test('a landscape photo is above its back', () => {
    const [frontRect, backRect] = getPairLayout({ width: 900, height: 600 }).rects;

    expect(backRect.y).toBeGreaterThan(frontRect.y + frontRect.height);
});

test('the back alone decodes no photo', () => {
    expect(getPhotoRequests(createTestArtwork(photoBackTool, { photos: [PHOTO], params: { isFrontShown: false } }))).toEqual(
        [],
    );
});

describe.each(BACK_STYLES)('$id', ({ id: styleId }) => {
    test('twenty lines of notes fit between the top and bottom edges', () => {
        const blankPixels = renderBack({ styleId });

        const bounds = findChangedBounds(renderBack({ styleId, notes: 'WWWW WWWW 你好 WWWWWW\n'.repeat(20) }), blankPixels);

        expect(bounds.y).toBeGreaterThan(0);
        expect(bounds.y + bounds.height).toBeLessThan(blankPixels.height);
    });

    test('a shown date is drawn', () => {
        const [firstPixels, secondPixels] = DATES.map(date => renderBack({ styleId, date }));

        expect(findChangedBounds(firstPixels, secondPixels)).not.toBeNull();
    });

    test('a hidden date changes no pixel', () => {
        const [firstPixels, secondPixels] = DATES.map(date => renderBack({ styleId, date, isDateShown: false }));

        expect(findChangedBounds(firstPixels, secondPixels)).toBeNull();
    });
});

test('rules follow the written lines and continue to the bottom at the same pitch', () => {
    const metrics = { baselines: [80, 205], fontSize: 100 };

    expect(listRulePositions({ y: 1000, height: 500 }, metrics, 1.2)).toEqual([1092, 1217, 1337, 1457]);
});

describe('two-sided PDF', () => {
    test.each([
        [3000, 2000, { width: 6, height: 4 }],
        [1000, 1000, { width: 4, height: 4 }],
        [4000, 1000, { width: 10, height: 2.5 }],
    ])('a %i × %i photo prints at %j inches and 300 dpi', (width, height, expectedInches) => {
        const size = getSize({ width, height }, { outputFormat: 'pdf' });

        expect({ width: size.width / 300, height: size.height / 300 }).toEqual(expectedInches);
    });

    test('the first page is the whole photo', () => {
        expect(findChangedBounds(renderPdfPage(0), readPixels(PHOTO))).toBeNull();
    });

    test('the second page is paper', () => {
        expect(getMeanLuma(renderPdfPage(1))).toBeGreaterThan(230);
    });

    test('opens with two pages of one size, each with one image at 300 dpi', async () => {
        limitRenderSize(150);
        const expectedPage = { widthPt: 36, heightPt: 24, images: [{ width: 150, height: 100 }] };

        const bytes = await exportTestFile(photoBackTool, { photos: [PHOTO], outputFormat: 'pdf' });

        expect(readPdf(bytes).pages).toEqual([expectedPage, expectedPage]);
    });
});

test.each(photoBackTool.styles)('20 short lines print at 9 pt or more in the $id style', ({ id }) => {
    const params = { styleId: id, notes: Array.from({ length: 20 }, (_, index) => `Our cousin ${index}`).join('\n') };

    const texts = listDrawnTexts(() =>
        renderPixels(photoBackTool, { photos: [PHOTO], params, outputFormat: 'pdf', pageIndex: 1, maxEdgePx: 24 }),
    );

    const columns = texts.filter(({ text }) => text.includes('cousin'));
    expect(columns.map(({ text }) => text).join('\n')).toBe(params.notes);
    expect(Math.min(...columns.map(({ fontSize }) => fontSize))).toBeGreaterThanOrEqual(MIN_NOTES_FONT_SIZE);
});
