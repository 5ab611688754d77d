import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeDoorList } from '~/storage/doorListFile';
import { selectDeletedItems } from '~/store/reducers/recentlyDeleted';
import { createTicketPayload } from '~/tickets/payload';

import { FAULT_CASES, injectFaultAtEachStep } from '../../../../test/phone/injectFaults';
import { startTicketStore } from '../../../../test/tickets/startTicketStore';
import { storeTestEvent } from '../../../../test/tickets/ticketFactories';
import { setTicketCancelled, setTicketCheckedIn, verifyTicket } from '../admissions';
import { setDoorListDeleted } from '../doorLists';
import { restoreItems, softDeleteCreations } from '../recentlyDeleted';

const FIXTURE_PATH = path.join(__dirname, '../../../../test/fixtures/version1/event.deckledoor');
const FIXTURE_PAYLOAD = 'TKT1.0b9f6c1e-52d7-4a38-9e41-7c2d8f5a6b03.K7QOI2BXWM4D.q-7_0Zr5Jm1cXw9uT3hLkP2sVd8aYb4nGf6eRi-_oUw';
const WITH_CHECK_IN = { shouldCheckIn: true };

async function startPhones(hostServices) {
    const host = startTicketStore(hostServices);
    const door = startTicketStore();
    const stubs = await storeTestEvent(host.services, ['Ada', 'Grace', '李明']);
    const firstList = await host.exportList();
    await door.importList(firstList);
    return { host, door, stubs, firstList };
}

function editFile(bytes, editText) {
    return new TextEncoder().encode(editText(new TextDecoder().decode(bytes)));
}

function advanceClock() {
    jest.useFakeTimers({ now: Date.now() + 1000, advanceTimers: true });
}

afterEach(() => jest.useRealTimers());

describe('verification', () => {
    test('a door list verifies a scanned ticket', async () => {
        const { door, stubs } = await startPhones();

        expect((await door.scanTicket(stubs[0])).status).toBe('valid');
    });

    test('a door list matches a typed code', async () => {
        const { door, stubs } = await startPhones();

        expect((await door.dispatch(verifyTicket({ code: stubs[0].code }))).status).toBe('codeMatches');
    });

    test.each([
        { id: '00000000-0000-4000-8000-000000000000' },
        { code: 'A'.repeat(12) },
        { signature: `${'A'.repeat(43)}=` },
    ])('a listed ticket with %j is invalid', async changes => {
        const { door, stubs } = await startPhones();

        expect((await door.scanTicket({ ...stubs[0], ...changes })).status).toBe('invalid');
    });

    test('a version 1 file verifies its ticket, with the check-in that was not undone', async () => {
        const door = startTicketStore();

        await door.importList(new Uint8Array(readFileSync(FIXTURE_PATH)));

        expect(await door.dispatch(verifyTicket({ text: FIXTURE_PAYLOAD }))).toMatchObject({
            usedAt: '2027-03-01T19:25:00.000Z',
        });
    });

    test('the file contains no id, code or signature', async () => {
        const { stubs, firstList } = await startPhones();
        const secrets = stubs.flatMap(stub => [stub.signature, ...createTicketPayload(stub).split('.').slice(1)]);
        const text = new TextDecoder().decode(firstList);

        expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
    });
});

