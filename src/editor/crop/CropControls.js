import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';
import ControlButton from '~/editor/controls/ControlButton';
import ControlHint from '~/editor/controls/ControlHint';
import NudgeButtons from '~/editor/controls/NudgeButtons';
import StepperControl from '~/editor/controls/StepperControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { selectSelectedPhotoIndex, selectStripPhotoCount } from '~/editor/session/photoSelectors';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { SPACING } from '~/global/theme';
import { getPosterProgress } from '~/graphics/artwork';
import { getShortEdge } from '~/graphics/geometry';

import AspectRatioControl from './AspectRatioControl';
import { flipCrop, moveCrop, reframeCrop, rotateCrop, zoomCrop } from './cropGeometry';
import StraightenDial from './StraightenDial';
import { useCrop } from './useCrop';

function describePhotoPosition(photoNumber, photoCount) {
    return msg`Photo ${photoNumber} of ${photoCount}`;
}

// Some tools crop the selected photo. Others, such as a calendar, choose the photo by the page.
function FrameHeading() {
    const { t } = useLingui();
    const { session, selectPhotoFrame } = useEditor();
    const photoCount = useEditorState(selectStripPhotoCount);
    const isSelectionCropped = useEditorState(
        state =>
            selectStripPhotoCount(state) > 1 &&
            selectPhotoFrame(state, 0)?.photoIndex !== selectPhotoFrame(state, 1)?.photoIndex,
    );

    if (!isSelectionCropped) {
        return (
            <View style={styles.hint}>
                <ControlHint text={t`Drag and pinch the photo to frame it.`} />
            </View>
        );
    }
    return (
        <StepperControl
            label={t`Photo`}
            min={0}
            max={photoCount - 1}
            formatValue={photoIndex => t(describePhotoPosition(photoIndex + 1, photoCount))}
            selectValue={selectSelectedPhotoIndex}
            onChange={selectedPhotoIndex => session.updateView({ selectedPhotoIndex })}
        />
    );
}

// The box is drawn on another picture than the artwork, so neither inherits the other's zoom.
function useSeparateCanvasZoom() {
    const { session } = useEditor();

    useLayoutEffect(() => {
        const { zoom } = session.getState().view;
        session.updateView({ zoom: INITIAL_ZOOM });
        return () => session.updateView({ zoom });
    }, [session]);
}

function CropNudgeButtons() {
    const { hasBox, updateCrop } = useCrop();

    function nudgeCrop(photo, frame, { x, y }) {
        // A box moves one way when the photo under it moves the other.
        const length = (hasBox ? -1 : 1) * getShortEdge(frame.rect);
        return moveCrop(photo, frame, { x: x * length, y: y * length });
    }

    return (
        <NudgeButtons onMove={offset => updateCrop(nudgeCrop, offset)} onScale={factor => updateCrop(zoomCrop, factor)} />
    );
}

function FitButton() {
    const { t } = useLingui();
    const { selectPhoto, updateCrop } = useCrop();
    const isWhole = useEditorState(state => selectPhoto(state)?.crop?.fit === 'whole');

    return (
        <ControlButton
            icon={isWhole ? 'arrow-expand-all' : 'fit-to-screen-outline'}
            label={isWhole ? t`Fill frame` : t`Fit whole`}
            onPress={() => updateCrop(reframeCrop, { fit: isWhole ? 'fill' : 'whole' })}
        />
    );
}

function PhotoCropControls() {
    const { t } = useLingui();
    const { tool } = useEditor();
    const { hasBox, selectFrame, selectPhoto, updateCrop } = useCrop();
    const animationProgress = useEditorState(state => selectFrame(state)?.animationProgress);
    const isCropped = useEditorState(state => Boolean(selectPhoto(state)?.crop));
    const [isNudging, setIsNudging] = useState(false);

    useSeparateCanvasZoom();
    useViewOverride('isCropping', true);
    useViewOverride('animationProgress', animationProgress ?? getPosterProgress({ tool }));

    return (
        <>
            {hasBox ? <AspectRatioControl /> : <FrameHeading />}
            {isNudging ? <CropNudgeButtons /> : <StraightenDial />}
            <View style={styles.actions}>
                <ControlButton icon="rotate-right-variant" label={t`Rotate`} onPress={() => updateCrop(rotateCrop)} />
                <ControlButton icon="flip-horizontal" label={t`Flip`} onPress={() => updateCrop(flipCrop)} />
                {!hasBox && <FitButton />}
                <ControlButton
                    icon="arrow-all"
                    label={t`Nudge`}
                    isExpanded={isNudging}
                    onPress={() => setIsNudging(!isNudging)}
                />
                <ControlButton
                    icon="backup-restore"
                    label={t`Reset crop`}
                    isDisabled={!isCropped}
                    onPress={() => updateCrop(() => null)}
                />
            </View>
        </>
    );
}

/** Crops, turns, straightens and flips a photo: in the frame of the tool's `getPhotoFrame`, or else with a box. */
export default function CropControls() {
    const { t } = useLingui();
    const { selectFrame } = useCrop();
    const hasFrame = useEditorState(state => selectFrame(state) !== null);

    return hasFrame ? <PhotoCropControls /> : <ControlHint text={t`There is no photo to crop here.`} />;
}

const styles = StyleSheet.create({
    hint: { marginBottom: SPACING.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', marginTop: SPACING.xs },
});
