import { MipmapMode } from '@shopify/react-native-skia';

import { createRect, ORIGIN } from './geometry';
import { getCachedImage, renderPass } from './passes';
import { createPhotoShader, drawBlurredShader } from './photoPlacement';
import { createImageShader } from './shaders';

// A blur has no fine detail, so a small pass looks the same as one at full size.
const BLUR_PASS_EDGE_PX = 640;

/** Renders `photo` at a low resolution, cropped in `frame` and blurred by `blurSigma` output pixels. */
export function renderBlurredPhoto(photo, frame, blurSigma) {
    const passFrame = { ...frame, ...ORIGIN };
    const drawBlurredPhoto = canvas => drawBlurredShader(canvas, createPhotoShader(photo, passFrame), passFrame, blurSigma);
    return renderPass(frame, drawBlurredPhoto, { maxEdgePx: BLUR_PASS_EDGE_PX });
}

/** Creates a shader that stretches the image of renderBlurredPhoto over `frame`, which lies at the origin. */
export function createBlurredPhotoShader(photo, frame, blurSigma) {
    const image = getCachedImage(['blurredPhoto', photo, frame, blurSigma], () =>
        renderBlurredPhoto(photo, frame, blurSigma),
    );
    return createImageShader(image, createRect(frame), MipmapMode.None);
}
