import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { nameColors } from '~/color/names';
import AppButton from '~/components/controls/AppButton';
import ControlHint from '~/editor/controls/ControlHint';
import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import SwatchControl from '~/editor/controls/SwatchControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import ColorValues from '~/tools/shared/colorCards/ColorValues';
import { useCropPalette } from '~/tools/shared/colorCards/useCropPalette';

import { getBaseHex, getDefaultHex, listRelatedColors, listSuggestedHexes } from './harmonySets';
import HexField from './HexField';
import { getRelationshipLayout } from './relationshipLayout';

function AddPhotoButton() {
    const { t } = useLingui();
    const { session, pickPhotos } = useEditor();

    async function addPhoto() {
        const photos = await pickPhotos({ maxCount: 1 });
        if (photos.length > 0) {
            session.updateDocument({ photos, defaultParams: { pickedHex: getDefaultHex(photos) } });
        }
    }

    return <AppButton mode="tonal" icon="eyedropper" label={t`Pick from a photo`} onPress={addPhoto} />;
}

function SuggestedColors() {
    const { t } = useLingui();
    const { session } = useEditor();
    const palette = useCropPalette(getRelationshipLayout);
    const hexes = listSuggestedHexes(palette);

    return (
        <>
            <SwatchControl
                label={t`Colour`}
                options={nameColors(hexes).map(({ hex, name }) => ({ id: hex, title: name, color: hex }))}
                selectValue={state => hexes.find(hex => hex === getBaseHex(state))}
                onChange={pickedHex => session.updateDocument({ defaultParams: { pickedHex } })}
            />
            {palette ? <ControlHint text={t`Tap or drag on the photo to pick any colour.`} /> : <AddPhotoButton />}
        </>
    );
}

function RelatedColorValues() {
    const baseHex = useEditorState(getBaseHex);

    return <ColorValues namedColors={listRelatedColors(baseHex)} />;
}

const TABS = [
    { id: 'pick', title: msg`Pick`, icon: 'eyedropper', content: <SuggestedColors /> },
    { id: 'hex', title: msg`Hex`, icon: 'pound', content: <HexField /> },
    { id: 'values', title: msg`Values`, icon: 'content-copy', content: <RelatedColorValues /> },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Colour Relationship. */
export default function ColorRelationshipControls() {
    return <ControlTabs tabs={TABS} />;
}
