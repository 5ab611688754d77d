import { act, fireEvent, screen } from '@testing-library/react-native';

import { SIGNAL_COLORS } from '~/global/theme';
import { formatTicketCode } from '~/tickets/code';
import { createTicketPayload } from '~/tickets/payload';

import { publishLetter } from '../../../../test/letters/publishLetter';
import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { fillField, findVerificationTitle, openScanner, scanCode } from '../../../../test/tickets/ticketActions';
import { storeTestEvent, storeTestTicket } from '../../../../test/tickets/ticketFactories';

async function renderScanner(services) {
    const { user } = await renderApp({ services });
    await openScanner(user);
    return user;
}

async function renderScannerWithTicket() {
    const services = createTestServices();
    const [stub, otherStub] = await storeTestEvent(services, ['Ada', 'Grace']);
    return { user: await renderScanner(services), services, stub, otherStub, payload: createTicketPayload(stub) };
}

async function submitTypedCode(user, typedText) {
    await pressControl(user, 'Type the code');
    fillField('Ticket code', typedText);
    await pressControl(user, 'Check code');
}

afterEach(() => jest.restoreAllMocks());

test("another device's ticket is Unknown", async () => {
    const { services } = await renderScannerWithTicket();

    await scanCode(services, createTicketPayload(await storeTestTicket(createTestServices())));

    expect(await findVerificationTitle()).toBe('Unknown');
    expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
    expect(services.haptics.playedEffects.at(-1)).toBe('error');
});

test('a ticket that stays in view for five seconds gives one result and one haptic', async () => {
    const { user, services, payload } = await renderScannerWithTicket();
    const startTimeMs = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(startTimeMs);
    await scanCode(services, payload);
    await pressControl(user, 'Check another ticket');

    for (let elapsedMs = 100; elapsedMs <= 5000; elapsedMs += 100) {
        clock.mockReturnValue(startTimeMs + elapsedMs);
        await scanCode(services, payload);
    }

    expect(screen.queryByRole('heading', { name: 'Valid' })).not.toBeOnTheScreen();
    expect(services.haptics.playedEffects.filter(effect => effect !== 'tap')).toEqual(['success']);
});

test('a checked-in ticket is Already used after a restart, in red, with its time and the alarm', async () => {
    const { user, services, payload } = await renderScannerWithTicket();
    await scanCode(services, payload);
    await pressControl(user, 'Check in');
    const checkInText = (await screen.findByText(/^Checked in at \d\d:\d\d/)).props.children;

    await openScanner((await restartApp(services)).user);
    await scanCode(services, payload);

    expect(await findVerificationTitle()).toBe('Already used');
    expect(screen.getByTestId('status-banner')).toHaveStyle({ backgroundColor: SIGNAL_COLORS.error.background });
    expect(screen.getByText(checkInText)).toBeOnTheScreen();
    expect(services.haptics.playedEffects.at(-1)).toBe('alarm');
    expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
});

test('a check-in that cannot be saved shows an error and keeps the button enabled', async () => {
    const { user, services, payload } = await renderScannerWithTicket();
    await scanCode(services, payload);
    services.keyValueStore.setDiskFull(true);

    await pressControl(user, 'Check in');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Check in', disabled: false })).toBeOnTheScreen();
});

test('a code typed in lower case with a space and a hyphen gives Code matches', async () => {
    const { user, stub } = await renderScannerWithTicket();

    await submitTypedCode(user, formatTicketCode(stub.code).toLowerCase().replace('-', ' '));

    expect(await findVerificationTitle()).toBe('Code matches');
    expect(screen.getByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
    expect(screen.getByText('Seat A1')).toBeOnTheScreen();
});

test('the typed code of a checked-in ticket is Already used, with the alarm', async () => {
    const { user, services, stub, payload } = await renderScannerWithTicket();
    await scanCode(services, payload);
    await pressControl(user, 'Check in');

    await submitTypedCode(user, stub.code);

    expect(await findVerificationTitle()).toBe('Already used');
    expect(services.haptics.playedEffects.at(-1)).toBe('alarm');
});

test('a mistyped code suggests a typo, and stays in its field', async () => {
    const { user } = await renderScannerWithTicket();

    await submitTypedCode(user, 'AAAA-AAAA-AAAA');

    expect(await screen.findByRole('alert')).toHaveTextContent(/typo/);
    expect(screen.getByLabelText('Ticket code')).toHaveDisplayValue('AAAA-AAAA-AAAA');
});

test('with Check in on scan, consecutive guests are checked in without a tap', async () => {
    const { services, payload, otherStub } = await renderScannerWithTicket();
    await act(async () => fireEvent(screen.getByLabelText('Check in on scan'), 'valueChange', true));

    await scanCode(services, payload);
    await scanCode(services, createTicketPayload(otherStub));

    expect(await screen.findByText('2 of 2 arrived')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Grace' })).toBeOnTheScreen();
});

test('a ticket for another day shows its date, without the success haptic', async () => {
    const services = createTestServices();
    const stub = await storeTestTicket(services, { date: '2020-03-01' });
    await renderScanner(services);

    await scanCode(services, createTicketPayload(stub));

    expect(await screen.findByText('It is for Sunday 1 March 2020.')).toBeOnTheScreen();
    expect(services.haptics.playedEffects.at(-1)).toBe('error');
});

test('an incomplete typed code shows an error beside its field', async () => {
    const user = await renderScanner(createTestServices());

    await submitTypedCode(user, 'ABCD-EFGH');

    expect(await screen.findByRole('alert')).toHaveTextContent(/12 letters and digits/);
});

test('a code can be typed without camera permission', async () => {
    const services = createTestServices();
    const stub = await storeTestTicket(services);
    services.camera.setPermission('denied');
    const { user } = await renderApp({ services });

    await pressControl(user, 'Scan & Verify');
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    await submitTypedCode(user, stub.code);

    expect(await findVerificationTitle()).toBe('Code matches');
});

test("a letter's QR code opens the reader", async () => {
    const services = createTestServices();
    await renderScanner(services);

    await scanCode(services, (await publishLetter(services)).link);

    expect(await screen.findByRole('button', { name: 'Open the letter' })).toBeOnTheScreen();
});

test('a ticket whose creation record is corrupt is still Valid', async () => {
    const services = createTestServices();
    const stub = await storeTestTicket(services);
    await services.keyValueStore.setItems([[`creation:${stub.creationId}`, '{"truncated']]);
    await renderScanner(services);

    await scanCode(services, createTicketPayload(stub));

    expect(await findVerificationTitle()).toBe('Valid');
});
