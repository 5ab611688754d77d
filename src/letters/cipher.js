import { AppError } from '~/errors/AppError';

import { decodeJson, decryptBytes, encodeJson, encryptBytes, KEY_SIZE_BYTES, TAG_SIZE_BYTES } from './aesGcm';
import { parseLetterContent, parseProtectedLetter } from './document';
import { deriveKeyBytes } from './keyDerivation';
import { isLetterTooComplex } from './textLimits';

const SALT_SIZE_BYTES = 16;
const MAX_CIPHERTEXT_LENGTH = 524_288;
// The highest version that this code reads. A letter without a password has no version field, which means 1.
const PASSWORD_FORMAT_VERSION = 2;

/** The largest plaintext whose base64 ciphertext, tag included, fits in MAX_CIPHERTEXT_LENGTH characters. */
export const MAX_PLAINTEXT_SIZE_BYTES = (MAX_CIPHERTEXT_LENGTH / 4) * 3 - TAG_SIZE_BYTES;

/** Returns the wire-format fields of `letter` as UTF-8 JSON. */
export function encodePlaintext(letter) {
    return encodeJson(parseLetterContent(letter));
}

/** Returns the text from which a password's key is derived. Keyboards differ in composition and add trailing spaces. */
export function normalizePassword(password) {
    return password.normalize('NFKC').trim();
}

function assertWithinTextLimits(letter) {
    if (isLetterTooComplex(letter)) {
        throw new AppError('text-too-complex', 'letter exceeds a limit of isLetterTooComplex');
    }
}

async function encodeProtectedPlaintext(crypto, letter, { password, passwordHint }) {
    if (normalizePassword(password) === '') {
        throw new AppError('blank-password', 'password has only white space');
    }
    const { title, pages, ...envelopeFields } = parseLetterContent(letter);
    const salt = crypto.getRandomBytes(SALT_SIZE_BYTES);
    const keyBytes = await deriveKeyBytes(crypto, normalizePassword(password), salt);
    const { nonce, ciphertext } = await encryptBytes(crypto, keyBytes, encodeJson({ title, pages }));

    return encodeJson({
        version: PASSWORD_FORMAT_VERSION,
        ...envelopeFields,
        ...(passwordHint && { passwordHint }),
        encryptedContent: { salt: crypto.encodeBase64(salt), nonce, ciphertext },
    });
}

/**
 * Encrypts `letter` under a new key and nonce, and returns `{ shareKey, nonce, ciphertext }` in standard base64. With
 * `options.password`, the title and pages are first encrypted under it, which makes them a third larger.
 */
export async function encryptLetter(crypto, letter, options = {}) {
    assertWithinTextLimits({ ...letter, passwordHint: options.passwordHint });
    const plaintext = options.password ? await encodeProtectedPlaintext(crypto, letter, options) : encodePlaintext(letter);
    if (plaintext.length > MAX_PLAINTEXT_SIZE_BYTES) {
        throw new AppError(
            'letter-too-large',
            `plaintext size ${plaintext.length} exceeds MAX_PLAINTEXT_SIZE_BYTES ${MAX_PLAINTEXT_SIZE_BYTES}`,
        );
    }

    const keyBytes = crypto.getRandomBytes(KEY_SIZE_BYTES);
    return { shareKey: crypto.encodeBase64(keyBytes), ...(await encryptBytes(crypto, keyBytes, plaintext)) };
}

// The last character of a key has two unused bits, so four strings decode to the same bytes. Only one is accepted.
function decodeLinkKey(crypto, linkKey) {
    const keyBytes = crypto.decodeBase64Url(linkKey);
    if (keyBytes.length !== KEY_SIZE_BYTES || crypto.encodeBase64Url(keyBytes) !== linkKey) {
        throw new Error(`linkKey is not the canonical base64url of ${KEY_SIZE_BYTES} bytes`);
    }
    return keyBytes;
}

function parsePlaintext(value) {
    if (value.version > PASSWORD_FORMAT_VERSION) {
        throw new AppError('unsupported-version', `version exceeds ${PASSWORD_FORMAT_VERSION}`);
    }
    return value.version === PASSWORD_FORMAT_VERSION ? parseProtectedLetter(value) : parseLetterContent(value);
}

// Applies the checks and the error handling that both layers of encryption need.
async function runDecryption(decrypt) {
    try {
        const letter = await decrypt();
        assertWithinTextLimits(letter);
        return letter;
    } catch (error) {
        if (error instanceof AppError && error.code !== 'invalid-document') {
            throw error;
        }
        // The cause is left out, because a JSON.parse message quotes the plaintext.
        throw new AppError('decryption-failed', `ciphertext did not decrypt to a valid letter (${error.name})`);
    }
}

/**
 * Returns the whole validated content of a shared letter, or the envelope of one that isPasswordProtected. Rejects with
 * the code 'decryption-failed', 'unsupported-version' or 'text-too-complex'.
 */
export function decryptLetter(crypto, sharedLetter, linkKey) {
    return runDecryption(async () =>
        parsePlaintext(decodeJson(await decryptBytes(crypto, decodeLinkKey(crypto, linkKey), sharedLetter))),
    );
}

/** Returns whether a result of decryptLetter has no `title` and `pages` until decryptProtectedLetter adds them. */
export function isPasswordProtected(letter) {
    return 'encryptedContent' in letter;
}

/** Returns the whole content of a letter that isPasswordProtected. Rejects like decryptLetter, or with 'wrong-password'. */
export function decryptProtectedLetter(crypto, letter, password) {
    return runDecryption(async () => {
        const { encryptedContent } = letter;
        const keyBytes = await deriveKeyBytes(
            crypto,
            normalizePassword(password),
            crypto.decodeBase64(encryptedContent.salt),
        );
        const plaintext = await decryptBytes(crypto, keyBytes, encryptedContent).catch(() => {
            throw new AppError('wrong-password', 'encryptedContent did not decrypt with password');
        });
        const { title, pages } = decodeJson(plaintext);
        return parseLetterContent({ ...letter, title, pages });
    });
}
