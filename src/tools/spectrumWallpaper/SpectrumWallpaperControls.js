import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';

import ColorOrderControl from './ColorOrderControl';

const TABS = [
    STYLE_TAB,
    { id: 'colors', title: msg`Colours`, icon: 'palette-outline', content: <ColorOrderControl /> },
    {
        id: 'grain',
        title: msg`Grain`,
        icon: 'grain',
        content: <SliderControl name="grain" label={msg`Grain`} min={0} max={100} />,
    },
    PHOTOS_TAB,
];

/** The controls of Spectrum Wallpaper. */
export default function SpectrumWallpaperControls() {
    return <ControlTabs tabs={TABS} />;
}
