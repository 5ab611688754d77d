import { getLongEdge, insetRect } from '~/graphics/geometry';

import { instantJournalTool } from '..';
import { findChangedBounds } from '../../../../test/pixels/findChangedBounds';
import { cropPixels, findPixelBounds, getMeanLuma, getPixel, listPixels } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestArtwork, drawPixels, renderPixels } from '../../../../test/pixels/renderPixels';
import { drawCaption } from '../caption';
import { getJournalLayout, JOURNAL_STYLES } from '../drawInstantJournal';
import { drawWashiTape } from '../washiTape';

jest.mock('~/graphics/noise', () => require('../../../../test/pixels/sawtoothNoise'));

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const BLACK_PHOTO = createSolidPhoto({ color: 'black' });
const RENDER_EDGE_PX = 128;

function renderJournal(params, photo = BLACK_PHOTO) {
    return renderPixels(instantJournalTool, { photos: [photo], params, maxEdgePx: RENDER_EDGE_PX });
}

function getRenderedRect(styleId, rectName) {
    const layout = getJournalLayout(createTestArtwork(instantJournalTool, { photos: [BLACK_PHOTO], params: { styleId } }));
    const scale = RENDER_EDGE_PX / getLongEdge(layout.outputSize);
    return Object.fromEntries(Object.entries(layout[rectName]).map(([name, value]) => [name, value * scale]));
}

function renderCaption(caption) {
    return drawPixels({ width: 480, height: 140 }, canvas => {
        canvas.scale(0.25, 0.25);
        drawCaption(canvas, { x: 80, y: 80, width: 1760, height: 400 }, { caption, date: null }, 'black');
    });
}

describe.each(JOURNAL_STYLES)('$id', ({ id: styleId }) => {
    test('the widest caption stays below the picture and inside the artwork', () => {
        const photoRect = getRenderedRect(styleId, 'photoRect');
        const blankPixels = renderJournal({ styleId });

        const bounds = findChangedBounds(renderJournal({ styleId, caption: 'W'.repeat(59) + FAMILY_EMOJI }), blankPixels);

        expect(bounds.y).toBeGreaterThanOrEqual(Math.floor(photoRect.y + photoRect.height));
        expect(bounds.y + bounds.height).toBeLessThan(blankPixels.height);
        expect(bounds.x).toBeGreaterThan(0);
        expect(bounds.x + bounds.width).toBeLessThan(blankPixels.width);
    });

    test('the long edge is from 2048 to 4096 px for a photo of any shape', () => {
        const longEdges = [0.01, 0.75, 1, 100].map(aspectRatio => {
            const photos = [{ width: 1000 * aspectRatio, height: 1000 }];
            return getLongEdge(instantJournalTool.getOutputSize({ photos, params: { styleId, shapeId: 'fitted' } }));
        });

        expect(Math.min(...longEdges)).toBeGreaterThanOrEqual(2048);
        expect(Math.max(...longEdges)).toBeLessThanOrEqual(4096);
    });
});

test('a family emoji after 59 letters is drawn whole, as one square glyph', () => {
    const pixels = renderCaption('a'.repeat(59) + FAMILY_EMOJI);

    // The letters are black, so every lighter pixel belongs to the emoji.
    const { width, height } = findPixelBounds(pixels, ([red, , , alpha]) => alpha > 128 && red > 80);

    expect(height).toBeGreaterThan(15);
    expect(Math.abs(width / height - 1)).toBeLessThan(0.15);
});

test('a caption just too long for one line wraps near its middle', () => {
    const pixels = renderCaption('We had the best day by the sea');

    expect(findPixelBounds(pixels, color => color[3] > 128).width).toBeLessThan(0.65 * pixels.width);
});

test('a hidden date changes no pixel of the film style', () => {
    const renderDate = date => renderJournal({ styleId: 'film', date, isDateShown: false });

    expect(findChangedBounds(renderDate('2026-06-14'), renderDate('1999-12-31'))).toBeNull();
});

describe('the emulsion', () => {
    function getPhotoLuma(color) {
        const innerRect = insetRect(getRenderedRect('classic', 'photoRect'), 8);
        return getMeanLuma(cropPixels(renderJournal({ styleId: 'classic' }, createSolidPhoto({ color })), innerRect));
    }

    test('raises the luma of black', () => {
        expect(getPhotoLuma('black')).toBeGreaterThan(20);
    });

    test('lowers the luma of white', () => {
        expect(getPhotoLuma('white')).toBeLessThan(240);
    });
});

test('the paper shows through the sprocket holes of the film', () => {
    const pixels = renderJournal({ styleId: 'film' });
    const holeRow = cropPixels(pixels, {
        x: 0,
        y: getRenderedRect('film', 'photoRect').y - 5,
        width: pixels.width,
        height: 1,
    });

    const pattern = listPixels(holeRow).map(([, , blue]) => (blue > 120 ? 'o' : '-'));

    expect(pattern.join('').match(/o+/g).length).toBeGreaterThanOrEqual(9);
});

describe('washi tape', () => {
    let pixels;

    beforeAll(() => {
        const tape = { center: { x: 440, y: 120 }, degrees: 0, color: '#C04030', isChecked: true };
        pixels = drawPixels({ width: 220, height: 240 }, canvas => drawWashiTape(canvas, tape));
    });

    test('is translucent', () => {
        const [, , , alpha] = getPixel(pixels, 200, 120);

        expect(alpha).toBeGreaterThan(130);
        expect(alpha).toBeLessThan(230);
    });

    test('has a torn end', () => {
        const endPositions = [40, 70, 100, 130, 160, 190].map(
            y => findPixelBounds(cropPixels(pixels, { x: 0, y, width: 220, height: 1 }), color => color[3] > 100).x,
        );

        expect(Math.max(...endPositions) - Math.min(...endPositions)).toBeGreaterThan(8);
    });
});
