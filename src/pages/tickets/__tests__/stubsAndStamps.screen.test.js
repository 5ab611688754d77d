import { screen, waitFor } from '@testing-library/react-native';

import { createTicketPayload } from '~/tickets/payload';

import { listDataKeys } from '../../../../test/listDataKeys';
import { pressButtons, pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { fillField, findVerificationTitle, openScanner, scanCode } from '../../../../test/tickets/ticketActions';
import { storeTestStamp, storeTestTicket } from '../../../../test/tickets/ticketFactories';

const STUBS = {
    title: 'Ticket Stubs',
    name: 'Midsummer',
    emptyTitle: 'Your wallet is empty',
    storeRecord: storeTestTicket,
    getExpectedSharing: () => ({ sharedFileGroups: [[expect.stringMatching(/Ticket.*\d\.png$/)]] }),
};
const STAMPS = {
    title: 'Stamp Collection',
    name: 'Tulips',
    emptyTitle: 'No stamps yet',
    storeRecord: storeTestStamp,
    getExpectedSharing: bytes => ({ sharedFiles: [{ bytes, mimeType: 'image/png' }] }),
};

async function openRecord({ title, name, storeRecord }, fields) {
    const services = createTestServices();
    const record = await storeRecord(services, fields);
    const { user } = await renderApp({ services });
    await pressControl(user, title);
    await pressControl(user, new RegExp(`^${name}, `));
    return { user, services, record };
}

async function submitName(user, name) {
    await pressControl(user, 'Rename');
    fillField('Name', name);
    await pressControl(user, 'Save name');
}

async function expectEmptyStorage({ keyValueStore, mediaStore }) {
    await waitFor(() => expect([...listDataKeys(keyValueStore), ...mediaStore.files.keys()]).toEqual(['purgeSchedule:app']));
}

describe.each([STUBS, STAMPS])('$title', list => {
    test('a new name is listed, also after a restart', async () => {
        const { user, services } = await openRecord(list);

        await submitName(user, ' 夏天 🎉 ');
        await screen.findByRole('heading', { name: '夏天 🎉' });

        await pressControl((await restartApp(services)).user, list.title);
        expect(await screen.findByRole('button', { name: /^夏天 🎉, .*1 Mar 2027/ })).toBeOnTheScreen();
    });

    test('Share sends the full image', async () => {
        const { user, services, record } = await openRecord(list);
        const bytes = await services.mediaStore.readFile(`${record.creationId}.png`);

        await pressControl(user, 'Share');

        await waitFor(() => expect(services.sharing).toMatchObject(list.getExpectedSharing(bytes)));
    });

    test('Save adds the full image to Photos', async () => {
        const { user, services, record } = await openRecord(list);
        const bytes = await services.mediaStore.readFile(`${record.creationId}.png`);

        await pressControl(user, 'Save to Photos');

        await screen.findByText('Saved to Photos');
        expect(services.photoLibrary.savedImages).toMatchObject([{ bytes }]);
    });

    test('a delete leaves the empty state', async () => {
        const { user } = await openRecord(list);

        await pressControl(user, `Delete ${list.name}`);

        expect(await screen.findByRole('heading', { name: list.emptyTitle })).toBeOnTheScreen();
    });
});

test('a delete in the Album and then Delete all leave no stub, stamp or file', async () => {
    const services = createTestServices();
    await storeTestTicket(services);
    await storeTestStamp(services);
    const { user } = await renderApp({ services });

    await pressButtons(user, ['Album', 'Select', 'Select all', 'Delete selected']);
    await screen.findByText(/1 ticket stub.*1 stamp/);
    await pressButtons(user, ['Recently Deleted', 'Delete all', 'Delete for good']);

    await expectEmptyStorage(services);
});

test("a renamed stub's printed ticket is still Valid", async () => {
    const { user, services, record } = await openRecord(STUBS);
    await submitName(user, 'The best night');
    await pressControl(user, 'Close');
    await pressControl(user, 'Back');
    await openScanner(user);

    await scanCode(services, createTicketPayload(record));

    expect(await findVerificationTitle()).toBe('Valid');
    expect(screen.getByRole('heading', { name: 'The best night' })).toBeOnTheScreen();
});

test('a name of 41 characters is rejected beside its field', async () => {
    const { user } = await openRecord(STUBS);

    await submitName(user, 'x'.repeat(41));

    expect(await screen.findByRole('alert')).toHaveTextContent('Shorten the name to 40 characters.');
});

test("a blank name restores the ticket's title", async () => {
    const { user } = await openRecord({ ...STUBS, name: 'Old name' }, { displayName: 'Old name' });

    await submitName(user, '  ');

    expect(await screen.findByRole('heading', { name: 'Midsummer' })).toBeOnTheScreen();
});

test('a check-in can be undone from the wallet', async () => {
    const { user } = await openRecord(STUBS, { checkIns: [{ at: '2027-03-01T19:30:00.000Z', isUndone: false }] });

    await pressControl(user, 'Undo check-in');
    await pressControl(user, 'Close');

    expect(await screen.findByLabelText('Midsummer, 1 Mar 2027 · Boathouse · Seat F12')).toBeOnTheScreen();
});
