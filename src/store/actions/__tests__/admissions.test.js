import { startTicketStore } from '../../../../test/tickets/startTicketStore';
import { storeTestEvent, storeTestTicket } from '../../../../test/tickets/ticketFactories';
import { setTicketCancelled } from '../admissions';

const WITH_CHECK_IN = { shouldCheckIn: true };

let phone;
let stub;

beforeEach(async () => {
    phone = startTicketStore();
    [stub] = await storeTestEvent(phone.services, ['Ada']);
});

afterEach(() => jest.restoreAllMocks());

test('of two simultaneous scans of one ticket, only the first admits', async () => {
    const results = await Promise.all([phone.scanTicket(stub, WITH_CHECK_IN), phone.scanTicket(stub, WITH_CHECK_IN)]);

    expect(results.map(result => result.status)).toEqual(['valid', 'used']);
});

test('a cancelled ticket scans as cancelled', async () => {
    await phone.dispatch(setTicketCancelled(stub.code, true));

    expect((await phone.scanTicket(stub, WITH_CHECK_IN)).status).toBe('cancelled');
});

test('a ticket that was scanned while cancelled is valid once the cancellation is undone', async () => {
    await phone.dispatch(setTicketCancelled(stub.code, true));
    await phone.scanTicket(stub, WITH_CHECK_IN);

    await phone.dispatch(setTicketCancelled(stub.code, false));

    expect((await phone.scanTicket(stub)).status).toBe('valid');
});

test('a check-in on scan that cannot be saved is reported with the result', async () => {
    phone.services.keyValueStore.setDiskFull(true);

    expect(await phone.scanTicket(stub, WITH_CHECK_IN)).toMatchObject({
        status: 'valid',
        checkInError: { code: 'disk-full' },
    });
});

test.each([
    ['2020-02-29T23:00', '2020-03-01', 'valid'],
    ['2020-03-01T00:30', null, 'used'],
    ['2020-03-02T01:30', null, 'used'],
    ['2020-03-02T09:00', '2020-03-01', 'valid'],
])('at %s a ticket for 1 March has otherDate %s, and its next scan is %s', async (localTime, otherDate, nextStatus) => {
    const marchStub = await storeTestTicket(phone.services, { date: '2020-03-01' });
    jest.spyOn(Date, 'now').mockReturnValue(new Date(localTime).getTime());

    expect(await phone.scanTicket(marchStub, WITH_CHECK_IN)).toMatchObject({ status: 'valid', otherDate });
    expect((await phone.scanTicket(marchStub)).status).toBe(nextStatus);
});
