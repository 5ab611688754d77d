import { screen } from '@testing-library/react-native';

import { MAX_DOOR_LIST_BYTES } from '~/storage/doorListFile';

import { pressButtons, pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { fillField } from '../../../../test/tickets/ticketActions';
import { storeTestEvent } from '../../../../test/tickets/ticketFactories';

async function openEvent() {
    const services = createTestServices();
    await storeTestEvent(services, ['Ada', 'Zoë', '李明']);
    const { user } = await renderApp({ services });
    await pressControl(user, 'Ticket Stubs');
    await pressControl(user, /^Reunion, .*0 of 3 arrived$/);
    await screen.findByLabelText('Search guests');
    return { user, services };
}

test('the search finds a guest without the accent', async () => {
    await openEvent();

    fillField('Search guests', 'zoe');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Check in Zoë');
});

test('a check-in from the search results shows in the full list', async () => {
    const { user } = await openEvent();
    fillField('Search guests', 'Zoë');

    await pressControl(user, 'Check in Zoë', 'checkbox');
    await pressControl(user, 'Clear search');

    expect(await screen.findByRole('checkbox', { name: 'Check in Zoë', checked: true })).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 arrived')).toBeOnTheScreen();
});

test('the guest count excludes a cancelled ticket', async () => {
    const { user } = await openEvent();

    await pressButtons(user, [/^Ada, /, 'Cancel ticket', 'Close']);

    expect(await screen.findByText('0 of 2 arrived')).toBeOnTheScreen();
});

test('a ticket is marked as shared unless the share sheet is dismissed', async () => {
    const { user, services } = await openEvent();
    jest.spyOn(services.sharing, 'shareFiles').mockResolvedValueOnce(false);

    await pressControl(user, 'Share the ticket of Ada');
    await pressControl(user, 'Share the ticket of Zoë');

    expect(await screen.findByRole('button', { name: /^Zoë, .*Shared$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Ada, .*Shared$/ })).not.toBeOnTheScreen();
});

test('an oversized door list is rejected with a message', async () => {
    const { user, services } = await openEvent();
    services.documentPicker.queueDocument({ fileName: 'film.mp4', bytes: new Uint8Array(MAX_DOOR_LIST_BYTES + 1) });

    await pressControl(user, 'Door list');
    await pressControl(user, 'Open the other phone’s list');

    expect(await screen.findByText(/too large for a door list/)).toBeOnTheScreen();
});

test('one Restore in Recently Deleted restores every ticket of a deleted event', async () => {
    const { user } = await openEvent();
    await pressControl(user, 'Delete event');
    await screen.findByRole('heading', { name: 'Your wallet is empty' });

    await pressButtons(user, ['Back', 'Album', 'Recently Deleted', 'Restore Reunion']);

    expect(await screen.findByRole('heading', { name: 'Nothing deleted' })).toBeOnTheScreen();
});
