import { useEditor, useParam } from '~/editor/session/editorContext';
import Eyedropper from '~/tools/shared/eyedropper/Eyedropper';

import { getRelationshipLayout } from './relationshipLayout';

/** Picks the base colour from the card's photo. */
export default function EyedropperOverlay({ artworkRect }) {
    const { session } = useEditor();
    const pickedHex = useParam('pickedHex');

    return (
        <Eyedropper
            artworkRect={artworkRect}
            getLayout={getRelationshipLayout}
            pickedHex={pickedHex}
            onPick={hex => session.updateDocument({ defaultParams: { pickedHex: hex } })}
        />
    );
}
