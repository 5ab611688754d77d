import { mergeAdmissions } from './admission';
import { groupItems, sortItems } from './events';
import { createTicketPayload } from './payload';

/** Resolves with the SHA-256 of `text` in UTF-8, as unpadded base64url. */
export async function hashText(crypto, text) {
    return crypto.encodeBase64Url(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))));
}

function pickDetails({ updatedAt, createdAt, payloadHash, codeHash, guest = null, seat = null, venue = null, time = null }) {
    return { updatedAt: updatedAt ?? createdAt, createdAt, payloadHash, codeHash, guest, seat, venue, time };
}

/** Resolves with the door list's entry for `stub`. It holds no id, code or signature, so no ticket can be made from it. */
export async function createDoorListEntry(crypto, stub) {
    const payloadHash = await hashText(crypto, createTicketPayload(stub));
    const codeHash = await hashText(crypto, stub.code);
    const guest = stub.displayName ?? stub.guest;
    return { ...pickDetails({ ...stub, payloadHash, codeHash, guest }), ...mergeAdmissions([stub]) };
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
