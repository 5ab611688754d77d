import { getPickedHexes } from './cardContent';

/** Returns the colour that the user picked for the selected swatch, if any. */
export function selectPickedHex({ photos, params, toolView }) {
    return getPickedHexes(photos[0], params)[toolView.swatchIndex];
}

/** Gives the selected swatch the colour `hex`, or its extracted colour again for null. */
export function setPickedHex(session, hex) {
    const { photos, params, toolView } = session.getState();
    const hexesByIndex = { ...getPickedHexes(photos[0], params), [toolView.swatchIndex]: hex };
    session.updateParams({ pickedColors: { fileName: photos[0].fileName, hexesByIndex } });
}
