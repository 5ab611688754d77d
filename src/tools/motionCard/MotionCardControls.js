import { msg } from '@lingui/core/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { useEditorState } from '~/editor/session/editorContext';
import { selectSelectedPhotoIndex } from '~/editor/session/photoSelectors';
import { useViewOverride } from '~/editor/session/useViewOverride';

import { DEFAULT_SPEED, getRestProgress, LOOP_STYLES, STEP_DURATIONS_MS } from './timeline';

function formatSpeed(speed) {
    return `${Number((STEP_DURATIONS_MS[DEFAULT_SPEED] / STEP_DURATIONS_MS[speed]).toFixed(2))}×`;
}

// The styles differ only in motion, so still thumbnails could not tell them apart.
const MOTION_CONTROLS = (
    <>
        <ChoiceControl name="styleId" label={msg`Style`} options={LOOP_STYLES} />
        <SliderControl
            name="speed"
            label={msg`Speed`}
            min={0}
            max={STEP_DURATIONS_MS.length - 1}
            formatValue={formatSpeed}
        />
    </>
);

const TABS = [
    { id: 'motion', title: msg`Motion`, icon: 'motion-play-outline', content: MOTION_CONTROLS },
    {
        id: 'title',
        title: msg`Title`,
        icon: 'format-text',
        content: <TextControl name="title" placeholder={msg`Name the moment`} />,
    },
    { ...PHOTOS_TAB, title: msg`Frames`, icon: 'image-multiple-outline' },
    CROP_TAB,
];

/** The controls of Motion Card. */
export default function MotionCardControls() {
    const restProgress = useEditorState(state => getRestProgress(state, selectSelectedPhotoIndex(state)));

    useViewOverride('pausedProgress', restProgress);

    return <ControlTabs tabs={TABS} />;
}
