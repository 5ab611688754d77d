import { insetRect } from '~/graphics/geometry';

import { ticketRevealTool } from '..';
import { cropPixels, getPixel, listPixels } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { renderPixels } from '../../../../test/pixels/renderPixels';
import { getRevealLayout } from '../revealLayout';
import { SCRATCHED_PROGRESS } from '../revealTimeline';
import { createZigzagStroke, isFoilCleared, trimStrokes } from '../scratches';

const photo = createSolidPhoto({ color: '#00FF00' });
const layout = getRevealLayout(photo);
const FRAME_COUNT = ticketRevealTool.getFrameDelaysMs().length;

function renderFrame(animationProgress, params, hiddenPhoto = photo) {
    return renderPixels(ticketRevealTool, { photos: [hiddenPhoto], params, animationProgress, maxEdgePx: 160 });
}

function isPhotoColor([red, green]) {
    return red < 90 && green > 200;
}

function isUncovered(pixels, { x, y }) {
    return isPhotoColor(getPixel(pixels, x * pixels.width, y * pixels.height));
}

function getUncoveredRatio(pixels) {
    const panelPixelCount = layout.panelRect.width * layout.panelRect.height * (pixels.width / layout.size.width) ** 2;
    return listPixels(pixels).filter(isPhotoColor).length / panelPixelCount;
}

test.each(ticketRevealTool.styles)('the first frame under $id foil does not depend on the hidden picture', ({ id }) => {
    const interiorRect = insetRect({ x: 0, y: 10, width: 160, height: 128 }, 12, 14);
    const [firstFrame, secondFrame] = [photo, createSolidPhoto({ color: 'black' })].map(hiddenPhoto =>
        cropPixels(renderFrame(0, { styleId: id }, hiddenPhoto), interiorRect),
    );

    expect(firstFrame).toEqual(secondFrame);
});

test('the last frame has no foil left', () => {
    expect(getUncoveredRatio(renderFrame((FRAME_COUNT - 1) / FRAME_COUNT))).toBeGreaterThan(0.98);
});

test('a stroke removes the foil only along its path', () => {
    const pixels = renderFrame(SCRATCHED_PROGRESS, {
        strokes: [
            [
                { x: 0.2, y: 0.3 },
                { x: 0.8, y: 0.3 },
            ],
        ],
    });

    expect(isUncovered(pixels, { x: 0.5, y: 0.3 })).toBe(true);
    expect(isUncovered(pixels, { x: 0.5, y: 0.45 })).toBe(false);
});

test('the animation replays taps in their order', () => {
    const taps = [
        { x: 0.8, y: 0.8 },
        { x: 0.2, y: 0.3 },
    ];

    const pixels = renderFrame(SCRATCHED_PROGRESS / 2, { strokes: taps.map(tap => [tap]) });

    expect(taps.map(tap => isUncovered(pixels, tap))).toEqual([true, false]);
});

test('the foil counts as cleared once about 60 % of the picture shows', () => {
    const partialScratches = Array.from({ length: 100 }, (_, index) =>
        trimStrokes([createZigzagStroke(layout)], index / 100),
    );
    const strokes = partialScratches.find(candidate => isFoilCleared(candidate, layout));

    expect(getUncoveredRatio(renderFrame(SCRATCHED_PROGRESS, { strokes }))).toBeCloseTo(0.6, 1);
});

test('repeating one path does not clear the foil', () => {
    const stroke = Array.from({ length: 100 }, (_, index) => ({ x: index % 2, y: 0.5 }));

    expect(isFoilCleared([stroke], layout)).toBe(false);
});

test.each([0.2, 0.49, 0.75, 1, 1.5, 2.4, 8])('the automatic scratch clears a picture of aspect ratio %d', aspectRatio => {
    const pictureLayout = getRevealLayout({ width: 1000 * aspectRatio, height: 1000 });

    expect(isFoilCleared([createZigzagStroke(pictureLayout)], pictureLayout)).toBe(true);
});
