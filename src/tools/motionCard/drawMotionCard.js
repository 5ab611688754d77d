import { FONT_FAMILIES } from '~/global/fonts';
import { drawClipped } from '~/graphics/canvasState';
import { createRect } from '~/graphics/geometry';
import { drawShadow } from '~/graphics/materials/shadows';
import { createPaint, createVerticalGradient } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { drawShader } from '~/graphics/shaders';
import { balanceTextRect } from '~/graphics/typography/balancedText';
import { drawText } from '~/graphics/typography/text';
import { getLoopFrame } from '~/tools/shared/animation';

import { getCardColors } from './cardColors';
import { getCardLayout } from './cardLayout';
import { listFrames } from './timeline';

const PHOTO_CORNER_RADIUS_PX = 20;
const PHOTO_ELEVATION_PX = 9;
const TITLE_STYLE = {
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 52,
    lineHeight: 1.15,
    align: 'center',
    verticalAlign: 'center',
};
const DOT = { diameter: 12, pitch: 24, activeLength: 32, idleOpacity: 0.45 };

// One dot per photo. The length of the current one passes to the next during a transition.
function drawPager(canvas, { center, dotCount, color }, { photoIndex, nextPhotoIndex, progress }) {
    const weightsByIndex = { [photoIndex]: 1 - progress, [nextPhotoIndex]: progress };
    let x = center.x - ((dotCount - 1) * DOT.pitch + DOT.activeLength + DOT.diameter) / 2;

    for (let dotIndex = 0; dotIndex < dotCount; dotIndex++) {
        const weight = weightsByIndex[dotIndex] ?? 0;
        const rect = {
            x,
            y: center.y - DOT.diameter / 2,
            width: DOT.diameter + weight * DOT.activeLength,
            height: DOT.diameter,
        };
        canvas.drawPath(
            createRectPath(rect, DOT.diameter / 2),
            createPaint({ color, opacity: Math.max(DOT.idleOpacity, weight) }),
        );
        x += DOT.pitch + weight * DOT.activeLength;
    }
}

function drawFramePhotos(canvas, rect, photos, frame) {
    const photo = photos[frame.photoIndex];
    if (frame.progress === 0) {
        drawPhoto(canvas, photo, rect);
    } else {
        frame.transition.drawPhotos(canvas, rect, [photo, photos[frame.nextPhotoIndex]], frame);
    }
}

/** Draws the frame of the card that `animationProgress` selects. */
export function drawMotionCard(canvas, context) {
    const { photos, params, outputSize, animationProgress } = context;
    const { photoRect, titleRect, pagerCenter } = getCardLayout(context);
    const frame = getLoopFrame(listFrames(context), animationProgress);
    const { top, bottom, ink } = getCardColors(photos, frame);
    const gradient = createVerticalGradient(0, outputSize.height, [top, bottom]);
    const title = params.title.trim();
    const photoOutline = createRectPath(photoRect, PHOTO_CORNER_RADIUS_PX);

    drawShader(canvas, gradient, createRect(outputSize));
    drawShadow(canvas, photoOutline, { elevation: PHOTO_ELEVATION_PX });
    drawClipped(canvas, photoOutline, () => drawFramePhotos(canvas, photoRect, photos, frame));
    drawText(canvas, title, balanceTextRect(title, titleRect, TITLE_STYLE), { ...TITLE_STYLE, color: ink });
    drawPager(canvas, { center: pagerCenter, dotCount: photos.length, color: ink }, frame);
}
