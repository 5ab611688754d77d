import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ControlHint from '~/editor/controls/ControlHint';
import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import { useEditor } from '~/editor/session/editorContext';
import { PERCENT_SLIDER_PROPS } from '~/tools/shared/percentSlider';

import { SPREAD_RANGE } from './fanLayout';
import { SPEEDS } from './fanTimeline';

function MotionControls() {
    const { t } = useLingui();
    const { session } = useEditor();

    return (
        <>
            <ControlHint text={t`Drag out from the middle to open the fan.`} />
            <SliderControl name="spread" label={t`Spread`} {...PERCENT_SLIDER_PROPS} {...SPREAD_RANGE} />
            <SliderControl
                label={t`Speed`}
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
    { id: 'motion', title: msg`Motion`, icon: 'motion-play-outline', content: <MotionControls /> },
    { ...PHOTOS_TAB, title: msg`Photos`, icon: 'image-multiple-outline' },
    CROP_TAB,
];

/** The controls of Flowing-Light Fan. */
export default function FlowingLightFanControls() {
    return <ControlTabs tabs={TABS} />;
}
