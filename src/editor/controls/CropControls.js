import { useRef } from 'react';

import { adjustCrop, getCropPosition, MAX_CROP_ZOOM, moveCrop, setCropPosition } from '~/editor/canvas/cropGeometry';
import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { selectSelectedPhotoIndex, selectStripPhotoCount } from '~/editor/session/photoSelectors';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { getPosterProgress } from '~/graphics/artwork';
import { DEFAULT_CROP } from '~/graphics/photoTransform';

import ControlHint from './ControlHint';
import SliderControl from './SliderControl';
import StepperControl from './StepperControl';
import { formatPercent } from './valueFormats';

const SLIDER_STEP = 0.01;

// Both functions take a callback of `(photo, frame)`, for the photo that is being cropped.
function useCrop() {
    const { session, selectPhotoFrame } = useEditor();

    function readCrop(state, getValue) {
        const frame = selectPhotoFrame(state);
        return frame && getValue(state.photos[frame.photoIndex], frame);
    }

    function updateCrop(getCrop) {
        const state = session.getState();
        const { photoIndex } = selectPhotoFrame(state);
        const crop = readCrop(state, getCrop);
        session.updateDocument({
            photos: state.photos.map((photo, index) => (index === photoIndex ? { ...photo, crop } : photo)),
        });
    }

    return { readCrop, updateCrop };
}

function useCropGestures() {
    const { updateCrop } = useCrop();
    const lastPointRef = useRef(null);

    useCanvasGestures({
        onDragStart(point) {
            lastPointRef.current = point;
        },
        onDrag(point) {
            const lastPoint = lastPointRef.current;
            lastPointRef.current = point;
            updateCrop((photo, frame) => {
                const { width, height } = frame.outputSize;
                return moveCrop(photo, frame, { x: (point.x - lastPoint.x) * width, y: (point.y - lastPoint.y) * height });
            });
        },
        onPinch(scaleChange) {
            updateCrop((photo, frame) => adjustCrop(photo, frame, { zoom: adjustCrop(photo, frame).zoom * scaleChange }));
        },
    });
}

function PositionSlider({ label, axisName }) {
    const { readCrop, updateCrop } = useCrop();
    const selectPosition = state => readCrop(state, (photo, frame) => getCropPosition(photo, frame, axisName));
    const isMovable = useEditorState(state => selectPosition(state) !== null);

    return (
        <SliderControl
            label={label}
            min={0}
            max={1}
            step={SLIDER_STEP}
            formatValue={formatPercent}
            isDisabled={!isMovable}
            selectValue={state => selectPosition(state) ?? DEFAULT_CROP[axisName]}
            onChange={position => updateCrop((photo, frame) => setCropPosition(photo, frame, axisName, position))}
        />
    );
}

// Some tools crop the selected photo. Others, such as a calendar, choose the photo by the page.
function CroppedPhotoStepper() {
    const { session, selectPhotoFrame } = useEditor();
    const photoCount = useEditorState(selectStripPhotoCount);
    const isSelectionCropped = useEditorState(
        state =>
            selectStripPhotoCount(state) > 1 &&
            selectPhotoFrame(state, 0)?.photoIndex !== selectPhotoFrame(state, 1)?.photoIndex,
    );

    if (!isSelectionCropped) {
        return null;
    }
    return (
        <StepperControl
            label="Photo"
            min={0}
            max={photoCount - 1}
            formatValue={photoIndex => `Photo ${photoIndex + 1} of ${photoCount}`}
            selectValue={selectSelectedPhotoIndex}
            onChange={selectedPhotoIndex => session.updateView({ selectedPhotoIndex })}
        />
    );
}

function FrameCropControls() {
    const { tool, selectPhotoFrame } = useEditor();
    const { readCrop, updateCrop } = useCrop();
    const animationProgress = useEditorState(state => selectPhotoFrame(state)?.animationProgress);

    useCropGestures();
    useViewOverride('isCropping', true);
    useViewOverride('animationProgress', animationProgress ?? getPosterProgress({ tool }));

    return (
        <>
            <CroppedPhotoStepper />
            <SliderControl
                label="Zoom"
                min={1}
                max={MAX_CROP_ZOOM}
                step={SLIDER_STEP}
                formatValue={formatPercent}
                selectValue={state => readCrop(state, (photo, frame) => adjustCrop(photo, frame).zoom)}
                onChange={zoom => updateCrop((photo, frame) => adjustCrop(photo, frame, { zoom }))}
            />
            <PositionSlider label="Horizontal" axisName="centerX" />
            <PositionSlider label="Vertical" axisName="centerY" />
            <ControlHint text="You can also drag and pinch the photo." />
        </>
    );
}

/** Moves and zooms a photo inside the frame that the tool's `getPhotoFrame` names, by gesture or by slider. */
export default function CropControls() {
    const { selectPhotoFrame } = useEditor();
    const hasFrame = useEditorState(state => selectPhotoFrame(state) !== null);

    return hasFrame ? <FrameCropControls /> : <ControlHint text="There is no photo to crop here." />;
}
