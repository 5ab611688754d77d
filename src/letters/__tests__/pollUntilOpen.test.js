import { pollUntilOpen } from '../pollUntilOpen';

const OPENS_AT = '2027-03-01T09:00:00.000Z';
const OPEN_DATA = { ciphertext: 'text' };

function createSchedule(remainingMs) {
    return { opensAt: OPENS_AT, serverTime: new Date(Date.parse(OPENS_AT) - remainingMs).toISOString() };
}

function startPolling(remainingMs, signal) {
    const options = { fetchData: jest.fn().mockResolvedValue(OPEN_DATA), onTick: jest.fn(), signal };
    return { ...options, result: pollUntilOpen(createSchedule(remainingMs), options) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['2020-01-01', '2040-01-01'])('counts down by the server time on a device whose date is %s', async deviceDate => {
    jest.setSystemTime(new Date(deviceDate));
    const { result, onTick } = startPolling(2000);

    await jest.runAllTimersAsync();

    expect(onTick.mock.calls.flat()).toEqual([2000, 1000, 0]);
    expect(await result).toBe(OPEN_DATA);
});

test('requests the server time after the device clock is set', async () => {
    const { fetchData, onTick } = startPolling(600_000);
    fetchData.mockResolvedValueOnce(createSchedule(599_000));

    jest.setSystemTime(Date.now() - 3_600_000);
    await jest.advanceTimersByTimeAsync(1000);

    expect(onTick.mock.calls.flat()).toEqual([600_000, 599_000]);
});

test('ticks with null and retries while the server does not respond', async () => {
    const { result, fetchData, onTick } = startPolling(1000);
    fetchData.mockResolvedValueOnce(null).mockResolvedValueOnce(null);

    await jest.runAllTimersAsync();

    expect(onTick.mock.calls.flat()).toEqual([1000, 0, null, null]);
    expect(await result).toBe(OPEN_DATA);
});

test('an aborted signal ends the countdown without a request', async () => {
    const controller = new AbortController();
    const { result, fetchData } = startPolling(600_000, controller.signal);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await result).toBeNull();
    expect(fetchData).not.toHaveBeenCalled();
});
