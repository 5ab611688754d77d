import { createDeliveryRequest } from '~/storage/deliveryRequestRecord';
import { queueDeliveryRequest, sendDeliveryRequests } from '~/store/actions/deliveryRequests';
import { loadEntitlement, saveEntitlement } from '~/store/actions/entitlement';
import { refreshSentLetters } from '~/store/actions/letterListing';
import { loadPrivateLock } from '~/store/actions/privateLock';
import { loadSettings } from '~/store/actions/settings';
import { selectHasPro } from '~/store/reducers/account';
import { selectLetterById } from '~/store/reducers/letters';
import { selectLockState } from '~/store/reducers/privateLock';
import { selectAreSettingsLoaded } from '~/store/reducers/settings';

import { createSentLetter } from '../../../test/letters/letterFactories';
import { startLetterDevice } from '../../../test/letters/startLetterStore';
import { TEST_ACCOUNT } from '../../../test/services/createMemoryBackendServices';

const userId = TEST_ACCOUNT.uid;

async function startWithDeniedRevoke(otherLetters = []) {
    const letter = createSentLetter();
    const device = await startLetterDevice([letter, ...otherLetters]);
    await device.dispatch(queueDeliveryRequest(createDeliveryRequest('revoke', letter)));
    device.server.letters.get(letter.remoteId).ownerId = 'other-user';
    return device;
}

test('loadSettings applies the defaults and rejects when the read fails', async () => {
    const { dispatch, getState, services } = await startLetterDevice([]);
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('read failed'));

    await expect(dispatch(loadSettings())).rejects.toThrow('read failed');
    expect(selectAreSettingsLoaded(getState())).toBe(true);
});

test('loadPrivateLock locks and rejects when its record is damaged', async () => {
    const { dispatch, getState, services } = await startLetterDevice([]);
    services.keyValueStore.items.set('privateLock:app', '{');

    await expect(dispatch(loadPrivateLock())).rejects.toMatchObject({ code: 'record-unreadable' });
    expect(selectLockState(getState())).toBe('locked');
});

test('loadEntitlement rejects when its record is damaged', async () => {
    const { dispatch, services } = await startLetterDevice([]);
    services.keyValueStore.items.set(`entitlement:${userId}`, '{');

    await expect(dispatch(loadEntitlement(userId))).rejects.toMatchObject({ code: 'record-unreadable' });
});

test('saveEntitlement unlocks PRO and rejects on a full disk', async () => {
    const { dispatch, getState, services } = await startLetterDevice([]);
    const entitlement = { userId, pro: true, verifiedAt: new Date().toISOString() };
    services.keyValueStore.setDiskFull(true);

    await expect(dispatch(saveEntitlement({ userId, entitlement }))).rejects.toMatchObject({ code: 'disk-full' });
    expect(selectHasPro(getState())).toBe(true);
});

test('sendDeliveryRequests keeps a denied request and rejects', async () => {
    const { dispatch, listRequests } = await startWithDeniedRevoke();

    await expect(dispatch(sendDeliveryRequests())).rejects.toMatchObject({ code: 'permission-denied' });
    expect(listRequests()).toHaveLength(1);
});

test('refreshSentLetters updates the other letters after a denied request', async () => {
    const letter = createSentLetter();
    const { dispatch, getState, server } = await startWithDeniedRevoke([letter]);
    server.letters.get(letter.remoteId).openCount = 3;

    await dispatch(refreshSentLetters());

    expect(selectLetterById(getState(), letter.id).openCount).toBe(3);
});
