import { useRef } from 'react';

import { convertToCanvasRect } from '~/editor/canvas/canvasGeometry';
import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { MIN_TARGET_SIZE } from '~/global/theme';
import { convertToFractionRect } from '~/graphics/geometry';

import { findHandle, resizeCrop } from './cropBox';
import { moveCrop, zoomCrop } from './cropGeometry';
import CropGrid from './CropGrid';
import CropHandles from './CropHandles';
import { useCrop } from './useCrop';

// Returns the function from a drag's offset, in output pixels, to the crop.
function startBoxDrag(photo, frame, point, artworkRect) {
    const { width, height } = frame.outputSize;
    const tolerancePx = (MIN_TARGET_SIZE / 2) * (width / artworkRect.width);
    const handle = findHandle(frame.rect, { x: point.x * width, y: point.y * height }, tolerancePx);
    return offset => (handle ? resizeCrop(photo, handle, offset) : moveCrop(photo, frame, { x: -offset.x, y: -offset.y }));
}

function useCropGestures(frame, artworkRect) {
    const { session } = useEditor();
    const { hasBox, selectPhoto, updateCrop } = useCrop();
    const getDraggedCropRef = useRef(null);

    useCanvasGestures({
        onDragStart(point) {
            const photo = selectPhoto(session.getState());
            getDraggedCropRef.current = hasBox
                ? startBoxDrag(photo, frame, point, artworkRect)
                : offset => moveCrop(photo, frame, offset);
        },
        onDrag(point, startPoint) {
            const { width, height } = frame.outputSize;
            const offset = { x: (point.x - startPoint.x) * width, y: (point.y - startPoint.y) * height };
            updateCrop(() => getDraggedCropRef.current(offset));
        },
        // With a box, a pinch magnifies the canvas, so that an edge can be placed exactly.
        onPinch: hasBox ? undefined : scaleChange => updateCrop(zoomCrop, scaleChange),
    });
}

function FrameOverlay({ frame, artworkRect }) {
    const { hasBox } = useCrop();
    const rect = convertToCanvasRect(artworkRect, convertToFractionRect(frame.rect, frame.outputSize));

    useCropGestures(frame, artworkRect);

    return hasBox ? (
        <CropHandles rect={rect} artworkRect={artworkRect} />
    ) : (
        <CropGrid rect={rect} rotationDegrees={frame.rotationDegrees} />
    );
}

/** Crops by gesture: the photo moves inside a tool's frame, or a box with handles moves over the whole photo. */
export default function CropOverlay({ artworkRect }) {
    const { selectFrame } = useCrop();
    const frame = useEditorState(selectFrame, (first, second) => JSON.stringify(first) === JSON.stringify(second));

    return frame && <FrameOverlay frame={frame} artworkRect={artworkRect} />;
}
