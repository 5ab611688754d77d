import { t } from '@lingui/core/macro';

import { logError } from '~/global/logger';
import { loadDeviceKey } from '~/storage/deviceKey';
import { readRecord } from '~/storage/records';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { setTicketCancelled } from '~/store/actions/admissions';
import { mergeAdmissions } from '~/tickets/admission';
import { createTicketIdentity } from '~/tickets/signature';

// `identity` is an item parameter, so only the item that Edit again opened has that of its source.
function isSameTicket(params, sourceCreation) {
    const sourceParams = sourceCreation?.params;
    return (
        Boolean(params.identity) &&
        params.identity.id === sourceParams?.identity?.id &&
        params.title.trim() === sourceParams.title.trim() &&
        params.date === sourceParams.date
    );
}

/**
 * Signs the ticket as it now reads. One that is edited again keeps its identity while its signed fields are unchanged.
 * Without a title or a usable secure store, `identity` is null.
 */
export async function deriveTicketParams({ params, creationId, sourceCreation, services }) {
    if (isSameTicket(params, sourceCreation)) {
        return { identity: params.identity };
    }
    const fields = { id: creationId, title: params.title.trim(), date: params.date };
    if (fields.title === '') {
        return { identity: null };
    }
    const deviceKey = await loadDeviceKey(services).catch(error => logError('loadDeviceKey', error));
    return { identity: deviceKey ? await createTicketIdentity(services.crypto, deviceKey.secret, fields) : null };
}

/** Returns the error message that blocks the export of an unsigned ticket, or null. */
export function findSigningError({ params }) {
    return params.identity
        ? null
        : t`This ticket can’t be signed, because the phone’s secure storage isn’t available. Try again.`;
}

async function readInheritedFields({ params, sourceCreation, services }) {
    const sourceStub = await readRecord(services.keyValueStore, TICKET_STUB_RECORD, sourceCreation.id);
    const isSameGuest = (sourceStub?.guest ?? '') === params.guest.trim();
    return {
        ...mergeAdmissions([sourceStub ?? {}]),
        ticketId: params.identity.id,
        displayName: isSameGuest ? sourceStub?.displayName : null,
    };
}

/** Resolves with the write of the stub that a scan of this ticket is verified against. */
export async function createTicketRecords(context) {
    const { creation, params, sourceCreation } = context;
    const record = {
        ...params.identity,
        id: creation.id,
        creationId: creation.id,
        title: params.title.trim(),
        date: params.date,
        time: params.time,
        guest: params.guest.trim() || null,
        seat: params.seat.trim() || null,
        venue: params.venue.trim() || null,
        createdAt: creation.createdAt,
        ...(isSameTicket(params, sourceCreation) && (await readInheritedFields(context))),
    };
    return [{ recordType: TICKET_STUB_RECORD, record }];
}

/** Returns what the export sheet asks about a ticket that is edited again. */
export function getTicketReplaceChoice({ items, sourceCreation }) {
    if (items.some(item => isSameTicket(item.params, sourceCreation))) {
        return {
            isReplaceDefault: true,
            replaceHint: t`The code stays the same, so a ticket you already handed out still works.`,
            keepHint: t`Both pictures carry one code, which admits one guest. For another ticket, add a guest instead.`,
        };
    }
    return {
        // Added guests have no identity yet, and do not replace the source.
        isReplaceDefault: items.some(item => item.params.identity),
        replaceTitle: t`Cancel old ticket`,
        keepTitle: t`Keep both valid`,
        replaceHint: t`This is a new ticket with a new code. The old one will scan as Cancelled.`,
        keepHint: t`This is a new ticket with a new code. The old one still admits a guest too.`,
        failureMessage: t`The new ticket is in your Album, but the old one couldn’t be cancelled.`,
        replaceSource: ({ params }) => setTicketCancelled(params.identity.code, true),
    };
}
