import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import AppIconButton from '~/components/controls/AppIconButton';
import ControlHint from '~/editor/controls/ControlHint';
import NudgeButtons from '~/editor/controls/NudgeButtons';
import SliderControl from '~/editor/controls/SliderControl';
import StepperControl from '~/editor/controls/StepperControl';
import { formatPercent } from '~/editor/controls/valueFormats';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { ORIGIN } from '~/graphics/geometry';
import { getCrop, getCroppedAspectRatio } from '~/graphics/photoTransform';

import { getPointBounds, moveRegion, resizeRegion } from '../regions';
import { convertToPhotoPoint } from './photoCoordinates';
import { createRegionActions, selectSelectedIndex, selectSelectedRegion } from './regionActions';

// A cover needs finer steps than a crop does.
const NUDGE_SCALE = 0.25;

function getPhotoOffset(photo, { x, y }) {
    const start = convertToPhotoPoint(photo, ORIGIN);
    const end = convertToPhotoPoint(photo, { x: NUDGE_SCALE * x, y: NUDGE_SCALE * y * getCroppedAspectRatio(photo) });
    return { x: end.x - start.x, y: end.y - start.y };
}

function SizeSlider({ label, fieldName }) {
    const { updateSelectedRegion } = createRegionActions(useEditor().session);

    return (
        <SliderControl
            label={label}
            min={0.01}
            max={1}
            step={0.01}
            formatValue={formatPercent}
            selectValue={state => getPointBounds(selectSelectedRegion(state))[fieldName]}
            onChange={value => updateSelectedRegion(region => resizeRegion(region, { [fieldName]: value }))}
        />
    );
}

function SelectedRegionControls({ shape }) {
    const { t } = useLingui();
    const { updateSelectedRegion, deleteSelectedRegion } = createRegionActions(useEditor().session);
    const photo = useEditorState(state => state.photos[0]);
    const isSideways = getCrop(photo).quarterTurns % 2 !== 0;

    return (
        <>
            <View style={styles.buttons}>
                <NudgeButtons
                    onMove={offset => updateSelectedRegion(region => moveRegion(region, getPhotoOffset(photo, offset)))}
                />
                <AppIconButton icon="trash-can-outline" label={t`Delete area`} onPress={deleteSelectedRegion} />
            </View>
            {shape !== 'brush' && (
                <>
                    <SizeSlider label={t`Width`} fieldName={isSideways ? 'height' : 'width'} />
                    <SizeSlider label={t`Height`} fieldName={isSideways ? 'width' : 'height'} />
                </>
            )}
        </>
    );
}

function describeSelection(regionNumber, regionCount) {
    return regionNumber === 0 ? msg`Choose an area` : msg`Area ${regionNumber} of ${regionCount}`;
}

/** Selects, moves, resizes and deletes a region without a drag. */
export default function AdjustControls() {
    const { t } = useLingui();
    const { selectRegion } = createRegionActions(useEditor().session);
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
            {selectedShape ? (
                <SelectedRegionControls shape={selectedShape} />
            ) : (
                <ControlHint text={t`Drag an area to move it, then a corner to resize it.`} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
