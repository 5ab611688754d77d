import { getContrastRatio } from '~/color/tones';
import { createRect, insetRect } from '~/graphics/geometry';
import { createEnvelopeDrawing, createEnvelopeLayers } from '~/letters/artwork/envelope';
import { createPaperDrawing, getPaperLayout } from '~/letters/artwork/paper';
import { DEFAULT_THEME_IDS, ENVELOPES, PALETTES, resolveLetterTheme, STATIONERY } from '~/letters/themes';

import { cropPixels, getMeanDifference } from '../../../../test/pixels/measurePixels';
import { drawPixels } from '../../../../test/pixels/renderPixels';
import { drawVectorDrawing } from '../drawVectorDrawing';
import { THEME_TITLES } from '../themeTitles';

const WCAG_AA_CONTRAST_RATIO = 4.5;
const ENVELOPE_SIZE = { width: 96, height: 64 };
const PAPER_SIZE = { width: 180, height: 180 };

function renderDrawings(size, ...drawings) {
    return drawPixels(size, canvas => drawings.forEach(drawing => drawVectorDrawing(canvas, drawing, createRect(size))));
}

function renderEnvelope(envelopeId, paletteId) {
    return renderDrawings(ENVELOPE_SIZE, createEnvelopeDrawing({ envelopeId, paletteId }));
}

function listColorsBehindText(themeIds) {
    const { marginXFraction, marginYFraction } = getPaperLayout(themeIds);
    const [marginX, marginY] = [marginXFraction, marginYFraction].map(fraction => Math.round(fraction * PAPER_SIZE.width));
    const pixels = renderDrawings(PAPER_SIZE, createPaperDrawing(themeIds, 1));
    const { data } = cropPixels(pixels, insetRect(createRect(PAPER_SIZE), marginX, marginY));
    const rgbaHexes = new Set(Buffer.from(data).toString('hex').match(/.{8}/g));
    return [...rgbaHexes].map(rgbaHex => `#${rgbaHex.slice(0, 6)}`);
}

function getMinPairDifference(images) {
    return Math.min(
        ...images.flatMap((first, index) => images.slice(index + 1).map(second => getMeanDifference(first, second))),
    );
}

test('unknown theme ids resolve to the defaults', () => {
    expect(resolveLetterTheme({ envelopeId: 'constructor', paletteId: 'newer-palette' })).toEqual(
        resolveLetterTheme(DEFAULT_THEME_IDS),
    );
});

test('the default themes are free', () => {
    expect(Object.values(resolveLetterTheme(DEFAULT_THEME_IDS)).filter(({ isPro }) => isPro)).toEqual([]);
});

describe.each(PALETTES)('the $id palette', ({ id: paletteId, colors }) => {
    test('highlighted text meets WCAG AA', () => {
        expect(getContrastRatio(colors.ink, colors.highlight)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST_RATIO);
    });

    test.each(STATIONERY)('title and body meet WCAG AA on every pixel of the text area of $id', ({ id: stationeryId }) => {
        const contrastRatios = listColorsBehindText({ paletteId, stationeryId }).flatMap(background =>
            [colors.ink, colors.accent].map(textColor => getContrastRatio(textColor, background)),
        );

        expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST_RATIO);
    });
});

describe.each(ENVELOPES)('the $id envelope', ({ id: envelopeId }) => {
    test('is opaque at every pixel', () => {
        const alphaValues = renderEnvelope(envelopeId).data.filter((value, index) => index % 4 === 3);

        expect(Math.min(...alphaValues)).toBeGreaterThan(240);
    });

    test('has the same pixels when it is composed of its animation layers', () => {
        const { interior, pocket, closedFlap, seal } = createEnvelopeLayers({ envelopeId });

        const layeredPixels = renderDrawings(ENVELOPE_SIZE, interior, pocket, closedFlap, seal);

        expect(getMeanDifference(layeredPixels, renderEnvelope(envelopeId))).toBeLessThan(0.5);
    });

    test('changes with the palette', () => {
        expect(getMeanDifference(renderEnvelope(envelopeId, 'ivory'), renderEnvelope(envelopeId, 'sky'))).toBeGreaterThan(
            0.5,
        );
    });
});

test('no two envelopes are similar at thumbnail size', () => {
    expect(getMinPairDifference(ENVELOPES.map(({ id }) => renderEnvelope(id)))).toBeGreaterThan(1.5);
});

test('no two papers are the same', () => {
    const renderedPapers = STATIONERY.map(({ id }) =>
        renderDrawings(PAPER_SIZE, createPaperDrawing({ stationeryId: id }, 1)),
    );

    expect(getMinPairDifference(renderedPapers)).toBeGreaterThan(0.1);
});

test('every theme has its own title', () => {
    expect(Object.keys(THEME_TITLES)).toEqual([...ENVELOPES, ...STATIONERY, ...PALETTES].map(theme => theme.id));
});
