import { decryptLetter } from '~/letters/cipher';
import { getDeliveryState } from '~/letters/delivery';
import { convertToBase64Url } from '~/letters/link';
import { sendDeliveryRequests } from '~/store/actions/deliveryRequests';
import { deleteLetter } from '~/store/actions/letterDeletion';
import { revokeLink, sendLetter } from '~/store/actions/letterDelivery';
import { saveLetter } from '~/store/actions/letters';

import requestQueues from '../../../test/fixtures/version1/requestQueues.json';
import { createLetterContent, createPage } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../test/letters/letterFactories';
import { sendWithLostReply } from '../../../test/letters/sendWithLostReply';
import { startLetterDevice, startLetterStore } from '../../../test/letters/startLetterStore';
import { FAULT_CASES, injectFaultAtEachStep } from '../../../test/phone/injectFaults';

const letterId = 'letter';
// iOS stores a short value in its manifest and a long one in a file.
const TEXTS = { short: 'Lilac', long: 'Lilac '.repeat(400) };

function describeState(store, server) {
    const describeLetter = letter => `${letter.deletedAt ? 'deleted ' : ''}${getDeliveryState(letter)} ${letter.title}`;
    const letters = [...store.listLetters(), ...store.listDeletedLetters()].map(describeLetter);
    const links = [...server.letters.values()].map(({ revoked }) => (revoked ? 'revoked link' : 'working link'));
    return [...letters, ...links].join(', ');
}

describe.each(FAULT_CASES)('on $platform, a $fault at any step', faultCase => {
    /** After a restart, expects one of `expectedStates`, and the last of them if the task has reported success. */
    function expectStates({ letter, prepareDevice, runTask }, expectedStates) {
        return injectFaultAtEachStep(faultCase, {
            async setUp(services) {
                const device = await startLetterDevice([letter], services);
                await prepareDevice?.(device);
                return device;
            },
            runTask: (services, device) => runTask(device),
            async verifyState(services, { hasSucceeded }) {
                const state = describeState(await startLetterStore(services), services.server);
                expect(hasSucceeded ? expectedStates.slice(-1) : expectedStates).toContain(state);
            },
        });
    }

    test.each([
        ['short', 'short'],
        ['short', 'long'],
        ['long', 'short'],
        ['long', 'long'],
    ])('of an autosave from a %s text to a %s one leaves the old letter or the new one', async (oldLength, newLength) => {
        const letter = createTestLetter({ id: letterId, pages: [createPage(TEXTS[oldLength])] });
        const values = createLetterContent({ title: 'Summer', pages: [createPage(TEXTS[newLength])] });
        const runTask = ({ dispatch }) => dispatch(saveLetter({ letterId, values }));

        await expectStates({ letter, runTask }, ['unsent Spring', 'unsent Summer']);
    });

    test('of an edit after an unconfirmed send leaves no link without its letter', async () => {
        const scenario = {
            letter: createTestLetter({ id: letterId }),
            prepareDevice: device => sendWithLostReply(device, { letterId }),
            runTask: ({ dispatch }) => dispatch(saveLetter({ letterId, values: createLetterContent({ title: 'Summer' }) })),
        };

        await expectStates(scenario, ['uploading Spring, working link', 'unsent Spring', 'unsent Summer']);
    });

    test('of a send leaves a letter that the next send delivers exactly once', async () => {
        await injectFaultAtEachStep(faultCase, {
            setUp: services => startLetterDevice([createTestLetter({ id: letterId })], services),
            runTask: (services, { dispatch }) => dispatch(sendLetter({ letterId })),
            async verifyState(services) {
                const { dispatch, listLetters } = await startLetterStore(services);
                await dispatch(sendLetter({ letterId }));

                const [{ remoteId, shareKey }] = listLetters();
                const sharedLetter = services.server.letters.get(remoteId);
                expect(services.server.letters.size).toBe(1);
                expect(await decryptLetter(services.crypto, sharedLetter, convertToBase64Url(shareKey))).toEqual(
                    createLetterContent(),
                );
            },
        });
    });

    test('of a revoke keeps the letter, and never marks an active link as revoked', async () => {
        const letter = createSentLetter({ id: letterId });
        // On a full disk the request is sent without a record, and the next listing corrects the letter.
        const unrecordedStates = faultCase.fault === 'full disk' ? ['active Spring, revoked link'] : [];

        await injectFaultAtEachStep(faultCase, {
            setUp: services => startLetterDevice([letter], services),
            runTask: (services, { dispatch }) => dispatch(revokeLink(letter)),
            async verifyState(services, { hasSucceeded }) {
                const state = describeState(await startLetterStore(services), services.server);
                const initialStates = hasSucceeded ? [] : ['active Spring, working link'];
                expect([...initialStates, ...unrecordedStates, 'revoked Spring, revoked link']).toContain(state);
            },
        });
    });

    test('of a delete keeps the letter, and leaves no active link once it is in Recently Deleted', async () => {
        async function runTask({ dispatch }) {
            await dispatch(deleteLetter(letterId));
            await dispatch(sendDeliveryRequests());
        }

        await expectStates({ letter: createSentLetter({ id: letterId }), runTask }, [
            faultCase.fault === 'kill' ? 'active Spring, working link' : 'active Spring',
            'revoked Spring',
            'deleted revoked Spring',
        ]);
    });

    test('of the migration of a version 1 queue keeps every request', async () => {
        await injectFaultAtEachStep(faultCase, {
            async setUp({ connectivity, keyValueStore }) {
                connectivity.setOnline(false);
                await keyValueStore.setItems(Object.entries(requestQueues));
            },
            runTask: startLetterStore,
            async verifyState(services) {
                expect((await startLetterStore(services)).listRequests()).toHaveLength(4);
            },
        });
    });
});
