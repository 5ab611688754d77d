import { CODE_PATTERN_SOURCE } from './code';

const PAYLOAD_PREFIX = 'TKT1';
const UUID_PATTERN_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
// The last character of 32 bytes in base64url has two unused bits. Only the canonical encoding, with zeros, matches.
const SIGNATURE_PATTERN_SOURCE = '[\\w-]{42}[AEIMQUYcgkosw048]';
const PAYLOAD_PATTERN = new RegExp(
    `^${PAYLOAD_PREFIX}\\.(${UUID_PATTERN_SOURCE})\\.(${CODE_PATTERN_SOURCE})\\.(${SIGNATURE_PATTERN_SOURCE})$`,
);

/** Returns the text of the QR code of an identity or a stub. It carries the base64 `signature` as base64url. */
export function createTicketPayload({ id, ticketId, code, signature }) {
    const urlSafeSignature = signature.replaceAll('+', '-').replaceAll('/', '_').replace('=', '');
    return [PAYLOAD_PREFIX, ticketId ?? id, code, urlSafeSignature].join('.');
}

/** Returns the `{ id, code, signature }` of a payload, with the signature in standard base64, or null. */
export function parseTicketPayload(text) {
    const match = PAYLOAD_PATTERN.exec(text);
    if (!match) {
        return null;
    }
    const [, id, code, urlSafeSignature] = match;
    return { id, code, signature: `${urlSafeSignature.replaceAll('-', '+').replaceAll('_', '/')}=` };
}
