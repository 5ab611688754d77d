import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlButton from '~/editor/controls/ControlButton';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { PHOTOS_TAB } from '~/editor/controls/standardTabs';
import { formatPercent } from '~/editor/controls/valueFormats';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';
import { getOption } from '~/tools/shared/getOption';

import { DRAG_MODES, selectBrushRadius, selectDragMode } from './drawingTools';
import { MAX_BLOCK_SIZE_PX, MIN_BLOCK_SIZE_PX, MOSAIC_STYLES } from './mosaicOptions';
import { createRegionActions, selectSelectedRegion } from './regionActions';
import { createRectangle } from './regions';
import RegionSliders from './RegionSliders';

const CENTER_RECTANGLE = createRectangle({ x: 0.35, y: 0.35 }, { x: 0.65, y: 0.65 });

function CoverControls() {
    const { session } = useEditor();
    const { addRegion, deleteSelectedRegion } = createRegionActions(session);
    const dragMode = useEditorState(selectDragMode);
    const hasSelection = useEditorState(state => Boolean(selectSelectedRegion(state)));

    return (
        <>
            <ChoiceControl
                label="Tool"
                options={DRAG_MODES}
                selectValue={selectDragMode}
                onChange={id => session.updateView({ dragMode: id })}
            />
            {dragMode === 'brush' ? (
                <SliderControl
                    label="Brush size"
                    min={0.005}
                    max={0.1}
                    step={0.005}
                    formatValue={radius => formatPercent(2 * radius)}
                    selectValue={selectBrushRadius}
                    onChange={brushRadius => session.updateView({ brushRadius })}
                />
            ) : (
                <ControlRow>
                    <ControlButton icon="plus-box-outline" label="Add area" onPress={() => addRegion(CENTER_RECTANGLE)} />
                    <ControlButton
                        icon="trash-can-outline"
                        label="Delete area"
                        isDisabled={!hasSelection}
                        onPress={deleteSelectedRegion}
                    />
                </ControlRow>
            )}
            <ControlHint
                text={
                    dragMode === 'move'
                        ? 'Drag an area to move it, or a corner to resize it.'
                        : 'Drag to cover. Tap an area to select it.'
                }
            />
        </>
    );
}

function FillDescription() {
    const styleId = useParam('styleId');

    return <ControlHint text={getOption(MOSAIC_STYLES, styleId).description} />;
}

const TABS = [
    { id: 'cover', title: 'Cover', icon: 'selection-drag', content: <CoverControls /> },
    {
        id: 'fill',
        title: 'Fill',
        icon: 'checkerboard',
        content: (
            <>
                <ChoiceControl name="styleId" label="Fill" options={MOSAIC_STYLES} />
                <FillDescription />
            </>
        ),
    },
    {
        id: 'blocks',
        title: 'Blocks',
        icon: 'grid',
        content: (
            <SliderControl
                name="blockSizePx"
                label="Block size"
                min={MIN_BLOCK_SIZE_PX}
                max={MAX_BLOCK_SIZE_PX}
                formatValue={sizePx => `${sizePx} px`}
            />
        ),
    },
    { id: 'adjust', title: 'Adjust', icon: 'arrow-all', content: <RegionSliders />, isTall: true },
    PHOTOS_TAB,
];

/** The controls of Privacy Mosaic. */
export default function PrivacyMosaicControls() {
    return <ControlTabs tabs={TABS} />;
}
