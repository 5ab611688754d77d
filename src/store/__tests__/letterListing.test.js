import { deleteLetter } from '~/store/actions/letterDeletion';
import { revokeLink, sendLetter } from '~/store/actions/letterDelivery';
import { refreshSentLetters } from '~/store/actions/letterListing';
import { userChanged } from '~/store/reducers/account';
import { selectLinkStatus, selectListingErrorCode, selectUnmatchedLinks } from '~/store/reducers/letterListing';

import { createSentLetter, createServerDocument, createTestLetter } from '../../../test/letters/letterFactories';
import { sendWithLostReply } from '../../../test/letters/sendWithLostReply';
import { startLetterDevice } from '../../../test/letters/startLetterStore';

const HOUR_MS = 60 * 60 * 1000;

const getTimeFromNow = offsetMs => new Date(Date.now() + offsetMs).toISOString();

/** Refreshes, and resolves with the newest letter's link status and open count. */
async function refreshLinkStatus({ dispatch, getState, listLetters }) {
    await dispatch(refreshSentLetters());
    const [letter] = listLetters();
    return { ...selectLinkStatus(getState(), letter), openCount: letter.openCount };
}

/** Runs `task` after the server has read the next listing, and before its response arrives. */
function runDuringListing({ services: { sharedLetters } }, task) {
    const { listSharedLetters } = sharedLetters;
    jest.spyOn(sharedLetters, 'listSharedLetters').mockImplementationOnce(query => listSharedLetters(query).finally(task));
}

describe('the open count', () => {
    test('is stored for every letter, across pages, and leaves updatedAt unchanged', async () => {
        const letters = Array.from({ length: 501 }, () => createSentLetter({ openCount: 1 }));
        const { dispatch, listLetters, server } = await startLetterDevice(letters);
        server.letters.forEach(sharedLetter => (sharedLetter.openCount = 2));

        await dispatch(refreshSentLetters());

        const summaries = listLetters().map(({ openCount, revoked, updatedAt }) => `${openCount} ${revoked} ${updatedAt}`);
        expect(new Set(summaries)).toEqual(new Set([`2 false ${letters[0].updatedAt}`]));
    });

    test('of a revoked letter is final', async () => {
        const letter = createSentLetter();
        const device = await startLetterDevice([letter]);
        await device.services.sharedLetters.recordLetterOpen(letter.remoteId);
        await device.dispatch(revokeLink(letter));

        expect(await refreshLinkStatus(device)).toMatchObject({ openCount: 1, isOpenCountKnown: true });
    });

    test('is unknown after a failed refresh', async () => {
        const device = await startLetterDevice([createSentLetter()]);
        await device.dispatch(refreshSentLetters());
        device.server.setFailureCode('server-error');

        await expect(device.dispatch(refreshSentLetters())).rejects.toMatchObject({ code: 'server-error' });

        const linkStatus = selectLinkStatus(device.getState(), device.listLetters()[0]);
        expect(linkStatus).toMatchObject({ deliveryState: 'active', isOpenCountKnown: false });
        expect(selectListingErrorCode(device.getState())).toBe('server-error');
    });
});

describe('the state of a link', () => {
    test.each([
        ['revoked', 'was deleted on another phone', null],
        ['expired', 'was removed by the TTL policy', getTimeFromNow(-HOUR_MS)],
    ])('is %s, with an unknown open count, when its document %s', async (deliveryState, _, expiresAt) => {
        const device = await startLetterDevice([createSentLetter({ expiresAt })]);
        device.server.letters.clear();

        expect(await refreshLinkStatus(device)).toMatchObject({ deliveryState, isOpenCountKnown: false });
    });

    test.each([
        ['active', 'ahead', -HOUR_MS],
        ['expired', 'behind', HOUR_MS],
    ])("is %s by the server's clock when the phone's is %s", async (deliveryState, _, offsetMs) => {
        const device = await startLetterDevice([createSentLetter({ expiresAt: getTimeFromNow(offsetMs) })]);
        device.server.setClockOffset(2 * offsetMs);

        expect(await refreshLinkStatus(device)).toMatchObject({ deliveryState });
    });

    test('stays active when another account sent it', async () => {
        const device = await startLetterDevice([createSentLetter({ ownerId: 'other-user' })]);

        expect(await refreshLinkStatus(device)).toMatchObject({ deliveryState: 'active', isOpenCountKnown: false });
    });

    test('stays active when it is sent during a listing', async () => {
        const device = await startLetterDevice([createTestLetter({ id: 'draft' })]);
        runDuringListing(device, () => device.dispatch(sendLetter({ letterId: 'draft' })));

        expect(await refreshLinkStatus(device)).toMatchObject({ deliveryState: 'active' });
    });

    test('is unchanged when the account changes during a listing', async () => {
        const device = await startLetterDevice([createSentLetter()]);
        device.server.letters.clear();
        runDuringListing(device, () => device.dispatch(userChanged({ uid: 'other-user' })));

        expect(await refreshLinkStatus(device)).toMatchObject({ deliveryState: 'active' });
    });
});

test('a refresh that finds no change writes nothing', async () => {
    const { dispatch, services } = await startLetterDevice([createSentLetter(), createSentLetter({ revoked: true })]);
    await dispatch(refreshSentLetters());
    const writeSpy = jest.spyOn(services.keyValueStore, 'setItems');

    await dispatch(refreshSentLetters());

    expect(writeSpy).not.toHaveBeenCalled();
});

test('the unmatched links are the active ones without a letter, an upload or a queued delete', async () => {
    const letters = [createSentLetter(), createSentLetter({ id: 'deleted' }), createTestLetter({ id: 'draft' })];
    const device = await startLetterDevice(letters);
    await sendWithLostReply(device, { letterId: 'draft' });
    device.server.letters.set('working', createServerDocument(createSentLetter()));
    device.server.letters.set('revoked', createServerDocument(createSentLetter({ revoked: true })));

    await device.dispatch(refreshSentLetters());
    await device.dispatch(deleteLetter('deleted'));

    expect(selectUnmatchedLinks(device.getState())).toMatchObject([{ id: 'working' }]);
});
