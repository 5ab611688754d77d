import * as v from 'valibot';

import { AppError } from '~/errors/AppError';
import { hashText } from '~/tickets/doorList';

import { DOOR_LIST_SCHEMAS } from './doorListRecord';

// A file is UTF-8 text: the line `DECKLEDOOR <version> <SHA-256 of the JSON>`, and then the JSON.

export const DOOR_LIST_EXTENSION = '.deckledoor';
export const DOOR_LIST_MIME_TYPE = 'application/octet-stream';
export const MAX_DOOR_LIST_BYTES = 1_000_000;

const FILE_SIGNATURE = 'DECKLEDOOR';
const FORMAT_VERSION = 1;
const CONTENT_SCHEMA = v.pipe(v.string(), v.parseJson(), v.object(DOOR_LIST_SCHEMAS));

/** Resolves with the file of a door list. Rejects with 'file-too-large' when no phone would open it. */
export async function encodeDoorList(crypto, { title, date, tickets }) {
    const json = JSON.stringify({ title, date, tickets });
    const bytes = new TextEncoder().encode(`${FILE_SIGNATURE} ${FORMAT_VERSION} ${await hashText(crypto, json)}\n${json}\n`);
    if (bytes.length > MAX_DOOR_LIST_BYTES) {
        throw new AppError('file-too-large', `size ${bytes.length} exceeds MAX_DOOR_LIST_BYTES ${MAX_DOOR_LIST_BYTES}`);
    }
    return bytes;
}

/** Resolves with `{ title, date, tickets }`. Rejects with 'not-a-door-list', 'unsupported-version' or 'file-damaged'. */
export async function decodeDoorList(crypto, bytes) {
    const [header, json = ''] = new TextDecoder().decode(bytes).split(/\r?\n/, 2);
    const [signature, version, checksum] = header.split(' ', 3);
    if (signature !== FILE_SIGNATURE) {
        throw new AppError('not-a-door-list', `file does not start with ${FILE_SIGNATURE}`);
    }
    if (Number(version) > FORMAT_VERSION) {
        throw new AppError('unsupported-version', `version ${Number(version)} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
    }
    const { success, output } = v.safeParse(CONTENT_SCHEMA, json, { abortEarly: true });
    if (!success || checksum !== (await hashText(crypto, json))) {
        throw new AppError('file-damaged', 'door list fails its checksum or its schema');
    }
    return output;
}