describe('merge', () => {
    test('it transfers a check-in and a cancellation in both directions', async () => {
        const { host, door, stubs } = await startPhones();
        await door.scanTicket(stubs[0], WITH_CHECK_IN);
        await host.dispatch(setTicketCancelled(stubs[1].code, true));

        await host.importList(await door.exportList());
        await door.importList(await host.exportList());

        expect(await host.listStates()).toEqual(['checkedIn', 'cancelled', 'expected']);
        expect(await door.exportList()).toEqual(await host.exportList());
    });

    test('it transfers an undone check-in, which an older list does not restore', async () => {
        const { host, door, stubs } = await startPhones();
        await door.scanTicket(stubs[0], WITH_CHECK_IN);
        const olderList = await door.exportList();
        await host.importList(olderList);
        await host.dispatch(setTicketCheckedIn(stubs[0].code, false));

        await door.importList(await host.exportList());
        await door.importList(olderList);

        expect((await door.scanTicket(stubs[0])).status).toBe('valid');
    });

    test('it transfers the cancellation of a ticket in Recently Deleted', async () => {
        const { host, door, stubs } = await startPhones();
        await host.dispatch(setTicketCancelled(stubs[0].code, true));
        await host.dispatch(softDeleteCreations([stubs[0].id]));

        await door.importList(await host.exportList());

        expect((await door.scanTicket(stubs[0])).status).toBe('cancelled');
    });

    test('it transfers a deletion, which an older list does not undo', async () => {
        const { host, door, stubs, firstList } = await startPhones();
        await host.dispatch(softDeleteCreations([stubs[0].id]));

        await door.importList(await host.exportList());
        await door.importList(firstList);

        expect((await door.scanTicket(stubs[0])).status).toBe('unknown');
    });

    test('it transfers the restoration of a deleted ticket', async () => {
        const { host, door, stubs } = await startPhones();
        const deletedItems = await host.dispatch(softDeleteCreations([stubs[0].id]));
        await door.importList(await host.exportList());
        advanceClock();
        await host.dispatch(restoreItems(deletedItems));

        await door.importList(await host.exportList());

        expect((await door.scanTicket(stubs[0])).status).toBe('valid');
    });

    test('it does not restore a stub from Recently Deleted', async () => {
        const { host, stubs, firstList } = await startPhones();
        await host.dispatch(softDeleteCreations([stubs[0].id]));

        await host.importList(firstList);

        expect((await host.scanTicket(stubs[0])).status).toBe('unknown');
    });

    test.each(FAULT_CASES)('after a $fault on $platform, no check-in is lost and a second import completes it', faultCase =>
        injectFaultAtEachStep(faultCase, {
            async setUp(services) {
                const { host, door, stubs } = await startPhones(services);
                await host.scanTicket(stubs[0], WITH_CHECK_IN);
                await door.scanTicket(stubs[1], WITH_CHECK_IN);
                await door.scanTicket(stubs[2], WITH_CHECK_IN);
                await storeTestEvent(door.services, ['Late guest']);
                return startTicketStore(door.services).exportList();
            },
            runTask: (services, bytes) => startTicketStore(services).importList(bytes),
            async verifyState(services, { context: bytes }) {
                const host = startTicketStore(services);
                expect((await host.listStates())[0]).toBe('checkedIn');
                await host.importList(bytes);
                expect(await host.listStates()).toEqual(['checkedIn', 'checkedIn', 'checkedIn', 'expected']);
            },
        }),
    );
});

describe('a rejected file', () => {
    test.each([
        ['is empty', 'not-a-door-list', () => ''],
        ['is of another type', 'not-a-door-list', () => '%PDF-1.7'],
        ['is truncated', 'file-damaged', text => text.slice(0, -20)],
        ['has one changed character', 'file-damaged', text => text.replace('"Ada"', '"Adb"')],
        ['has a newer version', 'unsupported-version', text => text.replace(' 1 ', ' 2 ')],
    ])('that %s gives %s and stores nothing', async (_, code, editText) => {
        const { firstList } = await startPhones();
        const phone = startTicketStore();

        await expect(phone.importList(editFile(firstList, editText))).rejects.toMatchObject({ code });
        expect(await phone.services.keyValueStore.listKeys()).toEqual([]);
    });

    test('with a correct checksum and a malformed ticket gives file-damaged', async () => {
        const phone = startTicketStore();
        const bytes = await encodeDoorList(phone.services.crypto, { title: 'Party', date: '2027-03-01', tickets: [{}] });

        await expect(phone.importList(bytes)).rejects.toMatchObject({ code: 'file-damaged' });
    });
});

describe('a deleted door list', () => {
    async function deleteListAfterCheckIn() {
        const phones = await startPhones();
        const { door, stubs } = phones;
        await door.scanTicket(stubs[0], WITH_CHECK_IN);
        const [{ tickets }] = await door.listEvents();
        await door.dispatch(setDoorListDeleted(tickets[0].doorListId, true));
        return phones;
    }

    test('verifies no ticket', async () => {
        const { door, stubs } = await deleteListAfterCheckIn();

        expect((await door.scanTicket(stubs[0])).status).toBe('unknown');
    });

    test.each([
        ['Restore', ({ door }) => door.dispatch(restoreItems(selectDeletedItems(door.store.getState())))],
        ['a second import', ({ door, firstList }) => door.importList(firstList)],
    ])('is restored with its check-ins by %s', async (_, restoreList) => {
        const phones = await deleteListAfterCheckIn();

        await restoreList(phones);

        expect((await phones.door.scanTicket(phones.stubs[0])).status).toBe('used');
    });
});
