import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlRow from '~/editor/controls/ControlRow';
import ControlTabs from '~/editor/controls/ControlTabs';
import SliderControl from '~/editor/controls/SliderControl';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import SwatchControl from '~/editor/controls/SwatchControl';
import TextControl from '~/editor/controls/TextControl';
import { useParam } from '~/editor/session/editorContext';

import { ENGRAVED_STYLE, ENGRAVING_INKS } from './engravedStyle';
import PostmarkControls from './PostmarkControls';
import { PERFORATION_SIZE_RANGE, STAMP_SHAPES } from './stampShapes';

function PrintControls() {
    const { t } = useLingui();
    const isEngraved = useParam('styleId') === ENGRAVED_STYLE.id;

    return (
        <>
            <ControlRow>
                <TextControl name="inscription" placeholder={t`Postage`} />
                <TextControl name="denomination" autoCapitalize="none" autoCorrect={false} />
            </ControlRow>
            {isEngraved && <SwatchControl name="inkId" label={t`Ink`} options={ENGRAVING_INKS} />}
        </>
    );
}

const SHAPE_CONTROLS = (
    <>
        <ChoiceControl name="shapeId" label={msg`Shape`} options={STAMP_SHAPES} />
        <SliderControl name="perforationSize" label={msg`Perforation`} {...PERFORATION_SIZE_RANGE} />
    </>
);

const TABS = [
    STYLE_TAB,
    { id: 'shape', title: msg`Shape`, icon: 'postage-stamp', content: SHAPE_CONTROLS },
    { id: 'print', title: msg({ message: 'Print', context: 'stamp' }), icon: 'format-text', content: <PrintControls /> },
    { id: 'postmark', title: msg`Postmark`, icon: 'stamper', content: <PostmarkControls />, isTall: true },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Stamp Studio. */
export default function StampStudioControls() {
    return <ControlTabs tabs={TABS} />;
}
