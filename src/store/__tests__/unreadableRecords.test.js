import { encryptBackup } from '~/storage/letterBackup';
import { writeRecords } from '~/storage/records';
import { loadEditorDraft, saveEditorDraft } from '~/store/actions/editorDrafts';
import { restoreLetterBackup } from '~/store/actions/letterBackup';
import { revokeLink } from '~/store/actions/letterDelivery';
import { deleteAllReceivedLetters } from '~/store/actions/receivedLetters';
import { loadSettings, updateSettings } from '~/store/actions/settings';
import { createSignatureRecords, loadLastSignature } from '~/tools/shared/signatures/lastSignature';

import { createTestDraft } from '../../../test/editor/createTestDraft';
import { createSentLetter, createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { startLetterStore } from '../../../test/letters/startLetterStore';
import { listDataKeys } from '../../../test/listDataKeys';
import { createTestServices } from '../../../test/services/createTestServices';

const NEWER_RECORD_JSON = '{"id":"newer","schemaVersion":999}';
const passphrase = 'four quiet paper boats';

async function startWithUnreadableRecord(key) {
    const services = createTestServices({ isSignedIn: true });
    await storeLetters(services, [createSentLetter({ id: 'sent' })]);
    services.keyValueStore.items.set(key, NEWER_RECORD_JSON);
    return { ...(await startLetterStore(services)), services };
}

async function changeSettings({ dispatch }) {
    await dispatch(loadSettings());
    await dispatch(updateSettings({ colorScheme: 'dark' }));
}

async function editPostcard({ dispatch }) {
    await dispatch(loadEditorDraft('postcard'));
    await dispatch(saveEditorDraft(createTestDraft({ id: 'postcard' })));
}

async function exportSignature({ services }) {
    const params = { signatureMode: 'typed', strokes: [], signatureText: 'Deckle', fontId: 'script' };
    await loadLastSignature({ services });
    await writeRecords(services.keyValueStore, createSignatureRecords({ params }));
}

async function restoreDraft({ dispatch, services }) {
    const bytes = await encryptBackup(
        services.crypto,
        { letter: [createTestLetter({ id: 'draft', title: 'Summer' })] },
        passphrase,
    );
    await dispatch(restoreLetterBackup({ bytes, passphrase }));
}

test.each([
    ['requestQueue:letters', 'a revoke', ({ dispatch, listLetters }) => dispatch(revokeLink(listLetters()[0]))],
    ['settings:app', 'a change of settings', changeSettings],
    ['unfinishedWork:postcard', 'an autosave', editPostcard],
    ['signature:last', 'a signed export', exportSignature],
    ['letter:draft', 'a restore', restoreDraft],
])('an unreadable %s is still stored after %s', async (key, description, runOperation) => {
    const device = await startWithUnreadableRecord(key);

    await runOperation(device);

    expect([...device.services.keyValueStore.items.values()]).toContain(NEWER_RECORD_JSON);
});

test('the backup of an unreadable letter is restored once, under another id', async () => {
    const device = await startWithUnreadableRecord('letter:draft');

    await restoreDraft(device);
    await restoreDraft(device);

    expect(device.listLetters().filter(letter => letter.title === 'Summer')).toHaveLength(1);
});

test('deleting all received letters removes an unreadable one, which can contain a key', async () => {
    const { dispatch, services } = await startWithUnreadableRecord('openedLetter:received');

    await dispatch(deleteAllReceivedLetters(new Date().toISOString()));

    expect(listDataKeys(services.keyValueStore)).toEqual(['letter:sent']);
});
