import * as v from 'valibot';

import { NEW_PASSPHRASE_SCHEMA } from '../passphraseSchema';

function isAccepted(passphrase) {
    return v.is(NEW_PASSPHRASE_SCHEMA, { passphrase, confirmation: passphrase });
}

test.each([
    ' '.repeat(10),
    'a'.repeat(10),
    'a'.repeat(500),
    '1234567890',
    'qwertyuiopasdf',
    'Password123!',
    'decklebackup',
    '好'.repeat(12),
])('the guessable passphrase at index %# is rejected', passphrase => {
    expect(isAccepted(passphrase)).toBe(false);
});

test.each(['quiet paper boats', 'café by the harbour', 'wobkyn-3dizfa-Ryxqeh', '雨天猫咪爱吃蓝色面包'])(
    '%s is accepted',
    passphrase => {
        expect(isAccepted(passphrase)).toBe(true);
    },
);
