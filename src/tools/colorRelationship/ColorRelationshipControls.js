import { nameColors } from '~/color/names';
import ControlHint from '~/components/editor/ControlHint';
import ControlTabs from '~/components/editor/ControlTabs';
import { useEditorState } from '~/components/editor/editorContext';
import { PHOTOS_TAB } from '~/components/editor/standardTabs';
import SwatchControl from '~/components/editor/SwatchControl';

import ColorValues from '../colorCards/ColorValues';
import { getBaseHex, listRelatedColors, listSuggestedHexes } from './harmonySets';
import HexField from './HexField';

function SuggestedColors() {
    const photo = useEditorState(state => state.photos[0]);
    const hexes = listSuggestedHexes(photo);

    return (
        <>
            <SwatchControl
                name="pickedHex"
                label="Colour"
                options={nameColors(hexes).map(({ hex, name }) => ({ id: hex, title: name, color: hex }))}
                selectValue={state => hexes[hexes.indexOf(getBaseHex(state))]}
            />
            <ControlHint
                text={
                    photo ? 'Or tap or drag on the photo to pick any colour.' : 'Or add a photo and pick any colour from it.'
                }
            />
        </>
    );
}

function RelatedColorValues() {
    const baseHex = useEditorState(getBaseHex);

    return <ColorValues namedColors={listRelatedColors(baseHex)} />;
}

const TABS = [
    { id: 'pick', title: 'Pick', icon: 'eyedropper', content: <SuggestedColors /> },
    { id: 'hex', title: 'Hex', icon: 'pound', content: <HexField /> },
    { id: 'values', title: 'Values', icon: 'content-copy', content: <RelatedColorValues /> },
    PHOTOS_TAB,
];

/** The controls of Colour Relationship. */
export default function ColorRelationshipControls() {
    return <ControlTabs tabs={TABS} />;
}
