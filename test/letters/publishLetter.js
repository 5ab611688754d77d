import { encryptLetter } from '~/letters/cipher';
import { createSharedLetterId } from '~/letters/id';
import { createLetterLink } from '~/letters/link';

import { createNodeCrypto } from '../services/createNodeCrypto';
import { createLetterContent } from './contentFactories';

/** Encrypts `content` as the account `ownerId` would, and returns `{ id, link, sharedLetter }`. Nothing is stored. */
export async function prepareSharedLetter({
    readerUrl,
    ownerId = 'sender',
    content = createLetterContent(),
    encryptionOptions,
}) {
    const crypto = createNodeCrypto();
    const { shareKey, nonce, ciphertext } = await encryptLetter(crypto, content, encryptionOptions);
    const id = await createSharedLetterId(crypto, { ownerId, nonce });
    const { envelopeId, paletteId } = content;
    return {
        id,
        link: createLetterLink({ readerUrl, id, shareKey }),
        sharedLetter: { ownerId, ciphertext, nonce, envelopeId, paletteId, revoked: false, openCount: 0 },
    };
}

/** Stores an encrypted letter on the in-memory server of `services`, and returns `{ id, link }`. */
export async function publishLetter(services, { content, encryptionOptions, ...fieldOverrides } = {}) {
    const { id, link, sharedLetter } = await prepareSharedLetter({
        readerUrl: services.sharedLetters.readerUrl,
        content,
        encryptionOptions,
    });
    services.server.letters.set(id, { ...sharedLetter, ...fieldOverrides });
    return { id, link };
}

/** Returns `link` with the first character of its key replaced by another. */
export function changeKeyCharacter(link) {
    return link.replace(/#k=(.)/, (match, character) => `#k=${character === 'A' ? 'B' : 'A'}`);
}
