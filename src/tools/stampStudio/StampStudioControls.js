import ChoiceControl from '~/components/editor/ChoiceControl';
import ControlRow from '~/components/editor/ControlRow';
import ControlTabs from '~/components/editor/ControlTabs';
import { useParam } from '~/components/editor/editorContext';
import SliderControl from '~/components/editor/SliderControl';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/components/editor/standardTabs';
import SwatchControl from '~/components/editor/SwatchControl';
import TextControl from '~/components/editor/TextControl';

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
