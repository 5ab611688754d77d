import * as v from 'valibot';

import { translateText } from '~/global/locale';

import { NEW_PASSPHRASE_SCHEMA } from '../passphraseSchema';

function listErrorMessages(passphrase) {
    const { issues = [] } = v.safeParse(NEW_PASSPHRASE_SCHEMA, { passphrase, confirmation: passphrase });
    return issues.map(issue => translateText(issue.message));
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
    expect(listErrorMessages(passphrase)).toEqual([expect.stringContaining('too easy to guess')]);
});

test.each(['quiet paper boats', 'café by the harbour', 'wobkyn-3dizfa-Ryxqeh', '雨天猫咪爱吃蓝色面包'])(
    '%s is accepted',
    passphrase => {
        expect(listErrorMessages(passphrase)).toEqual([]);
    },
);
