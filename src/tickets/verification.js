import { createTicketCode } from './code';
import { hashText } from './doorList';
import { parseTicketPayload } from './payload';

function compareFields(crypto, ticket, stub) {
    const encoder = new TextEncoder();
    const isSameSignature = crypto.areBytesEqual(encoder.encode(ticket.signature), encoder.encode(stub.signature));
    return [ticket.id === (stub.ticketId ?? stub.id), ticket.code === stub.code, isSameSignature];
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

async function findImportedTicket(crypto, code, tickets) {
    const codeHash = await hashText(crypto, code);
    return tickets.find(ticket => ticket.codeHash === codeHash);
}

/** Resolves with `{ status, ticket }` for scanned `text`, among issued and imported `tickets`. */
export async function matchScannedText(crypto, text, tickets) {
    const stubs = tickets.flatMap(({ stub }) => stub ?? []);
    const { status, stubId } = verifyTicketPayload(crypto, text, stubs);
    if (status !== 'unknown') {
        return { status, ticket: tickets.find(({ stub }) => stub?.id === stubId) };
    }
    const payloadHash = await hashText(crypto, text);
    const ticket = tickets.find(candidate => candidate.payloadHash === payloadHash);
    if (ticket) {
        return { status: 'valid', ticket };
    }
    // A payload with an edited code still has the id from which the listed code derives.
    const { id, code } = parseTicketPayload(text);
    const relatedTicket =
        (await findImportedTicket(crypto, code, tickets)) ??
        (await findImportedTicket(crypto, await createTicketCode(crypto, id), tickets));
    return { status: relatedTicket ? 'invalid' : 'unknown' };
}

/** Resolves with `{ status, ticket }` for a typed `code`. The status is 'codeMatches' or 'codeNotFound'. */
export async function matchTypedCode(crypto, code, tickets) {
    const ticket = tickets.find(({ stub }) => stub?.code === code) ?? (await findImportedTicket(crypto, code, tickets));
    return { status: ticket ? 'codeMatches' : 'codeNotFound', ticket };
}
