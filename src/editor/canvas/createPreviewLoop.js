import { shallowEqual } from 'react-redux';

import { UNCROPPED_PHOTO_TOOL } from '~/editor/crop/cropBox';
import { selectSelectedPhotoIndex } from '~/editor/session/photoSelectors';
import { logError } from '~/global/logger';
import { getFrameDelaysMs } from '~/graphics/artwork';
import { createRect } from '~/graphics/geometry';
import { getSourceSize } from '~/graphics/outputFormats';
import { drawPhoto } from '~/graphics/photoPlacement';

// Constant, so that the keyboard or a taller panel does not invalidate the cached passes.
export const PREVIEW_EDGE_PX = 1280;

const CROPPED_PHOTO_TOOL = {
    outputFormats: ['png'],
    getOutputSize: getSourceSize,
    drawArtwork: (canvas, { photos, outputSize }) => drawPhoto(canvas, photos[0], createRect(outputSize)),
};

// Returns the tool that draws the plain photo in place of the artwork, or null. A comparison lines up with a box's crop.
function getPhotoTool(tool, { isComparing, isCropping }) {
    if (tool.getPhotoFrame) {
        return isComparing ? UNCROPPED_PHOTO_TOOL : null;
    }
    if (isComparing) {
        return CROPPED_PHOTO_TOOL;
    }
    return isCropping ? UNCROPPED_PHOTO_TOOL : null;
}

/** Returns whether the preview has an animation to play, which is so unless the view holds it at one frame. */
export function selectIsAnimated(editor, state) {
    return editor.selectArtwork(state).outputFormat === 'gif' && typeof state.view.animationProgress !== 'number';
}

// The preview shows the exported frames with their exported timing, and skips frames when drawing is slower than that.
function getPlaybackProgress(delaysMs, elapsedMs) {
    let remainingMs = elapsedMs % delaysMs.reduce((sum, delayMs) => sum + delayMs);
    const frameIndex = delaysMs.findIndex(delayMs => (remainingMs -= delayMs) < 0);
    return frameIndex / delaysMs.length;
}

async function recordFrame(editor, { photoTool, photo, previewParams, animationProgress }) {
    const { artwork, pageIndex } = photoTool
        ? { artwork: { tool: photoTool, photos: [photo], params: {} } }
        : await editor.resolveArtwork(previewParams);
    return editor.renderer.recordPreview(artwork, { maxEdgePx: PREVIEW_EDGE_PX, pageIndex, animationProgress });
}

/** Records the preview at most once per display frame, and only when something that it shows has changed. */
export function createPreviewLoop(editor) {
    const startTimeMs = Date.now();
    let recordedInputs = null;
    let isScheduled = false;
    let frameRequestId;
    let listener = null;

    function selectIsPlaying(state) {
        return state.view.isPlaying && !state.view.isCovered && selectIsAnimated(editor, state);
    }

    function selectInputs(state) {
        const { photos, params, outputFormat, view } = state;
        const photoTool = getPhotoTool(editor.tool, view);
        const photo = photos[selectSelectedPhotoIndex(state)];
        if (photoTool && photo) {
            return { photoTool, photo };
        }
        const animationProgress = selectIsPlaying(state)
            ? getPlaybackProgress(getFrameDelaysMs(editor.selectArtwork(state)), Date.now() - startTimeMs)
            : (view.animationProgress ?? view.pausedProgress);
        const { pageIndex, previewParams } = view;
        return { photos, params, pageIndex, outputFormat, previewParams, animationProgress };
    }

    async function publishFrame(inputs) {
        try {
            const frame = await recordFrame(editor, inputs);
            if (listener) {
                listener(frame);
            } else {
                frame.picture.dispose();
            }
        } catch (error) {
            logError('recordPreview', error);
            listener?.({ error });
        }
    }

    async function runFrame() {
        const inputs = selectInputs(editor.session.getState());
        if (!shallowEqual(inputs, recordedInputs)) {
            recordedInputs = inputs;
            await publishFrame(inputs);
        }
        isScheduled = false;
        if (listener) {
            scheduleFrame();
        }
    }

    function scheduleFrame() {
        const state = editor.session.getState();
        if (!isScheduled && (selectIsPlaying(state) || !shallowEqual(selectInputs(state), recordedInputs))) {
            isScheduled = true;
            frameRequestId = requestAnimationFrame(runFrame);
        }
    }

    /** Gives `onFrame` each `{ picture, outputSize }` to dispose, or `{ error }`. Returns a function that stops the loop. */
    function startRendering(onFrame) {
        const unsubscribe = editor.session.subscribe(scheduleFrame);
        listener = onFrame;
        scheduleFrame();

        return () => {
            unsubscribe();
            cancelAnimationFrame(frameRequestId);
            listener = null;
        };
    }

    return { startRendering };
}
