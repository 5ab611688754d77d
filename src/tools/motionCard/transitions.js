import { createBlurFilter, createPaint } from '~/graphics/paint';
import { drawPhoto } from '~/graphics/photoPlacement';
import { easeInOut } from '~/tools/shared/animation';

// The sigma of the motion blur, as a share of the distance that a slide covers in one frame.
const MOTION_BLUR_RATIO = 0.1;

// Motion blur lets a slide of a few frames read as one movement.
function drawSlide(canvas, rect, photos, { direction, progress, progressStep }) {
    const frameDistance = rect.width * (easeInOut(progress + progressStep / 2) - easeInOut(progress - progressStep / 2));
    const imageFilter = createBlurFilter(MOTION_BLUR_RATIO * frameDistance, 0);

    canvas.saveLayer(createPaint({ imageFilter }));
    photos.forEach((photo, index) => {
        const x = rect.x + Math.round(direction * rect.width * (index - easeInOut(progress)));
        drawPhoto(canvas, photo, { ...rect, x });
    });
    canvas.restore();
}

function drawDissolve(canvas, rect, [photo, nextPhoto], { progress }) {
    drawPhoto(canvas, photo, rect);
    drawPhoto(canvas, nextPhoto, rect, { opacity: progress });
}

export const SLIDE = { frameDelayMs: 40, isCutInFlipBook: true, drawPhotos: drawSlide };
export const DISSOLVE = { frameDelayMs: 70, isCutInFlipBook: false, drawPhotos: drawDissolve };
