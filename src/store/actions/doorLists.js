import { t } from '@lingui/core/macro';

import { createFileName } from '~/global/fileNames';
import { decodeDoorList, DOOR_LIST_EXTENSION, DOOR_LIST_MIME_TYPE, encodeDoorList } from '~/storage/doorListFile';
import { DOOR_LIST_RECORD } from '~/storage/doorListRecord';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { doorListCollection, ticketStubCollection } from '~/store/reducers/collections';
import { mergeAdmissions } from '~/tickets/admission';
import { createDoorListEntry, hashTicketPayload, mergeDoorListEntries } from '~/tickets/doorList';
import { getEventId, groupItems } from '~/tickets/events';

import { runWithTicketLock } from './admissions';
import { saveRecords, updateRecords } from './collections';

function selectStoredRecords(state, event) {
    const isOfEvent = record => getEventId(record) === getEventId(event);
    return {
        stubs: ticketStubCollection.selectAllStored(state).filter(isOfEvent),
        doorList: doorListCollection.selectAllStored(state).find(isOfEvent),
    };
}

/** Resolves with the bytes of the door list of `event`, which needs only its `title` and `date`. */
export function exportDoorList(event) {
    return runWithTicketLock(async (dispatch, getState, { crypto }) => {
        const { stubs, doorList } = selectStoredRecords(getState(), event);
        const stubGroups = groupItems(stubs, stub => stub.code);
        const issuedEntries = await Promise.all(stubGroups.map(stubGroup => createDoorListEntry(crypto, stubGroup)));
        const importedEntries = doorList && !doorList.deletedAt ? doorList.tickets : [];
        return encodeDoorList(crypto, { ...event, tickets: mergeDoorListEntries([...issuedEntries, ...importedEntries]) });
    });
}

/** Opens the share sheet with the door list of `event`. The next launch removes the file. */
export function shareDoorList(event) {
    return async (dispatch, getState, { cacheStore, sharing }) => {
        const { title } = event;
        const fileName = createFileName(t`${title} door list`, DOOR_LIST_EXTENSION);
        await cacheStore.saveFile(fileName, await dispatch(exportDoorList(event)));
        await sharing.shareFile(cacheStore.getFileUri(fileName), DOOR_LIST_MIME_TYPE);
    };
}

function listStubWrites(stub, entry = {}) {
    const admission = mergeAdmissions([stub, entry]);
    const isUnchanged = JSON.stringify(admission) === JSON.stringify(mergeAdmissions([stub]));
    return isUnchanged ? [] : [{ recordType: TICKET_STUB_RECORD, record: { ...stub, ...admission } }];
}

/**
 * Merges a door list file into this phone's stubs, keeps its other tickets, and resolves with the event's id. Each record
 * is merged whole, so opening the file again completes an interrupted merge. Rejects as decodeDoorList does.
 */
export function importDoorList(bytes) {
    return runWithTicketLock(async (dispatch, getState, { crypto }) => {
        const { title, date, tickets } = await decodeDoorList(crypto, bytes);
        const { stubs, doorList } = selectStoredRecords(getState(), { title, date });
        const entries = mergeDoorListEntries([...tickets, ...(doorList?.tickets ?? [])]);
        const entriesByHash = new Map(entries.map(entry => [entry.payloadHash, entry]));
        const issuedHashes = await Promise.all(stubs.map(stub => hashTicketPayload(crypto, stub)));
        const issuedHashSet = new Set(issuedHashes);
        const importedEntries = entries.filter(entry => !issuedHashSet.has(entry.payloadHash));
        const writes = stubs.flatMap((stub, index) => listStubWrites(stub, entriesByHash.get(issuedHashes[index])));

        if (importedEntries.length > 0) {
            // Without deletedAt, the record also leaves Recently Deleted.
            const record = { id: doorList?.id ?? crypto.createUuid(), title, date, tickets: importedEntries };
            // Rejects for a merged list that could not be passed on.
            await encodeDoorList(crypto, record);
            writes.push({ recordType: DOOR_LIST_RECORD, record });
        }
        await dispatch(saveRecords(writes));
        return getEventId({ title, date });
    });
}

/** Moves a door list to Recently Deleted, or takes it out again. */
export function setDoorListDeleted(doorListId, isDeleted) {
    const deletedAt = isDeleted ? new Date().toISOString() : undefined;
    return runWithTicketLock(updateRecords(doorListCollection, [doorListId], { deletedAt }));
}
