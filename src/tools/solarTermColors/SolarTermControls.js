import { msg } from '@lingui/core/macro';

import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import ControlHint from '~/editor/controls/ControlHint';
import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import { useEditorState, useParam } from '~/editor/session/editorContext';
import ColorValues from '~/tools/shared/colorCards/ColorValues';

import TermPicker from './TermPicker';

function TermColorValues() {
    const termIndex = useParam('termIndex');

    return <ColorValues namedColors={SOLAR_TERMS[termIndex].colors} />;
}

const TERM_CONTROLS = (
    <>
        <TermPicker />
        <ControlHint text={msg`Dates are China’s, and can differ by a day elsewhere.`} />
    </>
);

const TABS = [
    { id: 'term', title: msg`Term`, icon: 'sun-angle-outline', content: TERM_CONTROLS, shouldFitContent: true },
    { id: 'values', title: msg`Values`, icon: 'content-copy', content: <TermColorValues /> },
    PHOTOS_TAB,
];

/** The controls of Solar-Term Colours. */
export default function SolarTermControls() {
    const hasPhoto = useEditorState(state => state.photos.length > 0);

    return <ControlTabs tabs={hasPhoto ? [...TABS, CROP_TAB] : TABS} />;
}
