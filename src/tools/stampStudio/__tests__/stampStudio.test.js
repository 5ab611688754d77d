import { insetRect } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { runInResourceScope } from '~/graphics/resourceScope';
import { drawShader } from '~/graphics/shaders';

import { stampStudioTool } from '..';
import {
    cropPixels,
    findPixelBounds,
    getMeanColor,
    getMeanLuma,
    listLumas,
    listPixels,
} from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestArtwork, drawPixels, renderPixels } from '../../../../test/pixels/renderPixels';
import { createEngravingShader } from '../engraving';
import { createStampOutline, PERFORATION_SIZE_RANGE, STAMP_SHAPES } from '../stampShapes';

const MIDDLE_RECT = { x: 40, y: 55, width: 50, height: 50 };

function renderStamp(params, photoColor = '#B0B0B0') {
    return renderPixels(stampStudioTool, { photos: [createSolidPhoto({ color: photoColor })], params, maxEdgePx: 160 });
}

function listAlphas(pixels) {
    return listPixels(pixels).map(color => color[3]);
}

function countRuns(flags) {
    return flags.filter((isSet, index) => isSet && !flags[index - 1]).length;
}

function countTopHoles(pixels) {
    return countRuns(
        listAlphas(cropPixels(pixels, { x: 0, y: 0, width: pixels.width, height: 1 })).map(alpha => alpha === 0),
    );
}

function renderEngraving(photoColor) {
    const rect = { x: 0, y: 0, width: 110, height: 110 };
    return drawPixels(rect, canvas => {
        canvas.drawRect(rect, createPaint({ color: 'white' }));
        drawShader(canvas, createEngravingShader(createSolidPhoto({ color: photoColor }), rect, 'black'), rect);
    });
}

describe('perforation', () => {
    test.each(stampStudioTool.styles)('the holes of the $id style are fully transparent', ({ id }) => {
        expect(countTopHoles(renderStamp({ styleId: id }))).toBe(17);
    });

    test('the hole count decreases as the hole size increases', () => {
        expect(countTopHoles(renderStamp({ perforationSize: 10 }))).toBe(10);
    });

    test('a postmark over the edge leaves the holes transparent', () => {
        expect(countTopHoles(renderStamp({ postmarkX: 0.6, postmarkY: 0 }))).toBe(17);
    });

    test.each(STAMP_SHAPES)('the $title shape has a perforated outline at every size', shape => {
        const holeX = shape.isRound ? shape.width / 2 : 5;

        for (let size = PERFORATION_SIZE_RANGE.min; size <= PERFORATION_SIZE_RANGE.max; size++) {
            runInResourceScope(() => {
                const outline = createStampOutline(shape, size);
                expect(outline.contains(shape.width / 2, shape.height / 2)).toBe(true);
                expect(outline.contains(holeX, 5)).toBe(false);
            });
        }
    });
});

describe('postmark', () => {
    test('it follows its position', () => {
        const findInkTop = postmarkY =>
            findPixelBounds(renderStamp({ postmarkY }), ([red, , , alpha]) => red < 100 && alpha === 255).y;

        expect(findInkTop(0.5) - findInkTop(0.25)).toBeCloseTo(40, -1);
    });

    test.each(['#080808', '#F0F0F0'])('it contrasts with a photo of %s by default', photoColor => {
        const lumas = listLumas(cropPixels(renderStamp({ postmarkX: 0.5, postmarkY: 0.5 }, photoColor), MIDDLE_RECT));

        expect(Math.max(...lumas) - Math.min(...lumas)).toBeGreaterThan(150);
    });

    test.each([
        ['white', true],
        ['black', false],
    ])('its date has contrast where the photo is as %s as its ink', (photoColor, isPostmarkWhite) => {
        const pixels = renderStamp({ postmarkX: 0.5, postmarkY: 0.5, isPostmarkWhite }, photoColor);

        const lumas = listLumas(cropPixels(pixels, insetRect(MIDDLE_RECT, 13)));

        expect(Math.max(...lumas) - Math.min(...lumas)).toBeGreaterThan(100);
    });
});

describe('engraving', () => {
    test('a flat grey becomes separate lines of full ink', () => {
        const lumas = listLumas(cropPixels(renderEngraving('#606060'), { x: 50, y: 0, width: 1, height: 110 }));

        expect(countRuns(lumas.map(luma => luma < 128))).toBeGreaterThanOrEqual(9);
    });

    test('a darker photo gets more ink', () => {
        expect(getMeanLuma(renderEngraving('#202020'))).toBeLessThan(getMeanLuma(renderEngraving('#E0E0E0')) - 100);
    });

    test('the photo is printed in the chosen ink only', () => {
        const pixels = renderStamp({ styleId: 'engraved', inkId: 'carmine', hasPostmark: false }, '#006020');
        const [red, green] = getMeanColor(cropPixels(pixels, MIDDLE_RECT));

        expect(red).toBeGreaterThan(green + 30);
    });
});

test('createRecords converts the params to a stamp record', async () => {
    const { params } = createTestArtwork(stampStudioTool, {
        params: { inscription: ' Tulips ', denomination: '85p ', postmarkDate: '2027-03-01' },
    });

    const writes = await stampStudioTool.createRecords({
        creation: { id: 'creation-1', createdAt: '2027-03-02T10:00:00.000Z' },
        params,
    });

    expect(writes).toMatchObject([
        {
            recordType: { kind: 'stamp' },
            record: { creationId: 'creation-1', displayName: 'Tulips', denomination: '85p', postmarkDate: '2027-03-01' },
        },
    ]);
});
