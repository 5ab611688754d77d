import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';

import { MAX_STRENGTH } from './strength';

const STRENGTH_TAB = {
    id: 'strength',
    title: msg`Strength`,
    icon: 'tune-variant',
    content: <SliderControl name="strength" label={msg`Strength`} min={0} max={MAX_STRENGTH} />,
};
const TABS = [STYLE_TAB, STRENGTH_TAB, CROP_TAB, PHOTOS_TAB];

/** The controls of Photo Sketch and Photo Painting. */
export default function StylizedPhotoControls() {
    return <ControlTabs tabs={TABS} />;
}
