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

async function launchDaily(firstDayIndex, lastDayIndex) {
    for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
        setClockToDay(dayIndex);
        await runThunk(purgeExpiredItems());
    }
}

async function countItemsAfterLaunches(firstDayIndex, lastDayIndex = firstDayIndex) {
    await launchDaily(firstDayIndex, lastDayIndex);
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
    test('reads no collection before an item expires', async () => {
        const listKeysSpy = jest.spyOn(services.keyValueStore, 'listKeys');

        await launchDaily(1, 30);

        expect(listKeysSpy).not.toHaveBeenCalled();
    });

    test('writes nothing at the second launch of a day', async () => {
        await launchDaily(1, 1);
        const setItemsSpy = jest.spyOn(services.keyValueStore, 'setItems');

        await launchDaily(1, 1);

        expect(setItemsSpy).not.toHaveBeenCalled();
    });

    test('leaves no record or file after more than 30 days', async () => {
        await deleteNewLetter();

        await launchDaily(1, 31);

        expect([...listDataKeys(services.keyValueStore), ...services.mediaStore.files.keys()]).toEqual([]);
    });

    test('retains each item for 30 days after its own deletion', async () => {
        await launchDaily(1, 10);
        await deleteNewLetter();

        expect(await countItemsAfterLaunches(11, 40)).toBe(1);
        expect(await countItemsAfterLaunches(41)).toBe(0);
    });

    test('works when its schedule is corrupt', async () => {
        services.keyValueStore.items.set('purgeSchedule:app', '{');

        expect(await countItemsAfterLaunches(1, 30)).toBe(1);
        expect(await countItemsAfterLaunches(31)).toBe(0);
    });

    test.each([2, 21, 45, 365])('retains an item for 30 real days when the clock jumps %i days forward', async dayOffset => {
        await launchDaily(1, 10);

        expect(await countItemsAfterLaunches(11 + dayOffset, 30 + dayOffset)).toBe(1);
        expect(await countItemsAfterLaunches(31 + dayOffset)).toBe(0);
    });

    test.each([365, 31, -20])(
        'retains an item for 30 days when the clock is offset by %i days and is corrected',
        async dayOffset => {
            expect(await countItemsAfterLaunches(dayOffset)).toBe(1);
            expect(await countItemsAfterLaunches(1, 30)).toBe(1);
            expect(await countItemsAfterLaunches(31)).toBe(0);
        },
    );

    test('keeps an item that was deleted while the clock was years behind', async () => {
        await launchDaily(1, 10);
        setClockToDay(-10_000);
        await deleteNewLetter();

        expect(await countItemsAfterLaunches(11, 40)).toBe(2);
    });

    test('deletes an item at the second launch of a user who rarely opens the app', async () => {
        expect(await countItemsAfterLaunches(100)).toBe(1);
        expect(await countItemsAfterLaunches(200)).toBe(0);
    });

    test('shows a postponement in the remaining days', async () => {
        await launchDaily(100, 100);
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
        await launchDaily(1, 30);
        setClockToDay(31);

        await dispatch(purgeExpiredItems());

        expect(await runThunk(loadDeletedItems())).toEqual([]);
    });
});
