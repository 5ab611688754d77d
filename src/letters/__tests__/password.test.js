import { createLetterContent, createPage } from '../../../test/letters/contentFactories';
import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { decodeJson, decryptBytes } from '../aesGcm';
import { decryptLetter, decryptProtectedLetter, encryptLetter, isPasswordProtected } from '../cipher';
import { createEmptyPage } from '../document';
import { convertToBase64Url } from '../link';

const crypto = createNodeCrypto();

// Computed with OpenSSL's pbkdf2 and aes-256-gcm. Links that are already shared stop working if it has to change.
const VECTOR_PASSWORD = 'café';
const VECTOR_LETTER = {
    envelopeId: 'classic',
    paletteId: 'ivory',
    encryptedContent: {
        salt: 'AAECAwQFBgcICQoLDA0ODw==',
        nonce: 'AAECAwQFBgcICQoL',
        ciphertext:
            'GK2UTRuChVAg5T5zyes1dn4a1UxOLlY0lPeZyDIv6ISHefBAgXcNXlOmE5frI6Nc' +
            'bReqsBUVjCviJoYb9C7dFUkiupiL9b9PGEbvLwV9FK/tUpt4IajXrZjKW4o=',
    },
};
const CONTENT = createLetterContent({ to: 'Anna', from: 'Ben', canKeep: true });
const OPTIONS = { password: 'tulip', passwordHint: 'Your flower' };

test('the link key alone gives the envelope and the hint, but no title or pages', async () => {
    const encrypted = await encryptLetter(crypto, CONTENT, OPTIONS);

    expect(decodeJson(await decryptBytes(crypto, crypto.decodeBase64(encrypted.shareKey), encrypted))).toEqual({
        version: 2,
        envelopeId: 'classic',
        paletteId: 'ivory',
        stationeryId: 'deckle',
        to: 'Anna',
        from: 'Ben',
        canKeep: true,
        passwordHint: 'Your flower',
        encryptedContent: { salt: expect.any(String), nonce: expect.any(String), ciphertext: expect.any(String) },
    });
});

test('the link key and the password give the whole content', async () => {
    const encrypted = await encryptLetter(crypto, CONTENT, OPTIONS);

    const letter = await decryptLetter(crypto, encrypted, convertToBase64Url(encrypted.shareKey));

    expect(isPasswordProtected(letter)).toBe(true);
    expect(await decryptProtectedLetter(crypto, letter, 'tulip')).toEqual(CONTENT);
});

test.each([
    ['as it was set', VECTOR_PASSWORD],
    ['with a decomposed accent', VECTOR_PASSWORD.normalize('NFD')],
    ['in full-width letters', 'ｃａｆé'],
    ['between spaces', ` ${VECTOR_PASSWORD} `],
])('the test vector decrypts with its password %s', async (description, password) => {
    expect(await decryptProtectedLetter(crypto, VECTOR_LETTER, password)).toEqual({
        title: 'Spring',
        pages: [createEmptyPage()],
        envelopeId: 'classic',
        paletteId: 'ivory',
    });
});

test.each(['Café', 'cafe', ''])('the password "%s" rejects with wrong-password', async password => {
    await expect(decryptProtectedLetter(crypto, VECTOR_LETTER, password)).rejects.toMatchObject({ code: 'wrong-password' });
});

test('encryptLetter rejects a password of white space', async () => {
    await expect(encryptLetter(crypto, CONTENT, { password: '  ' })).rejects.toMatchObject({ code: 'blank-password' });
});

test('the size limit counts the base64 of the inner ciphertext', async () => {
    const content = createLetterContent({ pages: [createPage('x'.repeat(300_000))] });

    await expect(encryptLetter(crypto, content, OPTIONS)).rejects.toMatchObject({ code: 'letter-too-large' });
});
