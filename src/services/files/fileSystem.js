import { appendFile, exists, getFSInfo, read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { AppError } from '~/errors/AppError';

// Bytes reach native code as base64 strings. Chunks bound the memory that those copies take.
const CHUNK_SIZE_BYTES = 3 * 1024 * 1024;

// Both systems reject writes before the reported free space reaches zero.
const RESERVED_SPACE_BYTES = 100 * 1024 * 1024;
const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|Code=640\b/;
const FILE_SCHEME = 'file://';

/** Converts a file: URI to a path, because react-native-fs does not percent-decode. A content: URI is returned as it is. */
export function convertUriToPath(uri) {
    return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

// Android's MimeTypeMap finds no extension in a URI with one of these characters, which encodeURIComponent keeps.
function encodePathSegment(segment) {
    return encodeURIComponent(segment).replace(/[!'*~]/g, character => `%${character.charCodeAt(0).toString(16)}`);
}

/** Converts a path to a file: URI. */
export function convertPathToUri(path) {
    return FILE_SCHEME + path.split('/').map(encodePathSegment).join('/');
}

/** Returns the size of a file in bytes. Rejects with 'file-missing'. */
export async function getFileSize(path) {
    try {
        return (await stat(path)).size;
    } catch (error) {
        throw new AppError('file-missing', `stat failed with code ${error.code}`, { cause: error });
    }
}

/** Reads the bytes of a file from offset `start` up to `end`, or up to the end of the file. Rejects with 'file-missing'. */
export async function readByteRange(path, start, end) {
    const bytes = new Uint8Array(Math.min(end, await getFileSize(path)) - start);
    let offset = 0;
    while (offset < bytes.length) {
        const chunkSizeBytes = Math.min(CHUNK_SIZE_BYTES, bytes.length - offset);
        // Android makes a single InputStream.read call, which can return fewer bytes than requested.
        const chunk = toByteArray(await read(path, chunkSizeBytes, start + offset, 'base64'));
        if (chunk.length === 0) {
            throw new AppError('file-missing', `file ended at offset ${start + offset} of ${start + bytes.length}`);
        }
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

/** Reads a file, or its first `maxByteCount` bytes. Rejects with 'file-missing'. */
export function readBytes(path, maxByteCount = Infinity) {
    return readByteRange(path, 0, maxByteCount);
}

/** Creates or replaces a file. A failure can leave part of it behind. */
export async function writeBytes(path, bytes) {
    await writeFile(path, fromByteArray(bytes.subarray(0, CHUNK_SIZE_BYTES)), 'base64');
    for (let offset = CHUNK_SIZE_BYTES; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
        await appendFile(path, fromByteArray(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)), 'base64');
    }
}

/** Deletes a file, or a directory with its contents. A missing path is not an error. */
export async function deletePath(path) {
    try {
        await unlink(path);
    } catch (error) {
        // Android has no error code for a missing path.
        if (await exists(path)) {
            throw error;
        }
    }
}

/** Returns the error 'disk-full' when a lack of space caused a write's `error`, and `error` itself otherwise. */
export async function classifyWriteError(error) {
    // react-native-fs reports every failed write on iOS as ENOENT, so the message alone cannot decide.
    const isDiskFull = DISK_FULL_PATTERN.test(error.message) || (await getFSInfo()).freeSpace < RESERVED_SPACE_BYTES;
    return isDiskFull ? new AppError('disk-full', 'no space left on the device', { cause: error }) : error;
}
