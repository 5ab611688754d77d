import ControlHint from '~/editor/controls/ControlHint';
import SliderControl from '~/editor/controls/SliderControl';
import StepperControl from '~/editor/controls/StepperControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { PERCENT_SLIDER_PROPS } from '~/tools/shared/percentSlider';

import { createRegionActions, selectSelectedRegion } from './regionActions';
import { getPointBounds, moveRegion, resizeRectangle } from './regions';

function setRegionPosition(region, position) {
    const bounds = getPointBounds(region);
    const { x, y } = { ...bounds, ...position };
    return moveRegion(region, { x: x - bounds.x, y: y - bounds.y });
}

function BoundsSlider({ label, fieldName, changeRegion }) {
    const { updateSelectedRegion } = createRegionActions(useEditor().session);

    return (
        <SliderControl
            label={label}
            {...PERCENT_SLIDER_PROPS}
            selectValue={state => getPointBounds(selectSelectedRegion(state))[fieldName]}
            onChange={value => updateSelectedRegion(region => changeRegion(region, { [fieldName]: value }))}
        />
    );
}

/** Selects, moves and resizes a region without a drag. */
export default function RegionSliders() {
    const { selectRegion } = createRegionActions(useEditor().session);
    const regionCount = useEditorState(state => state.params.regions.length);
    const selectedShape = useEditorState(state => selectSelectedRegion(state)?.shape);

    if (regionCount === 0) {
        return <ControlHint text="Cover an area first, then fine-tune it here." />;
    }
    return (
        <>
            <StepperControl
                label="Area"
                min={0}
                max={regionCount - 1}
                formatValue={index => (index === -1 ? 'Choose an area' : `Area ${index + 1} of ${regionCount}`)}
                selectValue={state => (selectSelectedRegion(state) ? state.view.selectedRegionIndex : -1)}
                onChange={selectRegion}
            />
            {selectedShape && (
                <>
                    <BoundsSlider label="Horizontal" fieldName="x" changeRegion={setRegionPosition} />
                    <BoundsSlider label="Vertical" fieldName="y" changeRegion={setRegionPosition} />
                </>
            )}
            {selectedShape === 'rectangle' && (
                <>
                    <BoundsSlider label="Width" fieldName="width" changeRegion={resizeRectangle} />
                    <BoundsSlider label="Height" fieldName="height" changeRegion={resizeRectangle} />
                </>
            )}
        </>
    );
}
