import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { PRIVATE_LOCK_ID, PRIVATE_LOCK_RECORD } from '~/storage/privateLockRecord';
import { writeRecords } from '~/storage/records';
import { createTicketPayload } from '~/tickets/payload';

import { createTestLetter } from '../../../../test/letters/letterFactories';
import { listLetterTitles, renderLetters } from '../../../../test/letters/letterScreens';
import { listDataKeys } from '../../../../test/listDataKeys';
import { pressButtons, pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { findVerificationTitle, openScanner, scanCode } from '../../../../test/tickets/ticketActions';
import { storeTestTicket } from '../../../../test/tickets/ticketFactories';

async function deleteTicket({ isDiskFull = false } = {}) {
    const services = createTestServices();
    const stub = await storeTestTicket(services);
    const { user } = await renderApp({ services });
    services.keyValueStore.setDiskFull(isDiskFull);
    await pressButtons(user, ['Album', /^Photo Ticket, /, 'Delete creation']);
    return { user, services, stub };
}

async function scanFromAlbum({ user, services, stub }) {
    await pressControl(user, 'Back');
    await openScanner(user);
    await scanCode(services, createTicketPayload(stub));
    return findVerificationTitle();
}

async function openWithDeletedLetters(ageDaysByTitle) {
    const letters = Object.entries(ageDaysByTitle).map(([title, ageDays]) =>
        createTestLetter({ title, deletedAt: subHours(new Date(), 24 * ageDays).toISOString() }),
    );
    const app = await renderLetters({ letters });
    await pressControl(app.user, 'Recently Deleted');
    return app;
}

test('a deleted ticket scans as Unknown', async () => {
    const app = await deleteTicket();
    await screen.findByText('Nothing here yet');

    expect(await scanFromAlbum(app)).toBe('Unknown');
});

test('a restored ticket scans as Valid again', async () => {
    const app = await deleteTicket();

    await pressButtons(app.user, ['Recently Deleted', 'Midsummer', 'Restore']);
    await screen.findByText('Nothing deleted');
    await pressControl(app.user, 'Back');

    expect(await scanFromAlbum(app)).toBe('Valid');
});

test('Delete now removes a ticket with its stub and files, on a full disk too', async () => {
    const { user, services } = await deleteTicket();
    await pressControl(user, 'Recently Deleted');
    services.keyValueStore.setDiskFull(true);

    await pressButtons(user, ['Midsummer', 'Delete now', 'Delete for good']);

    await screen.findByText('Deleted for good');
    expect([...listDataKeys(services.keyValueStore), ...services.mediaStore.files.keys()]).toEqual(['purgeSchedule:app']);
});

describe('Delete on a full disk', () => {
    test('frees the space after a confirmation', async () => {
        const { user, services } = await deleteTicket({ isDiskFull: true });

        await pressControl(user, 'Delete for good');

        await screen.findByText('Deleted for good');
        expect([...listDataKeys(services.keyValueStore), ...services.mediaStore.files.keys()]).toEqual([]);
    });

    test('changes nothing after Cancel', async () => {
        const app = await deleteTicket({ isDiskFull: true });

        await pressButtons(app.user, ['Cancel', 'Back']);

        expect(await scanFromAlbum(app)).toBe('Valid');
    });
});

test('items are listed newest first, with their remaining days', async () => {
    await openWithDeletedLetters({ Winter: 29, Spring: 0 });

    const statuses = await screen.findAllByText(/ left$/);

    expect(statuses.map(status => status.props.children)).toEqual(['Draft · 30 days left', 'Draft · 1 day left']);
});

test('Restore returns one letter to its tab', async () => {
    const { user } = await openWithDeletedLetters({ Winter: 1, Spring: 0 });

    await pressControl(user, 'Restore Winter');
    await screen.findByText('Restored to Drafts');
    await pressControl(user, 'Back');

    expect(await listLetterTitles(user, 'Drafts')).toEqual(['Winter']);
});

test('Delete all empties the list after a confirmation', async () => {
    const { user } = await openWithDeletedLetters({ Winter: 1, Spring: 0 });

    await pressControl(user, 'Delete all');
    await screen.findByText('Delete 2 items for good?');
    await pressControl(user, 'Delete for good');

    expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

describe('while Private is locked', () => {
    async function openWithLockedLetter() {
        const services = createTestServices();
        await writeRecords(services.keyValueStore, [
            { recordType: PRIVATE_LOCK_RECORD, record: { id: PRIVATE_LOCK_ID, isEnabled: true } },
        ]);
        const deletedAt = new Date().toISOString();
        const letters = [
            createTestLetter({ title: 'Diary', status: 'private', deletedAt }),
            createTestLetter({ deletedAt }),
        ];
        const { user } = await renderLetters({ letters, services });
        await pressControl(user, 'Recently Deleted');
        await screen.findByText('Private letters are hidden.');
        return user;
    }

    test('a deleted private letter is not shown', async () => {
        await openWithLockedLetter();

        expect(screen.queryByText('Diary', { includeHiddenElements: true })).toBeNull();
    });

    test('Delete all does not purge a private letter', async () => {
        const user = await openWithLockedLetter();

        await pressButtons(user, ['Delete all', 'Delete for good']);
        await screen.findByText('Deleted for good');
        await pressControl(user, 'Unlock');

        expect(await screen.findByRole('button', { name: 'Restore Diary' })).toBeOnTheScreen();
    });
});
