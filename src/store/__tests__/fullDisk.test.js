import { createSessionStore } from '~/services/firebase/createSessionStore';
import { EDITOR_DRAFT_RECORD } from '~/storage/editorDraftRecord';
import { readRecord } from '~/storage/records';
import { discardEditorDraft, saveEditorDraft } from '~/store/actions/editorDrafts';
import { createStore } from '~/store/createStore';

import { createSimulatedPhone } from '../../../test/phone/createSimulatedPhone';

const ITEM = { id: 'first', photos: [], params: {}, defaultParams: {} };
const DRAFT = { id: 'postcard', document: { params: {}, outputFormat: null, items: [ITEM] } };

describe.each(['ios', 'android'])('on a full disk on %s', platform => {
    test('a discarded draft stays removed after a restart', async () => {
        const phone = await createSimulatedPhone(platform);
        const { dispatch } = createStore(phone.services);
        await dispatch(saveEditorDraft(DRAFT));
        phone.setDiskFull(true);

        await dispatch(discardEditorDraft(DRAFT.id, []));

        const { keyValueStore } = await phone.restartApp();
        expect(await readRecord(keyValueStore, EDITOR_DRAFT_RECORD, DRAFT.id)).toBeNull();
    });

    test('a signed-out user stays removed after a restart', async () => {
        const phone = await createSimulatedPhone(platform);
        const sessionStore = createSessionStore({ ...phone.services, apiKey: 'key' });
        await sessionStore.setUser({ uid: 'user' });
        const [userKey] = await phone.services.keyValueStore.listKeys();
        phone.setDiskFull(true);

        await sessionStore.setUser(null);

        const { keyValueStore } = await phone.restartApp();
        expect(await keyValueStore.getItems([userKey])).toEqual([['signedInUser', null]]);
    });
});
