import { convertHexToBytes } from '~/color/hex';
import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import { getContrastRatio } from '~/color/tones';
import { getLongEdge } from '~/graphics/geometry';
import { colorRelationshipTool } from '~/tools/colorRelationship';
import { paletteCardTool } from '~/tools/paletteCard';
import { getCardContent } from '~/tools/paletteCard/cardContent';
import { solarTermColorsTool } from '~/tools/solarTermColors';
import { SCENE_SIZE } from '~/tools/solarTermColors/scene/nodes';
import { drawTermScene } from '~/tools/solarTermColors/scene/termScenes';
import { getTermCaption } from '~/tools/solarTermColors/termCaption';

import { getMeanDifference, listPixels } from '../../../../../test/pixels/measurePixels';
import { createScenePhoto, createSolidPhoto } from '../../../../../test/pixels/photoFactories';
import { createTestArtwork, drawPixels, renderPixels } from '../../../../../test/pixels/renderPixels';
import { getTextColor } from '../cardStock';

const RENDER_EDGE_PX = 128;
const MIN_SWATCH_PIXEL_COUNT = 30;
const PAPER_GRAIN_TOLERANCE = 3;
const PALETTE_HEXES = ['#14234F', '#E22B22', '#9CAF92', '#F8EDCF', '#857264'];

function createPalettePhoto() {
    return createSolidPhoto({ color: 'cyan', palette: PALETTE_HEXES.map(hex => ({ hex, weight: 0.2 })) });
}

function renderCard(tool, options) {
    return renderPixels(tool, { maxEdgePx: RENDER_EDGE_PX, ...options });
}

function listMissingSwatches(pixels, hexes) {
    const colors = listPixels(pixels);
    return hexes.filter(hex => {
        const expectedBytes = convertHexToBytes(hex);
        const isMatch = color =>
            expectedBytes.every((value, channel) => Math.abs(value - color[channel]) <= PAPER_GRAIN_TOLERANCE);
        return colors.filter(isMatch).length < MIN_SWATCH_PIXEL_COUNT;
    });
}

test('text on any swatch has a contrast ratio of at least 4.5', () => {
    const hexes = Array.from({ length: 16 ** 3 }, (_, value) => `#${value.toString(16).padStart(3, '0')}`);

    expect(Math.min(...hexes.map(hex => getContrastRatio(hex, getTextColor(hex))))).toBeGreaterThanOrEqual(4.5);
});

describe('Palette Card', () => {
    describe.each(paletteCardTool.styles)('$id', ({ id: styleId }) => {
        test('prints a swatch of each palette colour', () => {
            const pixels = renderCard(paletteCardTool, { photos: [createPalettePhoto()], params: { styleId } });

            expect(listMissingSwatches(pixels, PALETTE_HEXES)).toEqual([]);
        });

        test('prints white for a transparent photo', () => {
            const photos = [createSolidPhoto({ color: 'transparent' })];

            expect(listMissingSwatches(renderCard(paletteCardTool, { photos, params: { styleId } }), ['#FFFFFF'])).toEqual(
                [],
            );
        });

        describe.each([
            [3000, 4000],
            [4000, 1000],
            [1, 4096],
            [4096, 1],
        ])('with a %i × %i photo', (width, height) => {
            const artwork = createTestArtwork(paletteCardTool, {
                photos: [{ width, height, palette: [] }],
                params: { styleId },
            });

            test('has a long edge from 2048 to 4096 px', () => {
                const longEdgePx = getLongEdge(paletteCardTool.getOutputSize(artwork));

                expect(longEdgePx).toBeGreaterThanOrEqual(2048);
                expect(longEdgePx).toBeLessThanOrEqual(4096);
            });

            test("contains the photo's frame", () => {
                const size = paletteCardTool.getOutputSize(artwork);
                const { rect } = paletteCardTool.getPhotoFrame(artwork);

                expect(rect.x + rect.width).toBeLessThan(size.width);
                expect(rect.y + rect.height).toBeLessThan(size.height);
            });
        });
    });

    test('a blank title is replaced by the most vivid and the most common colour', () => {
        expect(getCardContent(createPalettePhoto(), { title: ' ' }).title).toBe('Poppy & Navy');
    });
});

describe('Colour Relationship', () => {
    test.each([
        ['no photo', []],
        ['a landscape photo', [createScenePhoto()]],
        ['a portrait photo', [createScenePhoto({ width: 48, height: 72 })]],
    ])("prints red's complementary, analogous and triadic colours with %s", (_, photos) => {
        const pixels = renderCard(colorRelationshipTool, { photos, params: { pickedHex: '#FF0000' } });

        expect(listMissingSwatches(pixels, ['#FF0000', '#00FFFF', '#FF0080', '#FF8000', '#00FF00', '#0000FF'])).toEqual([]);
    });

    test("starts from the photo's most vivid colour", () => {
        const pixels = renderCard(colorRelationshipTool, { photos: [createPalettePhoto()] });

        expect(listMissingSwatches(pixels, ['#E22B22'])).toEqual([]);
    });
});

describe('Solar-Term Colours', () => {
    test("a card prints its term's five colours", () => {
        const expectedHexes = SOLAR_TERMS[16].colors.map(color => color.hex);

        const pixels = renderCard(solarTermColorsTool, { params: { termIndex: 16 } });

        expect(listMissingSwatches(pixels, expectedHexes)).toEqual([]);
    });

    test('no two terms have similar scenes', () => {
        const scenes = SOLAR_TERMS.map((_, termIndex) =>
            drawPixels({ width: 40, height: 40 }, canvas => {
                canvas.scale(40 / SCENE_SIZE, 40 / SCENE_SIZE);
                drawTermScene(canvas, termIndex);
            }),
        );

        const differences = scenes.flatMap((scene, index) =>
            scenes.slice(index + 1).map(other => getMeanDifference(scene, other)),
        );

        expect(Math.min(...differences)).toBeGreaterThan(5);
    });

    test('a photo replaces the scene', () => {
        const pixels = renderCard(solarTermColorsTool, { photos: [createPalettePhoto()] });

        expect(listMissingSwatches(pixels, ['#00FFFF'])).toEqual([]);
    });

    test.each([
        [0, '4 – 18 February 2024 in China · Sun at 315°'],
        [1, '19 February – 4 March 2024 in China · Sun at 330°'],
        [21, '21 December 2024 – 4 January 2025 in China · Sun at 270°'],
    ])('term %i of 2024 is dated %s', (termIndex, expectedText) => {
        expect(getTermCaption({ termIndex, referenceDate: '2024-06-01' })).toBe(expectedText);
    });

    test('a stored card keeps its caption', () => {
        const params = { ...solarTermColorsTool.legacyParams, termIndex: 22, referenceDate: '2026-12-30' };

        expect(getTermCaption(params)).toBe('5 – 19 January 2026 · Sun at 285°');
    });
});
