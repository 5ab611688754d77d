import * as v from 'valibot';

import { logError } from '~/global/logger';
import { parseJson } from '~/global/parseJson';

import { createDeliveryRequest, DELIVERY_REQUEST_RECORD } from './deliveryRequestRecord';
import { getIndexedStore } from './keyIndex';
import { getRecordKey, writeRecords } from './records';

// Version 1 kept all requests in one record, and moved a damaged one to a quarantine key.
const QUEUE_KEY_PATTERN = /^(quarantine:)?requestQueue:/;
// A request has no nested object, so it can be parsed even when the JSON around it is damaged.
const REQUEST_JSON_PATTERN = /\{[^{}]*\}/g;

function parseQueue([key, json]) {
    const requests = (json.match(REQUEST_JSON_PATTERN) ?? [])
        .map(parseJson)
        .filter(Boolean)
        .map(request => createDeliveryRequest(request.type, request))
        .filter(request => v.is(DELIVERY_REQUEST_RECORD.schema, request));
    return { key, json, requests, isDamaged: parseJson(json)?.requests?.length !== requests.length };
}

async function replaceQueue(keyValueStore, { key, json, requests, isDamaged }) {
    await writeRecords(
        keyValueStore,
        requests.map(record => ({ recordType: DELIVERY_REQUEST_RECORD, record })),
    );
    if (isDamaged) {
        // It becomes an unreadable request, which is kept, counted and reported like any other.
        await getIndexedStore(keyValueStore).setItems([[getRecordKey(DELIVERY_REQUEST_RECORD, key), json]]);
    }
    await getIndexedStore(keyValueStore).removeItems([key]);
}

/**
 * Replaces each stored requestQueue with one record per readable request, and resolves with those requests. A queue that
 * cannot be replaced, as on a full disk, stays for the next launch.
 */
export async function migrateRequestQueues(keyValueStore) {
    const keys = (await getIndexedStore(keyValueStore).listKeys()).filter(key => QUEUE_KEY_PATTERN.test(key));
    // Sorted by key, the quarantined queues come first, so a newer request replaces an older one.
    const entries = await keyValueStore.getItems(keys.sort());
    // After an interrupted removal, iOS still lists the key.
    const queues = entries.filter(([, json]) => json !== null).map(parseQueue);

    for (const queue of queues) {
        await replaceQueue(keyValueStore, queue).catch(error => logError('migrateRequestQueues', error));
    }
    return queues.flatMap(queue => queue.requests);
}
