const ID_LENGTH = 22;

/**
 * Returns the id of a shared letter: the start of base64url(SHA-256(`ownerId:nonce`)). firestore.rules recomputes it, so
 * no other account can create a document at this id, also after the letter is deleted.
 */
export async function createSharedLetterId(crypto, { ownerId, nonce }) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(`${ownerId}:${nonce}`));
    return crypto.encodeBase64Url(new Uint8Array(digest)).slice(0, ID_LENGTH);
}
