import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { signUpAccount } from './previewActions.mjs';

export const SAMPLE_LETTER = JSON.parse(await readFile(new URL('../samples/letter.json', import.meta.url)));
export const OTHER_DRAFTS = [
    [
        'Notes from the night train',
        'We crossed the border somewhere after two, and I thought of your garden.',
        'airmail',
        'sky',
    ],
    ['For your thirtieth', 'I have started this three times, so here is the short version.', 'lace', 'blush'],
    ['The garden in October', 'The last of the tomatoes came in today, green and stubborn.', 'kraft', 'sage'],
].map(([title, text, envelopeId, paletteId]) => ({
    title,
    pages: [{ type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text }] }] }],
    envelopeId,
    paletteId,
}));

function createDraftEntry(content, index) {
    const id = randomUUID();
    const createdAt = `2026-04-${20 - 3 * index}T12:00:00.000Z`;
    const paragraphs = content.pages.flatMap(page => page.content);
    const plainText = paragraphs.map(paragraph => paragraph.content?.map(node => node.text ?? '\n').join('')).join('\n');
    const fields = { id, plainText, status: 'draft', revoked: false, createdAt, updatedAt: createdAt, schemaVersion: 1 };
    return [`letter:${id}`, JSON.stringify({ ...content, ...fields })];
}

/** Stores the sample drafts, reloads the preview, which must be in its letter mode, and signs in to a new account. */
export async function startWithDrafts(page) {
    const entries = [SAMPLE_LETTER, ...OTHER_DRAFTS].map(createDraftEntry);
    await page.evaluate(storedEntries => window.services.keyValueStore.setItems(storedEntries), entries);
    await page.reload();
    await page.getByRole('button', { name: 'New letter' }).waitFor();
    await signUpAccount(page);
}
