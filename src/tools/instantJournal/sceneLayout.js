import { msg } from '@lingui/core/macro';

import { limitSize, offsetRect } from '~/graphics/geometry';
import { MAX_PHOTO_EDGE_PX } from '~/graphics/outputFormats';
import { getRotatedSize } from '~/graphics/photoTransform';
import { getOption } from '~/tools/shared/getOption';

export const MAX_TILT_DEGREES = 10;

export const SCENE_SHAPES = [
    { id: 'fitted', title: msg`Fitted`, aspectRatio: null },
    { id: 'square', title: '1:1', aspectRatio: 1 },
    { id: 'portrait', title: '4:5', aspectRatio: 4 / 5 },
    { id: 'story', title: '9:16', aspectRatio: 9 / 16 },
];

// A steeper tilt than the style's own enlarges the scene, so that the print keeps its margins.
function getTiltedSize({ outputSize, cardRect, tiltDegrees: styleTiltDegrees }, tiltDegrees) {
    const [styleBounds, bounds] = [styleTiltDegrees, tiltDegrees].map(straightenDegrees =>
        getRotatedSize(cardRect, { quarterTurns: 0, straightenDegrees }),
    );
    return {
        width: outputSize.width + Math.max(0, bounds.width - styleBounds.width),
        height: outputSize.height + Math.max(0, bounds.height - styleBounds.height),
    };
}

function padSize({ width, height }, aspectRatio) {
    return aspectRatio
        ? { width: Math.max(width, height * aspectRatio), height: Math.max(height, width / aspectRatio) }
        : { width, height };
}

/** Applies the user's tilt and shape to a style's layout. Its rectangles lie in `sceneSize`, which `scale` fits to the output. */
export function arrangeScene(styleLayout, params) {
    const tiltDegrees = params.tiltDegrees ?? styleLayout.tiltDegrees;
    const paddedSize = padSize(getTiltedSize(styleLayout, tiltDegrees), getOption(SCENE_SHAPES, params.shapeId).aspectRatio);
    const outputSize = limitSize(paddedSize, MAX_PHOTO_EDGE_PX);
    const scale = outputSize.width / paddedSize.width;
    const sceneSize = { width: paddedSize.width, height: outputSize.height / scale };
    const centerRect = rect =>
        offsetRect(
            rect,
            (sceneSize.width - styleLayout.outputSize.width) / 2,
            (sceneSize.height - styleLayout.outputSize.height) / 2,
        );
    return {
        outputSize,
        sceneSize,
        scale,
        tiltDegrees,
        cardRect: centerRect(styleLayout.cardRect),
        photoRect: centerRect(styleLayout.photoRect),
        captionRect: centerRect(styleLayout.captionRect),
    };
}
