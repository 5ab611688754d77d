import { createTicketCode } from './code';

const ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };

/** Returns the HMAC-SHA256 of `id|title|date|code` under `secretBytes`, in standard base64. */
export async function createTicketSignature(crypto, secretBytes, { id, title, date, code }) {
    const signedBytes = new TextEncoder().encode([id, title, date, code].join('|'));
    const cryptoKey = await crypto.subtle.importKey('raw', secretBytes, ALGORITHM, false, ['sign']);
    return crypto.encodeBase64(new Uint8Array(await crypto.subtle.sign(ALGORITHM, cryptoKey, signedBytes)));
}

/** Returns the `{ id, code, signature }` that a ticket's QR code holds. */
export async function createTicketIdentity(crypto, secretBytes, { id, title, date }) {
    const code = await createTicketCode(crypto, id);
    return { id, code, signature: await createTicketSignature(crypto, secretBytes, { id, title, date, code }) };
}
