import { parseTicketPayload } from './payload';

function compareFields(crypto, ticket, stub) {
    const encoder = new TextEncoder();
    const isSameSignature = crypto.areBytesEqual(encoder.encode(ticket.signature), encoder.encode(stub.signature));
    return [ticket.id === stub.id, ticket.code === stub.code, isSameSignature];
}

/**
 * Returns `{ status, stubId }` for scanned `text`. The status is 'valid' when id, code and signature all match one stub,
 * 'unknown' when none of them matches any, and otherwise 'invalid'. It needs no DeviceKey, so it works on a new phone.
 */
export function verifyTicketPayload(crypto, text, stubs) {
    const ticket = parseTicketPayload(text);
    if (!ticket) {
        return { status: 'invalid', stubId: null };
    }
    const relatedStubs = stubs.filter(stub => compareFields(crypto, ticket, stub).some(Boolean));
    const matchingStub = relatedStubs.find(stub => compareFields(crypto, ticket, stub).every(Boolean));
    if (matchingStub) {
        return { status: 'valid', stubId: matchingStub.id };
    }
    return { status: relatedStubs.length > 0 ? 'invalid' : 'unknown', stubId: null };
}

/** Returns `{ status, stubId }` for a typed `code`. It has no signature, so the best status is 'codeMatches'. */
export function verifyTicketCode(code, stubs) {
    const matchingStub = stubs.find(stub => stub.code === code);
    return matchingStub ? { status: 'codeMatches', stubId: matchingStub.id } : { status: 'unknown', stubId: null };
}
