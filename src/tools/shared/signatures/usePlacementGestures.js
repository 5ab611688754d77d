import { useRef } from 'react';
import { clamp } from 'react-native-reanimated';

import { useEditor } from '~/editor/session/editorContext';
import { offsetRect } from '~/graphics/geometry';
import { getSourceSize } from '~/graphics/outputFormats';

import { getMarkPosition, getMarkRect } from './placement';
import { SIZE_RANGE } from './signatureOptions';

/** Returns `nudgeMark` and the handlers for useCanvasGestures, for the mark whose size `getMarkSize` returns. */
export function usePlacementGestures(getMarkSize) {
    const { session } = useEditor();
    const startRectRef = useRef(null);

    function getPhotoSize() {
        return getSourceSize(session.getState());
    }

    function getCurrentRect() {
        const { params } = session.getState();
        return getMarkRect(getPhotoSize(), getMarkSize(getPhotoSize(), params), params);
    }

    function moveMark(rect, offset) {
        const photoSize = getPhotoSize();
        const movedRect = offsetRect(rect, offset.x * photoSize.width, offset.y * photoSize.height);
        session.updateParams(getMarkPosition(photoSize, movedRect));
    }

    return {
        nudgeMark: offset => moveMark(getCurrentRect(), offset),
        onDragStart() {
            startRectRef.current = getCurrentRect();
        },
        onDrag(point, startPoint) {
            moveMark(startRectRef.current, { x: point.x - startPoint.x, y: point.y - startPoint.y });
        },
        onTap(point) {
            const { width, height } = getCurrentRect();
            moveMark({ x: -width / 2, y: -height / 2, width, height }, point);
        },
        onPinch(scaleChange) {
            const { size } = session.getState().params;
            session.updateParams({ size: clamp(size * scaleChange, SIZE_RANGE.min, SIZE_RANGE.max) });
        },
    };
}
