import { mergeAdmissions } from './admission';
import { findCurrentStub, groupItems, sortItems } from './events';
import { createTicketPayload } from './payload';

/** Resolves with the SHA-256 of `text` in UTF-8, as unpadded base64url. */
export async function hashText(crypto, text) {
    return crypto.encodeBase64Url(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))));
}

function pickDetails(entry) {
    const { createdAt, updatedAt, payloadHash, codeHash, isDeleted } = entry;
    const { guest = null, seat = null, venue = null, time = null } = entry;
    return { updatedAt: updatedAt ?? createdAt, createdAt, payloadHash, codeHash, guest, seat, venue, time, isDeleted };
}

/** Resolves with the hash that identifies the ticket of `stub` in a door list. */
export function hashTicketPayload(crypto, stub) {
    return hashText(crypto, createTicketPayload(stub));
}

/**
 * Resolves with the door list's entry for the `stubs` of one code, including those in Recently Deleted. It holds no id, code
 * or signature, so no ticket can be made from it.
 */
export async function createDoorListEntry(crypto, stubs) {
    const currentStub = findCurrentStub(stubs);
    const stub = currentStub ?? stubs[0];
    const changeTimes = stubs.flatMap(({ createdAt, updatedAt, deletedAt }) => [createdAt, updatedAt, deletedAt]);
    const details = pickDetails({
        ...stub,
        updatedAt: changeTimes.filter(Boolean).sort().at(-1),
        payloadHash: await hashTicketPayload(crypto, stub),
        codeHash: await hashText(crypto, stub.code),
        guest: stub.displayName ?? stub.guest,
        isDeleted: !currentStub,
    });
    return { ...details, ...mergeAdmissions(stubs) };
}

/** Returns one entry for each ticket in `entries`, with its latest details. Their order and repetition have no effect. */
export function mergeDoorListEntries(entries) {
    const mergedEntries = groupItems(entries, entry => entry.payloadHash).map(copies => ({
        // The JSON starts with updatedAt, and its other fields break a tie.
        ...sortItems(copies.map(pickDetails), JSON.stringify).at(-1),
        ...mergeAdmissions(copies),
    }));
    return sortItems(mergedEntries, entry => entry.payloadHash);
}
