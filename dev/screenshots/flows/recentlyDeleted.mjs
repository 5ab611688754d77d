import { openTool, saveCreation } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const LOCK_KEY = 'privateLock:app';
const DELETED_LETTERS = [
    {
        title: 'A second try at thanking you for the whole of last summer',
        plainText: 'The first one sounded like a speech.\nThis one is shorter: thank you.',
        envelopeId: 'airmail',
        paletteId: 'sky',
        status: 'draft',
        ageDays: 9,
    },
    {
        title: 'Before the move',
        plainText: 'Everything is in boxes except the kettle.',
        envelopeId: 'kraft',
        paletteId: 'sage',
        status: 'private',
        ageDays: 28,
    },
];

function createDeletedLetterEntry({ ageDays, ...fields }, index) {
    const deletedAt = new Date(Date.now() - ageDays * MS_PER_DAY).toISOString();
    const content = fields.plainText.split('\n').map(text => ({ type: 'paragraph', content: [{ type: 'text', text }] }));
    const letter = { ...fields, id: `${index}`, pages: [{ type: 'doc', content }], revoked: false, schemaVersion: 1 };
    return [`letter:${letter.id}`, JSON.stringify({ ...letter, createdAt: deletedAt, updatedAt: deletedAt, deletedAt })];
}

async function fillAlbum(page, photoCount) {
    for (const [index, title] of ['Palette Card', 'Stamp Studio', 'Photo Ticket'].entries()) {
        await openTool(page, title, [index % photoCount]);
        if (title === 'Photo Ticket') {
            await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Midsummer Night');
        }
        await saveCreation(page);
        await pressControl(page, 'Back');
    }
}

function failNextWrite() {
    const { keyValueStore } = window.services;
    const { setItems } = keyValueStore;
    keyValueStore.setItems = async () => {
        keyValueStore.setItems = setItems;
        throw Object.assign(new Error('no space left on the device'), { code: 'disk-full' });
    };
}

async function captureLockedList({ page, captureScreen }) {
    const lockEntry = [LOCK_KEY, JSON.stringify({ id: 'app', isEnabled: true, schemaVersion: 1 })];
    await page.evaluate(entry => window.services.keyValueStore.setItems([entry]), lockEntry);
    await page.reload();
    await pressControl(page, 'Settings');
    await pressControl(page, /^Recently Deleted/);
    await captureScreen('locked');
    await page.evaluate(key => window.services.keyValueStore.removeItems([key]), LOCK_KEY);
    await page.reload();
    await page.getByRole('button', { name: 'Settings' }).waitFor();
}

export async function captureFlow({ page, photos, captureScreen }) {
    await page.evaluate(
        entries => window.services.keyValueStore.setItems(entries),
        DELETED_LETTERS.map(createDeletedLetterEntry),
    );
    await captureLockedList({ page, captureScreen });
    await addLibraryPhotos(page, photos);
    await fillAlbum(page, photos.length);
    for (const name of ['Your creations', 'Select', 'Select all']) {
        await pressControl(page, name);
    }
    await page.getByText('Saved to Photos').waitFor({ state: 'hidden' });
    await page.evaluate(failNextWrite);
    await pressControl(page, 'Delete selected');
    await captureScreen('disk-full');
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Delete selected');
    await captureScreen('undo');

    await pressControl(page, 'Recently Deleted');
    await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
    await captureScreen('list');
    await pressControl(page, DELETED_LETTERS[0].title);
    await captureScreen('letter');
    await pressControl(page, 'Close');
    await pressControl(page, 'Midsummer Night');
    await captureScreen('ticket');
    await pressControl(page, 'Restore');
    await pressControl(page, 'Delete all');
    await captureScreen('delete-all');
    await pressControl(page, 'Delete for good');
    await page.getByText('Nothing deleted').waitFor();
    await captureScreen('empty');
    await pressControl(page, 'Back');
    await captureScreen('album');
}
