import { createRect, insetRect } from './geometry';
import { createBlurFilter } from './paint';
import { renderPass } from './passes';
import { createPhotoShader } from './photoPlacement';
import { createImageShader, drawShader } from './shaders';

// A blur has no fine detail, so a small pass looks the same as one at full size.
const BLUR_PASS_EDGE_PX = 640;
const BLUR_RADIUS_IN_SIGMAS = 3;

/** Renders `photo` at a low resolution, cropped to cover `size` and blurred by `blurSigma` output pixels. */
export function renderBlurredPhoto(photo, size, blurSigma) {
    const rect = createRect(size);
    // The overscan keeps transparent pixels from outside the photo out of the blur.
    const overscanRect = insetRect(rect, -BLUR_RADIUS_IN_SIGMAS * blurSigma);
    const drawBlurredPhoto = canvas =>
        drawShader(canvas, createPhotoShader(photo, rect, photo.crop), overscanRect, {
            imageFilter: createBlurFilter(blurSigma),
        });
    return renderPass(size, drawBlurredPhoto, { maxEdgePx: BLUR_PASS_EDGE_PX });
}

/** Creates a shader that stretches the image of renderBlurredPhoto over `size`. */
export function createBlurredPhotoShader(photo, size, blurSigma) {
    return createImageShader(renderBlurredPhoto(photo, size, blurSigma), createRect(size));
}
