import * as fc from 'fast-check';

import { createPage } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../test/letters/letterFactories';
import { mergeLetters } from '../mergeLetters';

const LATER_TIME = '2026-09-01T00:00:00.000Z';

const draft = createTestLetter({ id: 'letter' });
const editedDraft = createTestLetter({ id: 'letter', pages: [...draft.pages, createPage('More')], updatedAt: LATER_TIME });
const privateLetter = { ...draft, status: 'private' };
const sentLetter = createSentLetter({ id: 'letter' });
const revokedLetter = { ...sentLetter, revoked: true };

function applyRestore(localLetters, backupLetters) {
    const letters = [...localLetters, ...mergeLetters(localLetters, backupLetters)];
    return [...new Map(letters.map(letter => [letter.id, letter])).values()];
}

test('adds a letter that is missing', () => {
    expect(mergeLetters([], [draft])).toEqual([draft]);
});

test.each(['letter-unsent', 'letter-restored', 'letter-restored-unsent'])('matches the version 1 copy %s', copyId => {
    expect(mergeLetters([sentLetter, { ...editedDraft, id: copyId }], [editedDraft])).toEqual([]);
});

test('adds a separate letter that has the same text', () => {
    const otherDraft = { ...draft, id: 'other' };

    expect(mergeLetters([draft], [otherDraft])).toEqual([otherDraft]);
});

test.each([
    ['edited in the backup', draft, editedDraft],
    ['edited on the device', editedDraft, draft],
    [
        'with a new page on the device and a newer palette in the backup',
        editedDraft,
        { ...draft, paletteId: 'sage', updatedAt: '2026-10-01T00:00:00.000Z' },
    ],
    ['with another addressee', draft, { ...draft, to: 'Anna' }],
    ['sent on the device and edited in the backup', sentLetter, editedDraft],
    ['edited on the device and sent in the backup', editedDraft, sentLetter],
    ['sent from both devices', sentLetter, createSentLetter({ id: 'letter', updatedAt: LATER_TIME })],
])('keeps both versions of a letter %s, once', (_, localLetter, backupLetter) => {
    const letters = mergeLetters([localLetter], [backupLetter]);

    expect(letters).toEqual([{ ...backupLetter, id: 'letter-copy1' }]);
    expect(mergeLetters([localLetter, ...letters], [backupLetter])).toEqual([]);
});

test('two devices that exchange backups twice keep two versions each', () => {
    const firstLetters = applyRestore([draft], [editedDraft]);
    const secondLetters = applyRestore([editedDraft], [draft]);

    expect(mergeLetters(firstLetters, secondLetters)).toEqual([]);
});

test('adds a version again after its copy was edited', () => {
    const editedCopy = { ...draft, id: 'letter-copy1', title: 'Summer' };

    expect(mergeLetters([editedDraft, editedCopy], [draft])).toEqual([{ ...draft, id: 'letter-copy2' }]);
});

test('gives a copy id to a letter whose id is reserved', () => {
    expect(mergeLetters([], [draft], ['letter'])).toEqual([{ ...draft, id: 'letter-copy1' }]);
});

test('an earlier draft of a private letter is restored as private', () => {
    expect(mergeLetters([{ ...editedDraft, status: 'private' }], [draft])).toMatchObject([{ status: 'private' }]);
});

describe('two copies with the same text', () => {
    const STATE_PAIRS = [
        ['private', draft, privateLetter],
        ['sent', draft, sentLetter],
        ['revoked', sentLetter, revokedLetter],
    ];

    test("keep the device's stationery", () => {
        expect(mergeLetters([draft], [{ ...draft, paletteId: 'sage', updatedAt: LATER_TIME }])).toEqual([]);
    });

    test.each(STATE_PAIRS)('become %s when the backup is', (_, earlierLetter, laterLetter) => {
        expect(mergeLetters([earlierLetter], [laterLetter])).toEqual([laterLetter]);
    });

    test.each(STATE_PAIRS)('stay %s when the backup is not', (_, earlierLetter, laterLetter) => {
        expect(mergeLetters([laterLetter], [{ ...earlierLetter, updatedAt: LATER_TIME }])).toEqual([]);
    });
});

describe('a letter in Recently Deleted', () => {
    test('is restored, and stays revoked', () => {
        const deletedLetter = { ...revokedLetter, deletedAt: LATER_TIME };

        expect(mergeLetters([deletedLetter], [sentLetter])).toEqual([{ ...revokedLetter, deletedAt: null }]);
    });

    test('stays deleted when the backup has another text', () => {
        expect(mergeLetters([{ ...editedDraft, deletedAt: LATER_TIME }], [draft])).toEqual([
            { ...draft, id: 'letter-copy1' },
        ]);
    });
});

test('a draft becomes private although a sent copy of its text is revoked first', () => {
    const sentCopy = { ...sentLetter, id: 'letter-copy1' };
    const backupLetters = [{ ...sentCopy, revoked: true }, privateLetter];

    expect(mergeLetters([sentCopy, draft], backupLetters)).toEqual(backupLetters);
});

describe('for any letters', () => {
    const letterArbitrary = fc
        .record({
            id: fc.constantFrom('first', 'first-copy1', 'second'),
            title: fc.constantFrom('Spring', 'Summer'),
            status: fc.constantFrom('draft', 'private', 'sent'),
            linkNumber: fc.constantFrom(1, 2),
            revoked: fc.boolean(),
        })
        .map(({ linkNumber, revoked, ...fields }) =>
            fields.status === 'sent'
                ? createSentLetter({ ...fields, revoked, remoteId: `${fields.id[0]}${fields.title}${linkNumber}` })
                : createTestLetter(fields),
        );
    const lettersArbitrary = fc.uniqueArray(letterArbitrary, {
        comparator: (first, second) =>
            first.id === second.id || (first.status === 'sent' && first.remoteId === second.remoteId),
    });

    function expectProperty(predicate) {
        fc.assert(fc.property(lettersArbitrary, lettersArbitrary, predicate), { numRuns: 1000 });
    }

    test('every text, link and revoke is kept', () => {
        const listInvariants = letters =>
            new Set(
                letters.flatMap(({ id, title, remoteId, revoked }) =>
                    [id[0] + title, remoteId, revoked && `revoked ${remoteId}`].filter(Boolean),
                ),
            );

        expectProperty((localLetters, backupLetters) => {
            expect(listInvariants(applyRestore(localLetters, backupLetters))).toEqual(
                listInvariants([...localLetters, ...backupLetters]),
            );
        });
    });

    test('a second restore writes nothing', () => {
        expectProperty((localLetters, backupLetters) => {
            expect(mergeLetters(applyRestore(localLetters, backupLetters), backupLetters)).toEqual([]);
        });
    });
});
