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
    const isEngraved = useParam('styleId') === ENGRAVED_STYLE.id;

    return (
        <>
            <ControlRow>
                <TextControl name="inscription" placeholder="Postage" />
                <TextControl name="denomination" autoCapitalize="none" autoCorrect={false} />
            </ControlRow>
            {isEngraved && <SwatchControl name="inkId" label="Ink" options={ENGRAVING_INKS} />}
        </>
    );
}

const SHAPE_CONTROLS = (
    <>
        <ChoiceControl name="shapeId" label="Shape" options={STAMP_SHAPES} />
        <SliderControl name="perforationSize" label="Perforation" {...PERFORATION_SIZE_RANGE} />
    </>
);

const TABS = [
    STYLE_TAB,
    { id: 'shape', title: 'Shape', icon: 'postage-stamp', content: SHAPE_CONTROLS },
    { id: 'print', title: 'Print', icon: 'format-text', content: <PrintControls /> },
    { id: 'postmark', title: 'Postmark', icon: 'stamper', content: <PostmarkControls />, isTall: true },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Stamp Studio. */
export default function StampStudioControls() {
    return <ControlTabs tabs={TABS} />;
}
