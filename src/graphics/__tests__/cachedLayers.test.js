import { getMeanDifference } from '../../../test/pixels/measurePixels';
import { drawPixels } from '../../../test/pixels/renderPixels';
import { drawBlurredPath, getCachedShader } from '../cachedLayers';
import { drawPathLayers } from '../canvasState';
import { offsetRect } from '../geometry';
import { getGraphicsService } from '../graphicsService';
import { createPaperShader } from '../materials/paper';
import { runWithRenderTarget } from '../passes';
import { createRectPath } from '../paths';
import { drawShader } from '../shaders';

const SIZE = { width: 96, height: 96 };
const RECT = { x: 24, y: 20, width: 48, height: 40 };
const LAYERS = [{ blurSigma: 4, offsetY: 6, opacity: 0.5 }];
const PAPER_OPTIONS = { color: '#C29F72', roughness: 4 };

function countPasses(draw) {
    const surfaceSpy = jest.spyOn(getGraphicsService(), 'createSurface');
    drawPixels(SIZE, canvas => {
        surfaceSpy.mockClear();
        draw(canvas);
    });
    return surfaceSpy.mock.calls.length;
}

describe('drawBlurredPath', () => {
    test('matches a blur at full resolution', () => {
        const [pixels, expectedPixels] = [drawBlurredPath, drawPathLayers].map(draw =>
            drawPixels(SIZE, canvas => {
                canvas.clear(Float32Array.of(1, 1, 1, 1));
                draw(canvas, createRectPath(RECT, 8), LAYERS);
            }),
        );

        expect(getMeanDifference(pixels, expectedPixels)).toBeLessThan(2);
    });

    test.each([
        [1, 'a moved path', { rect: offsetRect(RECT, 3.3) }],
        [1, 'a slightly smaller scale', { pixelScale: 0.21 }],
        [2, 'other corners', { cornerRadius: 2 }],
    ])('renders %i passes for two frames with %s', (expectedCount, _, changes) => {
        function drawFrame(canvas, { rect = RECT, cornerRadius = 8, pixelScale = 0.22 }) {
            runWithRenderTarget({ pixelScale }, () => drawBlurredPath(canvas, createRectPath(rect, cornerRadius), LAYERS));
        }

        expect(countPasses(canvas => [{}, changes].forEach(frame => drawFrame(canvas, frame)))).toBe(expectedCount);
    });
});

describe('getCachedShader', () => {
    function drawCachedPaper(canvas) {
        drawShader(canvas, getCachedShader(['paper'], RECT, createPaperShader(PAPER_OPTIONS)), RECT);
    }

    test('has the same pixels on screen as in an export', () => {
        const [pixels, expectedPixels] = [true, false].map(isOnScreen =>
            drawPixels(SIZE, canvas => runWithRenderTarget({ isOnScreen }, () => drawCachedPaper(canvas))),
        );

        expect(getMeanDifference(pixels, expectedPixels)).toBeLessThan(0.1);
    });

    test.each([
        [1, true],
        [0, false],
    ])('renders %i passes for two frames with isOnScreen %s', (expectedCount, isOnScreen) => {
        const drawFrames = canvas => [0, 1].forEach(() => drawCachedPaper(canvas));

        expect(countPasses(canvas => runWithRenderTarget({ isOnScreen }, () => drawFrames(canvas)))).toBe(expectedCount);
    });
});
