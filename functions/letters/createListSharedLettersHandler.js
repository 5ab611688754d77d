const { FieldPath } = require('firebase-admin/firestore');
const { HttpsError } = require('firebase-functions/https');
const v = require('valibot');

const { getCallerUid } = require('../account/getCallerUid');
const { getIsoTime, getLetterState, STATE_FIELDS } = require('./letterState');
const { MAX_OPEN_COUNT } = require('./openCount');
const { getCurrentUsage, getQuotaFraction, getUsageReference } = require('./quota');

const MAX_PAGE_SIZE = 500;

const REQUEST_SCHEMA = v.object({
    pageToken: v.nullish(v.pipe(v.string(), v.regex(/^[\w-]{1,22}$/))),
    pageSize: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PAGE_SIZE)), MAX_PAGE_SIZE),
});

function parseRequestData(data) {
    const result = v.safeParse(REQUEST_SCHEMA, data ?? {});
    if (!result.success) {
        throw new HttpsError('invalid-argument', v.summarize(result.issues));
    }
    return result.output;
}

function summarizeLetter(snapshot, nowMs) {
    return {
        id: snapshot.id,
        state: getLetterState(snapshot, nowMs),
        envelopeId: snapshot.get('envelopeId'),
        paletteId: snapshot.get('paletteId'),
        createdAt: getIsoTime(snapshot, 'createdAt'),
        opensAt: getIsoTime(snapshot, 'opensAt'),
        expiresAt: getIsoTime(snapshot, 'expiresAt'),
        // Opens that are in flight when the count reaches its maximum are still stored.
        openCount: Math.min(snapshot.get('openCount'), MAX_OPEN_COUNT),
    };
}

/**
 * Returns the handler of listSharedLetters, which resolves to `{ serverTime, quotaResetsAt, nextPageToken, letters }` for
 * the caller's account. `quotaResetsAt` is null unless the rules deny its creates, and `nextPageToken` on the last page.
 */
function createListSharedLettersHandler({ firestore }) {
    return async function listSharedLetters(request) {
        const uid = getCallerUid(request);
        const { pageToken, pageSize } = parseRequestData(request.data);

        // The order by id needs no composite index. One extra document shows whether another page follows.
        const query = firestore
            .collection('sharedLetters')
            .where('ownerId', '==', uid)
            .select(...STATE_FIELDS, 'envelopeId', 'paletteId', 'createdAt', 'openCount')
            .orderBy(FieldPath.documentId())
            .limit(pageSize + 1);
        const [{ docs: snapshots }, usageSnapshot] = await Promise.all([
            (pageToken ? query.startAfter(pageToken) : query).get(),
            getUsageReference(firestore, uid).get(),
        ]);

        const nowMs = Date.now();
        const usage = getCurrentUsage(usageSnapshot, nowMs);
        return {
            serverTime: new Date(nowMs).toISOString(),
            quotaResetsAt: getQuotaFraction(usage) >= 1 ? usage.resetsAt.toDate().toISOString() : null,
            nextPageToken: snapshots.length > pageSize ? snapshots[pageSize - 1].id : null,
            letters: snapshots.slice(0, pageSize).map(snapshot => summarizeLetter(snapshot, nowMs)),
        };
    };
}

module.exports = { createListSharedLettersHandler };
