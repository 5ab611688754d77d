import { logError } from '~/global/logger';
import { loadDeviceKey } from '~/storage/deviceKey';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { createTicketIdentity } from '~/tickets/signature';

/** Signs the ticket as it now reads. Without a title or a usable secure store, `identity` is null. */
export async function deriveTicketParams({ params, creationId, services }) {
    const fields = { id: creationId, title: params.title.trim(), date: params.date };
    if (fields.title === '') {
        return { identity: null };
    }
    const deviceKey = await loadDeviceKey(services).catch(error => logError('loadDeviceKey', error));
    return { identity: deviceKey ? await createTicketIdentity(services.crypto, deviceKey.secret, fields) : null };
}

/** Returns the sentence that stops the export of an unsigned ticket, or null. */
export function findSigningError({ params }) {
    return params.identity
        ? null
        : 'This ticket can’t be signed, because the phone’s secure storage isn’t available. Try again.';
}

/** Returns the write of the stub that a scan of this ticket is verified against. */
export function createTicketRecords({ creation, params }) {
    const record = {
        ...params.identity,
        creationId: creation.id,
        title: params.title.trim(),
        date: params.date,
        seat: params.seat.trim() || null,
        venue: params.venue.trim() || null,
        displayName: null,
        checkedInAt: null,
        createdAt: creation.createdAt,
    };
    return [{ recordType: TICKET_STUB_RECORD, record }];
}
