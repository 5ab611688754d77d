import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadDeviceKey } from '~/storage/deviceKey';
import { readAllRecords, readRecord } from '~/storage/records';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { createTicketPayload } from '~/tickets/payload';
import { createTicketSignature } from '~/tickets/signature';
import { verifyTicketPayload } from '~/tickets/verification';

import { photoTicketTool } from '..';
import { getEditor, openTool, saveCreation, waitForEditor } from '../../../../test/editor/editorActions';
import { pressControl } from '../../../../test/renderApp';
import { fillField } from '../../../../test/tickets/ticketActions';

async function saveTicket(user, services) {
    const creation = await saveCreation(user, services);
    return readRecord(services.keyValueStore, TICKET_STUB_RECORD, creation.id);
}

async function listStatuses({ crypto, keyValueStore }, tickets) {
    const { records } = await readAllRecords(keyValueStore, TICKET_STUB_RECORD);
    return tickets.map(ticket => verifyTicketPayload(crypto, createTicketPayload(ticket), records).status);
}

test('the stub holds the trimmed fields, signed with the device key', async () => {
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

test('the preview carries the code and signature that are saved', async () => {
    const { user, services } = await openTool(photoTicketTool);
    fillField('Title', 'Midsummer');
    const { artwork } = await getEditor().resolveArtwork();

    expect(await saveTicket(user, services)).toMatchObject(artwork.params.identity);
});

test('Edit again makes a new ticket and leaves the first one valid', async () => {
    const { user, services } = await openTool(photoTicketTool);
    fillField('Title', 'Midsummer');
    const firstStub = await saveTicket(user, services);

    await pressControl(user, 'Edit again');
    await waitForEditor();
    fillField('Title', 'Midwinter');
    const secondStub = await saveTicket(user, services);

    expect(secondStub.code).not.toBe(firstStub.code);
    expect(await listStatuses(services, [firstStub, secondStub])).toEqual(['valid', 'valid']);
});

test('a secure store that throws blocks the export until it works again', async () => {
    const { user, services } = await openTool(photoTicketTool);
    services.secureStore.setLocked(true);
    fillField('Title', 'Midsummer');

    await pressControl(user, 'Export');
    expect(await screen.findByText(/can’t be signed/)).toBeOnTheScreen();
    services.secureStore.setLocked(false);

    expect((await saveTicket(user, services)).title).toBe('Midsummer');
});

test('an empty title is an error only after the field has been visited', async () => {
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
