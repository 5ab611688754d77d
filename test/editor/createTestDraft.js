/** Creates an editor draft with one item, which becomes the creation `creationId`. */
export function createTestDraft({ creationId = 'next', photos = [], params = {}, ...fields }) {
    const items = [{ id: creationId, photos, params: {}, defaultParams: {} }];
    return { document: { params, outputFormat: null, items }, updatedAt: '2027-01-01T12:00:00.000Z', ...fields };
}
