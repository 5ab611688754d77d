import { AppError } from '~/errors/AppError';
import { concatenateBytes } from '~/global/concatenateBytes';
import { yieldToEventLoop } from '~/global/yieldToEventLoop';
import { getPlainText } from '~/letters/document';

import { DELIVERY_REQUEST_RECORD } from './deliveryRequestRecord';
import { KEPT_LETTER_RECORD } from './keptLetterRecord';
import { LETTER_RECORD } from './letterRecord';
import { addSchemaVersion, getSchemaVersion, migrateRecord } from './records';

// The plaintext of a backup is one record per line as UTF-8 JSON. Every record but a letter names its `kind`.
const RECORD_TYPES = [LETTER_RECORD, KEPT_LETTER_RECORD, DELIVERY_REQUEST_RECORD];
const LINE_FEED = 0x0a;
// No record is shorter. With its plainText, a longer one would not fit in a row of the key-value store.
const MIN_LINE_SIZE_BYTES = 50;
const MAX_LINE_SIZE_BYTES = 990_000;
const BATCH_SIZE_BYTES = 1_000_000;

// plainText is derived from the pages. A pendingSend stays on its device, or an edit elsewhere would delete that upload.
function encodeLine(recordType, record) {
    const kind = recordType === LETTER_RECORD ? undefined : recordType.kind;
    const fields = { ...addSchemaVersion(recordType, record), kind, plainText: undefined, pendingSend: undefined };
    return new TextEncoder().encode(`${JSON.stringify(fields)}\n`);
}

function parseLine(lineBytes) {
    try {
        return JSON.parse(new TextDecoder().decode(lineBytes)) ?? {};
    } catch {
        return {};
    }
}

// Returns `{ kind, record, isNewer }`, without a record for a line that cannot be read.
function decodeLine(lineBytes) {
    const { kind = LETTER_RECORD.kind, ...fields } = parseLine(lineBytes);
    const recordType = RECORD_TYPES.find(type => type.kind === kind);
    if (!recordType || fields.schemaVersion > getSchemaVersion(recordType)) {
        return { isNewer: true };
    }
    const record = migrateRecord(recordType, fields.pages ? { ...fields, plainText: '' } : fields);
    return { kind, record: record?.pages ? { ...record, plainText: getPlainText(record.pages) } : record };
}

/** Resolves to the plaintext of `recordsByKind`. Rejects with 'backup-too-large' as soon as it exceeds `maxSizeBytes`. */
export async function encodeRecords(recordsByKind, { maxSizeBytes, signal }) {
    const lines = [];
    let sizeBytes = 0;
    let batchEnd = BATCH_SIZE_BYTES;

    for (const recordType of RECORD_TYPES) {
        for (const record of recordsByKind[recordType.kind] ?? []) {
            lines.push(encodeLine(recordType, record));
            sizeBytes += lines.at(-1).length;
            if (sizeBytes > maxSizeBytes) {
                throw new AppError('backup-too-large', `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`);
            }
            if (sizeBytes >= batchEnd) {
                batchEnd = sizeBytes + BATCH_SIZE_BYTES;
                await yieldToEventLoop(signal);
            }
        }
    }
    return concatenateBytes(lines);
}

/**
 * Resolves to `{ recordsByKind, skippedCount }`, which counts the lines that cannot be read. Without one readable line it
 * rejects with 'backup-too-new' or 'backup-empty'.
 */
export async function decodeRecords(plaintext, signal) {
    const recordsByKind = Object.fromEntries(RECORD_TYPES.map(({ kind }) => [kind, []]));
    let skippedCount = 0;
    let hasNewerRecord = false;
    let lineStart = 0;

    // Lines are decoded one at a time, because the TextDecoder on a phone is JavaScript that holds an array of its input.
    function readLine(lineEnd) {
        const sizeBytes = lineEnd - lineStart;
        const hasRecordSize = sizeBytes >= MIN_LINE_SIZE_BYTES && sizeBytes <= MAX_LINE_SIZE_BYTES;
        const { kind, record, isNewer } = hasRecordSize ? decodeLine(plaintext.slice(lineStart, lineEnd)) : {};
        if (record) {
            recordsByKind[kind].push(record);
        } else if (sizeBytes > 0) {
            skippedCount += 1;
            hasNewerRecord ||= isNewer;
        }
        lineStart = lineEnd + 1;
    }

    while (lineStart < plaintext.length) {
        const batchEnd = Math.min(lineStart + BATCH_SIZE_BYTES, plaintext.length);
        while (lineStart < batchEnd) {
            const lineFeedIndex = plaintext.indexOf(LINE_FEED, lineStart);
            readLine(lineFeedIndex === -1 ? plaintext.length : lineFeedIndex);
        }
        await yieldToEventLoop(signal);
    }

    if (Object.values(recordsByKind).every(records => records.length === 0)) {
        throw new AppError(
            hasNewerRecord ? 'backup-too-new' : 'backup-empty',
            `no line is readable, with skippedCount ${skippedCount}`,
        );
    }
    return { recordsByKind, skippedCount };
}
