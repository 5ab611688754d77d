import { clamp } from 'react-native-reanimated';

import { fitRect, getRectCenter } from '~/graphics/geometry';

// A layout is `{ contentSize, bounds }`. A zoom names the point of the content, in fractions, at the centre of `bounds`.
export const INITIAL_ZOOM = { scale: 1, centerX: 0.5, centerY: 0.5 };

const MAX_SCALE = 8;

function clampCenter(center, contentLength, boundsLength) {
    const margin = Math.min(0.5, boundsLength / contentLength / 2);
    return clamp(center, margin, 1 - margin);
}

/** Returns where the content lies. At scale 1 it fits `bounds`, and it never leaves a gap that it could fill. */
export function getContentRect({ contentSize, bounds }, { scale, centerX, centerY }) {
    const fittedRect = fitRect(contentSize, bounds);
    const boundsCenter = getRectCenter(bounds);
    const width = fittedRect.width * scale;
    const height = fittedRect.height * scale;
    return {
        x: boundsCenter.x - clampCenter(centerX, width, bounds.width) * width,
        y: boundsCenter.y - clampCenter(centerY, height, bounds.height) * height,
        width,
        height,
    };
}

/** Converts a point of the view to fractions of the content. */
export function convertToFractions(contentRect, { x, y }) {
    return { x: (x - contentRect.x) / contentRect.width, y: (y - contentRect.y) / contentRect.height };
}

function centerZoomOn(layout, zoom, point) {
    const { x, y } = convertToFractions(getContentRect(layout, zoom), point);
    return { ...zoom, centerX: x, centerY: y };
}

/** Returns the zoom after the content is moved by `offset` points. */
export function panZoom(layout, zoom, offset) {
    const { x, y } = getRectCenter(layout.bounds);
    return centerZoomOn(layout, zoom, { x: x - offset.x, y: y - offset.y });
}

/** Returns the zoom at `targetScale` that keeps the content under `focalPoint` where it is. */
export function scaleZoom(layout, zoom, targetScale, focalPoint) {
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = zoom.scale / scale;
    const { x, y } = getRectCenter(layout.bounds);
    const nextCenter = { x: focalPoint.x + (x - focalPoint.x) * ratio, y: focalPoint.y + (y - focalPoint.y) * ratio };
    return { ...centerZoomOn(layout, zoom, nextCenter), scale };
}
