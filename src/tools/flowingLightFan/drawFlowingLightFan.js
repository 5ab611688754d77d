import { BlendMode } from '@shopify/react-native-skia';

import { drawClipped, drawRotated } from '~/graphics/canvasState';
import { drawCachedShadow } from '~/graphics/materials/shadows';
import { createOutlinePaint, createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { getPhotoTint } from '~/graphics/photoColors';
import { drawPhoto } from '~/graphics/photoPlacement';

import { drawBackdrop } from './drawBackdrop';
import { drawRib, drawTassel } from './fanFittings';
import { getFanLayout } from './fanLayout';
import { getFanPose } from './fanTimeline';
import { createLightShader } from './flowingLight';

// In card heights.
const CARD = { cornerRadius: 0.055, edgeWidth: 0.0055, elevation: 0.035 };
const GILT_COLOR = '#D8BC7E';
// The folds of a single photo are faint, because they may cross a face.
const EDGE_OPACITIES = { sliced: { gilt: 0.14, shadow: 0.24 }, separate: { gilt: 1, shadow: 0.55 } };

function createCardOutline({ cardRect }) {
    return createRectPath(cardRect, CARD.cornerRadius * cardRect.height);
}

// Drawn for all cards before any photo, so the gilt border shows around the outline of the whole fan.
function drawCardFrame(canvas, layout) {
    const strokeWidth = 2 * CARD.edgeWidth * layout.cardRect.height;
    drawRib(canvas, layout);
    canvas.drawPath(createCardOutline(layout), createOutlinePaint({ color: GILT_COLOR, strokeWidth }));
}

function drawCardPhoto(canvas, photos, { pivot, angles, photoRects, bounds }, cardIndex) {
    if (photos.length === 1) {
        // Undoing the card's open angle makes the slices join into one upright picture when the fan is open.
        drawRotated(canvas, -angles[cardIndex], pivot, () => drawPhoto(canvas, photos[0], bounds));
    } else {
        drawPhoto(canvas, photos[cardIndex], photoRects[cardIndex]);
    }
}

function drawCard(canvas, photos, layout, { cardIndex, openness, lightPosition }) {
    const { pivot, angles, cardRect } = layout;
    const degrees = angles[cardIndex] * openness;
    const outline = createCardOutline(layout);
    const opacities = photos.length === 1 ? EDGE_OPACITIES.sliced : EDGE_OPACITIES.separate;
    const strokeWidth = CARD.edgeWidth * cardRect.height;
    const shader = createLightShader(layout, degrees, lightPosition);

    drawRotated(canvas, degrees, pivot, () => {
        drawCachedShadow(canvas, outline, { elevation: CARD.elevation * cardRect.height, opacity: opacities.shadow });
        drawClipped(canvas, outline, () => drawCardPhoto(canvas, photos, layout, cardIndex));
        canvas.drawPath(outline, createPaint({ shader, blendMode: BlendMode.Screen }));
        canvas.drawPath(outline, createOutlinePaint({ color: GILT_COLOR, opacity: opacities.gilt, strokeWidth }));
        canvas.drawPath(outline, createOutlinePaint({ shader, blendMode: BlendMode.Plus, strokeWidth }));
    });
}

/** Draws one frame of the fan. While the user drags it, the preview's `params.dragPose` replaces the animation's pose. */
export function drawFlowingLightFan(canvas, context) {
    const { photos, params, outputSize, animationProgress } = context;
    const layout = getFanLayout(context);
    const { pivot, angles } = layout;
    const pose = params.dragPose ?? getFanPose(animationProgress);
    const tint = getPhotoTint(photos);
    const outerToInnerIndices = [...angles.keys()].sort(
        (first, second) => Math.abs(angles[second]) - Math.abs(angles[first]),
    );

    drawBackdrop(canvas, outputSize, tint);
    for (const degrees of angles) {
        drawRotated(canvas, degrees * pose.openness, pivot, () => drawCardFrame(canvas, layout));
    }
    for (const cardIndex of outerToInnerIndices) {
        drawCard(canvas, photos, layout, { ...pose, cardIndex });
    }
    drawTassel(canvas, layout, tint);
}
