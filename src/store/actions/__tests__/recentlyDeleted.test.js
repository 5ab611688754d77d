import { LETTER_RECORD } from '~/storage/letterRecord';
import { getRemainingDayCount, readPurgeSchedule } from '~/storage/purgeScheduleRecord';
import { createStore } from '~/store/createStore';
import { creationCollection, ticketStubCollection } from '~/store/reducers/collections';
import { lockStateChanged } from '~/store/reducers/privateLock';

import { createTestLetter } from '../../../../test/letters/letterFactories';
import { listDataKeys } from '../../../../test/listDataKeys';
import { loadDeletedItems } from '../../../../test/loadDeletedItems';
import { createMemoryDeviceServices } from '../../../../test/services/createMemoryDeviceServices';
import { storeTestTicket } from '../../../../test/tickets/ticketFactories';
import { listRecords, saveRecords } from '../collections';
import { recoverLostCreations } from '../fileCleanup';
import { purgeExpiredItems, purgeItems, restoreItems, softDeleteCreations } from '../recentlyDeleted';

let services;
let stub;

function setClockToDay(dayIndex) {
    jest.setSystemTime(Date.UTC(2027, 2, 1 + dayIndex));
}

function runThunk(thunk) {
    return createStore(services).dispatch(thunk);
}

async function countItemsAfterLaunch(dayIndex) {
    setClockToDay(dayIndex);
    await runThunk(purgeExpiredItems());
    return (await runThunk(loadDeletedItems())).length;
}

function deleteNewLetter(fields) {
    const record = createTestLetter({ ...fields, deletedAt: new Date().toISOString() });
    return runThunk(saveRecords([{ recordType: LETTER_RECORD, record }]));
}

beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    setClockToDay(0);
    services = createMemoryDeviceServices();
    stub = await storeTestTicket(services);
    await runThunk(softDeleteCreations([stub.creationId]));
});

afterEach(() => jest.useRealTimers());

test('a deleted ticket and its stub are one item, and in no list', async () => {
    expect(await runThunk(loadDeletedItems())).toMatchObject([{ kind: 'ticketStub' }]);
    expect(await runThunk(listRecords(creationCollection))).toEqual([]);
    expect(await runThunk(listRecords(ticketStubCollection))).toEqual([]);
});

test('a restored stub differs only in updatedAt', async () => {
    await runThunk(async dispatch => dispatch(restoreItems(await dispatch(loadDeletedItems()))));

    expect(await runThunk(listRecords(ticketStubCollection))).toEqual([
        { ...stub, schemaVersion: 2, updatedAt: '2027-03-01T00:00:00.000Z' },
    ]);
});

test('a purge skips an item that was restored while the purge was queued', async () => {
    const { dispatch } = createStore(services);
    const items = await dispatch(loadDeletedItems());

    await Promise.all([dispatch(restoreItems(items)), dispatch(purgeItems(items))]);

    expect(await runThunk(listRecords(creationCollection))).toHaveLength(1);
});

test('a restore after a purge writes no record', async () => {
    const { dispatch } = createStore(services);
    const items = await dispatch(loadDeletedItems());

    await Promise.all([dispatch(purgeItems(items)), dispatch(restoreItems(items))]);

    expect(listDataKeys(services.keyValueStore)).toEqual(['purgeSchedule:app']);
});

test('recovery does not treat the file of a deleted creation as orphaned', async () => {
    await runThunk(recoverLostCreations());

    expect(await runThunk(listRecords(creationCollection))).toEqual([]);
});

describe('the purge at launch', () => {
    test('reads no collection before an item is due', async () => {
        const listKeysSpy = jest.spyOn(services.keyValueStore, 'listKeys');
        setClockToDay(29);

        await runThunk(purgeExpiredItems());

        expect(listKeysSpy).not.toHaveBeenCalled();
    });

    test('leaves no record or file after 30 days', async () => {
        await deleteNewLetter();

        await countItemsAfterLaunch(30);

        expect([...listDataKeys(services.keyValueStore), ...services.mediaStore.files.keys()]).toEqual([]);
    });

    test('expires each item 30 days after its own deletion', async () => {
        setClockToDay(10);
        await deleteNewLetter();

        expect(await countItemsAfterLaunch(39)).toBe(1);
        expect(await countItemsAfterLaunch(40)).toBe(0);
    });

    test('works when its schedule is corrupt', async () => {
        services.keyValueStore.items.set('purgeSchedule:app', '{');

        expect(await countItemsAfterLaunch(1)).toBe(1);
        expect(await countItemsAfterLaunch(30)).toBe(0);
    });

    test.each([365, -20])(
        'retains an item for 30 days when the clock is offset by %i days and is corrected',
        async dayOffset => {
            expect(await countItemsAfterLaunch(dayOffset)).toBe(1);
            expect(await countItemsAfterLaunch(29)).toBe(1);
            expect(await countItemsAfterLaunch(30)).toBe(0);
        },
    );

    test('keeps an item that was deleted while the clock was years behind', async () => {
        setClockToDay(-10_000);
        await deleteNewLetter();

        expect(await countItemsAfterLaunch(1)).toBe(2);
    });

    test('is postponed only once for a user who rarely opens the app', async () => {
        expect(await countItemsAfterLaunch(100)).toBe(1);
        expect(await countItemsAfterLaunch(200)).toBe(0);
    });

    test('shows a postponement in the remaining days', async () => {
        await countItemsAfterLaunch(100);
        setClockToDay(110);
        const [item] = await runThunk(loadDeletedItems());

        expect(getRemainingDayCount(item, await readPurgeSchedule(services.keyValueStore))).toBe(20);
    });
});

describe('while Private is locked, a deleted private letter', () => {
    let dispatch;

    beforeEach(async () => {
        await deleteNewLetter({ status: 'private' });
        ({ dispatch } = createStore(services));
        dispatch(lockStateChanged('locked'));
    });

    test('is not an item', async () => {
        expect(await dispatch(loadDeletedItems())).toMatchObject([{ kind: 'ticketStub' }]);
    });

    test('is purged when it expires', async () => {
        setClockToDay(30);

        await dispatch(purgeExpiredItems());

        expect(await runThunk(loadDeletedItems())).toEqual([]);
    });
});
