import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadDeviceKey } from '~/storage/deviceKey';
import { readRecord } from '~/storage/records';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { createTicketSignature } from '~/tickets/signature';

import { photoTicketTool } from '..';
import { getEditor, openTool, saveCreation, waitForEditor } from '../../../../test/editor/editorActions';
import { pressButtons, pressControl } from '../../../../test/renderApp';
import { startTicketStore } from '../../../../test/tickets/startTicketStore';
import { fillField } from '../../../../test/tickets/ticketActions';

async function openGuestList(user) {
    await pressControl(user, 'Guests', 'tab');
    await pressControl(user, 'Add a guest list');
}

async function saveTicket(user, services) {
    const creation = await saveCreation(user, services);
    return readRecord(services.keyValueStore, TICKET_STUB_RECORD, creation.id);
}

test('the stub contains the trimmed fields, signed with the device key', async () => {
    const { user, services } = await openTool(photoTicketTool);
    fillField('Title', ' Midsummer ');
    fillField('Seat', 'F12 ');
    await pressControl(user, /^Date, /);
    fillField('Selected date', '2027-03-01');
    fireEvent.press(screen.getByText('OK'));

    const stub = await saveTicket(user, services);

    const signature = await createTicketSignature(services.crypto, (await loadDeviceKey(services)).secret, stub);
    expect(stub).toMatchObject({ title: 'Midsummer', date: '2027-03-01', seat: 'F12', venue: null, signature });
});

test('the preview has the code and signature that are saved', async () => {
    const { user, services } = await openTool(photoTicketTool);
    fillField('Title', 'Midsummer');
    const { artwork } = await getEditor().resolveArtwork();

    expect(await saveTicket(user, services)).toMatchObject(artwork.params.identity);
});

test.each([
    ['Cancel old ticket', ['cancelled', 'expected']],
    ['Keep both valid', ['expected', 'expected']],
])('Edit again with a new title and %s leaves the tickets %j', async (choiceTitle, expectedStates) => {
    const { user, services } = await openTool(photoTicketTool);
    fillField('Title', 'Midsummer');
    await saveTicket(user, services);
    await pressControl(user, 'Edit again');
    await waitForEditor();
    fillField('Title', 'Midwinter');

    await pressControl(user, 'Export');
    await pressControl(user, choiceTitle, 'radio');
    await pressControl(user, 'Save to Photos and Album');
    await screen.findByLabelText('Edit again');

    expect(await startTicketStore(services).listStates()).toEqual(expectedStates);
});

describe('the export of a quantity of 3', () => {
    async function exportThreeTickets() {
        const { user, services } = await openTool(photoTicketTool);
        fillField('Title', 'Midsummer');
        await openGuestList(user);
        await pressControl(user, 'By quantity', 'radio');
        fillField('Number of tickets', '3');
        await pressButtons(user, ['Add 3 tickets', 'Export all', 'Save to Album']);
        return { services, arrivalsText: await screen.findByText(/ arrived$/) };
    }

    test('opens an event of 3 tickets', async () => {
        const { arrivalsText } = await exportThreeTickets();

        expect(arrivalsText).toHaveTextContent('0 of 3 arrived');
    });

    test('saves no ticket to Photos', async () => {
        const { services } = await exportThreeTickets();

        expect(services.photoLibrary.savedImages).toEqual([]);
    });
});

test('a pasted list is kept when its discard is cancelled', async () => {
    const { user, services } = await openTool(photoTicketTool);
    await services.clipboard.copyText('1. Hopper, Grace');
    await openGuestList(user);
    await pressControl(user, 'Paste');
    await screen.findByDisplayValue('1. Hopper, Grace');

    await pressButtons(user, ['Close', 'Cancel']);

    expect(await screen.findByDisplayValue('1. Hopper, Grace')).toBeOnTheScreen();
    expect(screen.getByText('Hopper, Grace')).toBeOnTheScreen();
});

test('the export is blocked only while the secure store is locked', async () => {
    const { user, services } = await openTool(photoTicketTool);
    services.secureStore.setLocked(true);
    fillField('Title', 'Midsummer');

    await pressControl(user, 'Export');
    expect(await screen.findByText(/can’t be signed/)).toBeOnTheScreen();
    services.secureStore.setLocked(false);

    expect((await saveTicket(user, services)).title).toBe('Midsummer');
});

test('an empty title is an error only after its field loses focus', async () => {
    await openTool(photoTicketTool);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(await screen.findByRole('alert')).toHaveTextContent('Title can’t be empty.');
});

test('Undo removes an over-long venue and its error', async () => {
    const { user } = await openTool(photoTicketTool);
    fillField('Venue', `${'x'.repeat(40)}👨‍👩‍👧`);
    expect(await screen.findByRole('alert')).toHaveTextContent('Venue: 1 character too many.');

    await pressControl(user, 'Undo');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('');
});
