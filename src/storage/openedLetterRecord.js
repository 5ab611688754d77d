/** A received letter's link and the theme ids of its envelope. It holds no content, so the sender can still revoke it. */
export const OPENED_LETTER_RECORD = {
    kind: 'openedLetter',
    fieldTypes: { id: 'string', link: 'string', envelopeId: 'string', paletteId: 'string', openedAt: 'string' },
    migrations: [],
};
