import ControlHint from '~/components/editor/ControlHint';
import ControlTabs from '~/components/editor/ControlTabs';
import { useEditor } from '~/components/editor/editorContext';
import SliderControl from '~/components/editor/SliderControl';
import { CROP_TAB, PHOTOS_TAB } from '~/components/editor/standardTabs';
import { formatPercent } from '~/components/editor/valueFormats';

import { SPREAD_RANGE } from './fanLayout';
import { SPEEDS } from './fanTimeline';

const SPREAD_STEP = 0.01;

function MotionControls() {
    const { session } = useEditor();

    return (
        <>
            <ControlHint text="Drag out from the middle to open the fan." />
            <SliderControl name="spread" label="Spread" {...SPREAD_RANGE} step={SPREAD_STEP} formatValue={formatPercent} />
            <SliderControl
                label="Speed"
                min={0}
                max={SPEEDS.length - 1}
                formatValue={speedIndex => `${SPEEDS[speedIndex]}×`}
                selectValue={state => SPEEDS.indexOf(state.params.speed)}
                onChange={speedIndex => session.updateParams({ speed: SPEEDS[speedIndex] })}
            />
        </>
    );
}

const TABS = [
    { id: 'motion', title: 'Motion', icon: 'motion-play-outline', content: <MotionControls /> },
    { ...PHOTOS_TAB, title: 'Photos', icon: 'image-multiple-outline' },
    CROP_TAB,
];

/** The controls of Flowing-Light Fan. */
export default function FlowingLightFanControls() {
    return <ControlTabs tabs={TABS} />;
}
