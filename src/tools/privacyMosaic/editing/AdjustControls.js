import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ControlButton from '~/editor/controls/ControlButton';
import ControlHint from '~/editor/controls/ControlHint';
import IconButtonGroup from '~/editor/controls/IconButtonGroup';
import NudgeButtons from '~/editor/controls/NudgeButtons';
import StepperControl from '~/editor/controls/StepperControl';
import { usePanelSizes } from '~/editor/controls/usePanelSizes';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { ORIGIN } from '~/graphics/geometry';
import { getCrop, getCroppedAspectRatio } from '~/graphics/photoTransform';

import { getPointBounds, moveRegion, resizeRegion } from '../regions';
import { convertToPhotoPoint } from './photoCoordinates';
import { createRegionActions, selectSelectedIndex, selectSelectedRegion } from './regionActions';

// A cover needs finer steps than a crop does.
const NUDGE_SCALE = 0.25;
const RESIZE_FACTOR = 1.1;
const RESIZE_BUTTONS = [
    { icon: 'arrow-collapse-horizontal', label: msg`Make narrower`, value: { x: 1 / RESIZE_FACTOR, y: 1 } },
    { icon: 'arrow-expand-horizontal', label: msg`Make wider`, value: { x: RESIZE_FACTOR, y: 1 } },
    { icon: 'arrow-collapse-vertical', label: msg`Make shorter`, value: { x: 1, y: 1 / RESIZE_FACTOR } },
    { icon: 'arrow-expand-vertical', label: msg`Make taller`, value: { x: 1, y: RESIZE_FACTOR } },
];

function getPhotoOffset(photo, { x, y }) {
    const start = convertToPhotoPoint(photo, ORIGIN);
    const end = convertToPhotoPoint(photo, { x: NUDGE_SCALE * x, y: NUDGE_SCALE * y * getCroppedAspectRatio(photo) });
    return { x: end.x - start.x, y: end.y - start.y };
}

// The factors apply along the axes of the screen, which a quarter turn of the crop swaps.
function scaleRegion(region, photo, { x, y }) {
    const [widthFactor, heightFactor] = getCrop(photo).quarterTurns % 2 === 0 ? [x, y] : [y, x];
    const { width, height } = getPointBounds(region);
    return resizeRegion(region, { width: Math.min(1, width * widthFactor), height: Math.min(1, height * heightFactor) });
}

function SelectedRegionControls({ shape }) {
    const { t } = useLingui();
    const { updateSelectedRegion, deleteSelectedRegion } = createRegionActions(useEditor().session);
    const photo = useEditorState(state => state.photos[0]);
    const [isResizing, setIsResizing] = useState(false);
    const isResizable = shape !== 'brush';

    return (
        <View style={styles.buttons}>
            {isResizable && isResizing ? (
                <IconButtonGroup
                    buttons={RESIZE_BUTTONS}
                    onPress={factors => updateSelectedRegion(region => scaleRegion(region, photo, factors))}
                />
            ) : (
                <NudgeButtons
                    onMove={offset => updateSelectedRegion(region => moveRegion(region, getPhotoOffset(photo, offset)))}
                />
            )}
            {isResizable && (
                <ControlButton
                    icon="resize"
                    label={t`Resize`}
                    isExpanded={isResizing}
                    onPress={() => setIsResizing(!isResizing)}
                />
            )}
            <ControlButton
                icon="trash-can-outline"
                label={t`Delete`}
                aria-label={t`Delete area`}
                onPress={deleteSelectedRegion}
            />
        </View>
    );
}

function describeSelection(regionNumber, regionCount) {
    return regionNumber === 0 ? msg`Choose an area` : msg`Area ${regionNumber} of ${regionCount}`;
}

/** Selects, moves, resizes and deletes a region without a drag. */
export default function AdjustControls() {
    const { t } = useLingui();
    const { selectRegion } = createRegionActions(useEditor().session);
    const { isShortScreen } = usePanelSizes();
    const regionCount = useEditorState(state => state.params.regions.length);
    const selectedShape = useEditorState(state => selectSelectedRegion(state)?.shape);

    if (regionCount === 0) {
        return <ControlHint text={t`Cover an area first, then fine-tune it here.`} />;
    }
    return (
        <>
            <StepperControl
                label={t`Area`}
                min={0}
                max={regionCount - 1}
                formatValue={index => t(describeSelection(index + 1, regionCount))}
                selectValue={selectSelectedIndex}
                onChange={selectRegion}
            />
            {selectedShape && <SelectedRegionControls shape={selectedShape} />}
            {!(selectedShape && isShortScreen) && (
                <ControlHint text={t`Drag an area to move it, then a corner to resize it.`} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
