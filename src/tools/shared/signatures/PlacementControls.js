import { useLingui } from '@lingui/react/macro';

import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlHint from '~/editor/controls/ControlHint';
import NudgeButtons from '~/editor/controls/NudgeButtons';
import SliderControl from '~/editor/controls/SliderControl';
import { useEditor } from '~/editor/session/editorContext';

import { getOption } from '../getOption';
import { PERCENT_SLIDER_PROPS } from '../percentSlider';
import { POSITION_PRESETS, SIZE_RANGE } from './signatureOptions';
import { usePlacementGestures } from './usePlacementGestures';

function selectPresetId({ params }) {
    return POSITION_PRESETS.find(
        ({ position }) => position.positionX === params.positionX && position.positionY === params.positionY,
    )?.id;
}

/** Places and sizes the mark by tap, drag and pinch on the photo, or by presets and buttons. */
export default function PlacementControls({ getMarkSize }) {
    const { t } = useLingui();
    const { session } = useEditor();
    const { nudgeMark, ...gestureHandlers } = usePlacementGestures(getMarkSize);

    useCanvasGestures(gestureHandlers);

    return (
        <>
            <ControlHint text={t`Drag it on the photo, and pinch to resize.`} />
            <ChoiceControl
                label={t`Place`}
                options={POSITION_PRESETS}
                selectValue={selectPresetId}
                onChange={presetId => session.updateParams(getOption(POSITION_PRESETS, presetId).position)}
            />
            <SliderControl name="size" label={t`Size`} {...PERCENT_SLIDER_PROPS} {...SIZE_RANGE} />
            <NudgeButtons onMove={nudgeMark} />
        </>
    );
}
