/*
 * The states of a letter's delivery, and the transitions that enter them. A transition returns a new letter record.
 *
 *   unsent     it has no upload that can be adopted        abandonUpload, confirmRequest, detachFromAccount
 *   uploading  the server may or may not have the upload   startUpload
 *   active     its link works                              confirmUpload
 *   revoking   a revoke or delete is unconfirmed           a deliveryRequest record
 *   revoked    the server has ended the link               confirmRequest, detachFromAccount, a listing
 *   expired    by the server's clock, never the phone's    a listing: applyListedLink, applyMissingLink
 */

// An upload is adopted only while its link would last about as long as that of a new one.
const EXPIRY_TOLERANCE_MS = 5 * 60_000;

/** Returns the name of a letter's state. `hasRequest` is whether its server document has a deliveryRequest record. */
export function getDeliveryState(letter, hasRequest = false) {
    if (letter.status !== 'sent') {
        return letter.pendingSend && !hasRequest ? 'uploading' : 'unsent';
    }
    if (letter.revoked) {
        return 'revoked';
    }
    if (letter.expired) {
        return 'expired';
    }
    return hasRequest ? 'revoking' : 'active';
}

/** Returns `{ remoteId, ownerId }` of the server document that a letter may have, or null. */
export function getDocumentReference(letter) {
    const { remoteId, ownerId } = getDeliveryState(letter) === 'uploading' ? letter.pendingSend : letter;
    return ownerId ? { remoteId, ownerId } : null;
}

/** Records `upload`, which is `{ remoteId, ownerId, shareKey, nonce, ciphertext, expiresAt }`, before it is sent. */
export function startUpload(letter, upload) {
    return { ...letter, pendingSend: upload };
}

/** Discards the upload, so that the next one gets a new key and nonce. */
export function abandonUpload(letter) {
    return { ...letter, pendingSend: null };
}

/** Returns whether a send by `ownerId` that ends at `expiresAt` can repeat the upload of an 'uploading' letter. */
export function isUploadReusable({ pendingSend, hasPassword }, { ownerId, expiresAt }) {
    const expiryDifferenceMs = Math.abs(Date.parse(pendingSend.expiresAt) - Date.parse(expiresAt));
    const hasSameExpiry = expiresAt ? expiryDifferenceMs <= EXPIRY_TOLERANCE_MS : !pendingSend.expiresAt;
    // The password is not stored, so it cannot be compared.
    return pendingSend.ownerId === ownerId && hasSameExpiry && !hasPassword;
}

/** Records that the server has stored the upload. */
export function confirmUpload(letter, { ownerEmail, sentAt }) {
    const { remoteId, ownerId, shareKey, expiresAt } = letter.pendingSend;
    const link = { remoteId, ownerId, ownerEmail, shareKey, expiresAt, openCount: 0 };
    return { ...letter, ...link, status: 'sent', sentAt, updatedAt: sentAt, pendingSend: null };
}

/** Records that the server has revoked or deleted the letter's document. */
export function confirmRequest(letter) {
    return letter.status === 'sent' ? { ...letter, revoked: true } : abandonUpload(letter);
}

/** Records that the account that owned the letter's document was deleted, and the document with it. */
export function detachFromAccount(letter) {
    return { ...confirmRequest(letter), ownerId: null, ownerEmail: null };
}

/** Records what the server lists for a sent letter. The open count of a link that has ended cannot change again. */
export function applyListedLink(letter, { state, openCount }) {
    const changesByState = {
        revoked: { revoked: true, isOpenCountFinal: true },
        expired: { expired: true, isOpenCountFinal: true },
    };
    return { ...letter, openCount, ...changesByState[state] };
}

/** Records that the server has no document for a sent letter at `serverTime`: it has expired, or was deleted elsewhere. */
export function applyMissingLink(letter, serverTime) {
    if (getDeliveryState(letter) !== 'active') {
        return letter;
    }
    const hasExpired = Date.parse(letter.expiresAt) <= Date.parse(serverTime);
    return hasExpired ? { ...letter, expired: true } : { ...letter, revoked: true };
}

/** Returns whether an account other than `userId` has sent the letter, or has started to. */
export function isOwnedByOtherAccount(letter, userId) {
    const reference = getDocumentReference(letter);
    return reference !== null && reference.ownerId !== userId;
}
