import { useEditor, useEditorState } from '~/editor/session/editorContext';
import Eyedropper from '~/tools/shared/eyedropper/Eyedropper';

import { getPaletteCardLayout } from './drawPaletteCard';
import { selectPickedHex, setPickedHex } from './swatchSelection';

/** Replaces the selected swatch, while there is one, with a colour from the card's photo. */
export default function SwatchOverlay({ artworkRect }) {
    const { session } = useEditor();
    const hasSelection = useEditorState(state => state.toolView.swatchIndex !== undefined);
    const pickedHex = useEditorState(selectPickedHex);

    return (
        hasSelection && (
            <Eyedropper
                artworkRect={artworkRect}
                getLayout={getPaletteCardLayout}
                pickedHex={pickedHex}
                onPick={hex => setPickedHex(session, hex)}
            />
        )
    );
}
