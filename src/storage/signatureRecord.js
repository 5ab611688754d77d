export const LAST_SIGNATURE_ID = 'last';

/** The signature of the latest signed export. `signatureMode` is 'drawn' or 'typed'; a stroke is a list of [x, y, pressure]. */
export const SIGNATURE_RECORD = {
    kind: 'signature',
    fieldTypes: { id: 'string', signatureMode: 'string', strokes: 'array', signatureText: 'string', fontId: 'string' },
    migrations: [],
};
