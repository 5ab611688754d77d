import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import SliderControl from '~/editor/controls/SliderControl';
import SwatchControl from '~/editor/controls/SwatchControl';
import { formatDegrees } from '~/editor/controls/valueFormats';
import { useParam } from '~/editor/session/editorContext';

import { BACKDROPS, STYLE_BACKDROP_ID } from './backdrops';
import { getBackdrop, getJournalLayout } from './drawInstantJournal';
import { MAX_TILT_DEGREES, SCENE_SHAPES } from './sceneLayout';

function BackdropSwatches() {
    const { t } = useLingui();
    const { color } = getBackdrop({
        backdropId: STYLE_BACKDROP_ID,
        styleId: useParam('styleId'),
        tintHex: useParam('tintHex'),
    });
    const styleOption = { id: STYLE_BACKDROP_ID, title: t`Automatic`, icon: 'auto-fix', color };

    return <SwatchControl name="backdropId" label={t`Backdrop`} options={[styleOption, ...BACKDROPS]} />;
}

/** What the print lies on, how far it is tilted, and the shape of the whole picture. */
export default function BackdropControls() {
    const { t } = useLingui();
    return (
        <>
            <BackdropSwatches />
            <ChoiceControl name="shapeId" label={t`Shape`} options={SCENE_SHAPES} />
            <SliderControl
                name="tiltDegrees"
                label={t`Tilt`}
                min={-MAX_TILT_DEGREES}
                max={MAX_TILT_DEGREES}
                step={0.5}
                formatValue={formatDegrees}
                selectValue={state => getJournalLayout(state).tiltDegrees}
            />
        </>
    );
}
