import { formatIsoDate } from '~/global/dates';
import { loadDeviceKey } from '~/storage/deviceKey';
import { writeRecords } from '~/storage/records';
import { STAMP_RECORD } from '~/storage/stampRecord';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { createTicketIdentity } from '~/tickets/signature';

import { storeTestCreation } from '../editor/createTestCreation';

function createTicketCreationFields(fileName) {
    const photo = { fileName, previewFileName: fileName, width: 96, height: 72, palette: [{ hex: '#3A6536', weight: 1 }] };
    return { photos: [photo], params: { styleId: 'cinema' }, width: 1168, height: 2408 };
}

async function storeWithCreation(services, { tool, recordType, fields }) {
    const fileName = `${fields.id}-source.png`;
    const toolFields = tool === 'photoTicket' ? createTicketCreationFields(fileName) : {};
    const creation = await storeTestCreation(services, { id: fields.id, tool, sourceUris: [fileName], ...toolFields });
    const record = { ...fields, creationId: creation.id, createdAt: creation.createdAt };
    await writeRecords(services.keyValueStore, [{ recordType, record }]);
    return record;
}

/** Stores a ticket that is signed with the device key of `services`, and resolves with its stub. */
export async function storeTestTicket(services, overrides) {
    const fields = {
        id: services.crypto.createUuid(),
        title: 'Midsummer',
        date: '2027-03-01',
        seat: 'F12',
        venue: 'Boathouse',
        ...overrides,
    };
    const identity = await createTicketIdentity(services.crypto, (await loadDeviceKey(services)).secret, fields);
    return storeWithCreation(services, {
        tool: 'photoTicket',
        recordType: TICKET_STUB_RECORD,
        fields: { ...fields, ...identity },
    });
}

/** Stores a stamp with its creation, and resolves with the stamp. */
export function storeTestStamp(services) {
    const fields = {
        id: services.crypto.createUuid(),
        displayName: 'Tulips',
        denomination: '85p',
        postmarkDate: '2027-03-01',
    };
    return storeWithCreation(services, { tool: 'stampStudio', recordType: STAMP_RECORD, fields });
}

/** Stores a ticket of one event today for each of `guests`, and resolves with their stubs. */
export async function storeTestEvent(services, guests) {
    const stubs = [];
    for (const [index, guest] of guests.entries()) {
        stubs.push(
            await storeTestTicket(services, {
                title: 'Reunion',
                date: formatIsoDate(new Date()),
                guest,
                seat: `A${index + 1}`,
            }),
        );
    }
    return stubs;
}
