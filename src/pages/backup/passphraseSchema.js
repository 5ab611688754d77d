import { msg } from '@lingui/core/macro';
import * as v from 'valibot';

const MIN_PASSPHRASE_LENGTH = 10;
// The file allows an offline brute-force attack, so the limit is higher than a login would need.
const MIN_GUESS_COUNT = 1e10;
// zxcvbn takes seconds on a long run of symbols.
const MAX_ESTIMATED_LENGTH = 40;
const GUESSABLE_WORDS = ['deckle', 'letters', 'backup', 'passphrase'];

function isHardToGuess(passphrase) {
    // Its dictionaries take 800 kB, so they load when a passphrase is first checked.
    const zxcvbn = require('zxcvbn');
    return zxcvbn(passphrase.slice(0, MAX_ESTIMATED_LENGTH), GUESSABLE_WORDS).guesses >= MIN_GUESS_COUNT;
}

/** The fields of a new backup: a passphrase that is hard to guess, typed twice. */
export const NEW_PASSPHRASE_SCHEMA = v.pipe(
    v.object({
        passphrase: v.pipe(
            v.string(),
            v.minLength(
                MIN_PASSPHRASE_LENGTH,
                msg`Use at least ${MIN_PASSPHRASE_LENGTH} characters. A few words work well.`,
            ),
            v.check(isHardToGuess, msg`That’s too easy to guess. Try three or four unrelated words.`),
        ),
        confirmation: v.string(),
    }),
    v.forward(
        v.check(({ passphrase, confirmation }) => passphrase === confirmation, msg`The two passphrases don’t match.`),
        ['confirmation'],
    ),
);
