import { useLingui } from '@lingui/react/macro';
import { clamp } from 'react-native-reanimated';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlButton from '~/editor/controls/ControlButton';
import ControlHint from '~/editor/controls/ControlHint';
import SliderControl from '~/editor/controls/SliderControl';
import { formatPercent } from '~/editor/controls/valueFormats';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { getCroppedAspectRatio } from '~/graphics/photoTransform';

import { createRegion } from '../regions';
import { selectBrushWidth, selectShape, SHAPES } from './drawingTools';
import { convertToPhotoRect } from './photoCoordinates';
import { createRegionActions } from './regionActions';
import SelectionButtons from './SelectionButtons';

const ADDED_EDGE_RATIO = 0.3;

// Returns a square region in the part of the artwork that is on screen.
function createVisibleRegion(state) {
    const [photo] = state.photos;
    const { centerX, centerY } = state.view.zoom;
    const width = ADDED_EDGE_RATIO * Math.min(1, 1 / getCroppedAspectRatio(photo));
    const height = ADDED_EDGE_RATIO * Math.min(1, getCroppedAspectRatio(photo));
    const rect = {
        x: clamp(centerX - width / 2, 0, 1 - width),
        y: clamp(centerY - height / 2, 0, 1 - height),
        width,
        height,
    };
    return createRegion(selectShape(state), convertToPhotoRect(photo, rect));
}

/** Chooses what a drag draws, and adds a region without a drag. */
export default function DrawControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const { addRegion } = createRegionActions(session);
    const shape = useEditorState(selectShape);

    return (
        <>
            <ChoiceControl
                label={t`Shape`}
                options={SHAPES}
                selectValue={selectShape}
                onChange={id => session.updateToolView({ shape: id })}
            />
            {shape === 'brush' ? (
                <SliderControl
                    label={t`Brush size`}
                    min={0.01}
                    max={0.25}
                    step={0.01}
                    formatValue={formatPercent}
                    selectValue={selectBrushWidth}
                    onChange={brushWidth => session.updateToolView({ brushWidth })}
                />
            ) : (
                <SelectionButtons>
                    <ControlButton
                        icon="plus-box-outline"
                        label={t`Add area`}
                        onPress={() => addRegion(createVisibleRegion(session.getState()))}
                    />
                </SelectionButtons>
            )}
            <ControlHint text={t`Drag to cover. Scroll and zoom with two fingers.`} />
        </>
    );
}
