import { listToolStyles, loadToolSample } from '../../../test/editor/toolSamples';
import { getMeanDifference } from '../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../test/pixels/photoFactories';
import { renderPixels } from '../../../test/pixels/renderPixels';
import { TOOLS } from '../registry';

const RENDER_EDGE_PX = 24;
const PHOTO_SIZES = [
    { width: 1, height: 1 },
    { width: 24, height: 4 },
];
const WIDE_GRAPHEMES = ['W', 'ß', '夏', '👨‍👩‍👧‍👦'];
const ZERO_WIDTH_SPACE = '\u200b';

function createWideText(graphemeCount) {
    return Array.from({ length: graphemeCount }, (_, index) => WIDE_GRAPHEMES[index % WIDE_GRAPHEMES.length]).join('');
}

describe.each(listToolStyles(TOOLS))('$tool.id in style $styleId', ({ tool, styleId }) => {
    // On a photo this small, any mosaic region would cover all of it.
    const params = { ...loadToolSample(tool).params, styleId, regions: [] };

    function renderSolidPhoto(size, color) {
        const photos = Array(Math.max(1, tool.photoCount.min)).fill(createSolidPhoto({ ...size, color }));
        return renderPixels(tool, { photos, params, maxEdgePx: RENDER_EDGE_PX });
    }

    test.each(PHOTO_SIZES)('draws a one-colour photo of $width × $height px', size => {
        expect(getMeanDifference(renderSolidPhoto(size, '#102060'), renderSolidPhoto(size, '#F0D090'))).toBeGreaterThan(1);
    });
});

describe.each(listToolStyles(TOOLS.filter(tool => tool.textFields)))(
    '$tool.id text in style $styleId',
    ({ tool, styleId }) => {
        const sample = loadToolSample(tool);
        let blankPixels;

        function renderText(getText) {
            const texts = Object.entries(tool.textFields).map(([name, { maxLength }]) => [name, getText(maxLength)]);
            const params = { ...sample.params, ...Object.fromEntries(texts), styleId, signatureMode: 'typed' };
            return renderPixels(tool, { photos: sample.photos, params, animationProgress: 0, maxEdgePx: RENDER_EDGE_PX });
        }

        beforeAll(() => {
            blankPixels = renderText(() => '');
        });

        test('draws whitespace as no text', () => {
            expect(renderText(() => ' \n\u3000\t')).toEqual(blankPixels);
        });

        test('draws the maximum length of wide characters', () => {
            expect(renderText(createWideText)).not.toEqual(blankPixels);
        });

        test('accepts text without width', () => {
            expect(() => renderText(() => ZERO_WIDTH_SPACE)).not.toThrow();
        });
    },
);
