import { Platform } from 'react-native';

// A mock of @dr.pogodin/react-native-fs with the errors that its iOS and Android modules return.

export const DocumentDirectoryPath = '/var/app data/Documents';
export const CachesDirectoryPath = '/var/app data/Caches';
export const TemporaryDirectoryPath = '/private/var/app data/tmp/';

/** The mock's state. `files` maps a path to a Buffer. `onChange` runs before each change, and can throw. */
export const disk = {};

/** Empties the disk. */
export function resetDisk() {
    Object.assign(disk, {
        files: new Map(),
        directories: new Set([resolvePath(TemporaryDirectoryPath)]),
        freeBytes: 10e9,
        maxReadBytes: Infinity,
        onChange() {},
    });
}

function resolvePath(path) {
    return path.replace(/^\/private|\/$/g, '');
}

function createError(code, message) {
    return Object.assign(new Error(message), { code });
}

function listChildPaths(directory) {
    return [...disk.files.keys()].filter(path => path.startsWith(`${resolvePath(directory)}/`));
}

function getFile(path) {
    if (!disk.files.has(path)) {
        throw createError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    }
    return disk.files.get(path);
}

function assertDirectoryExists(path) {
    if (!disk.directories.has(path.slice(0, path.lastIndexOf('/')))) {
        throw createError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    }
}

function storeFile(path, contents) {
    disk.onChange();
    const addedBytes = contents.length - (disk.files.get(path)?.length ?? 0);
    if (addedBytes > disk.freeBytes && Platform.OS === 'android') {
        throw createError('RNFS', 'write failed: ENOSPC (No space left on device)');
    }
    if (addedBytes > disk.freeBytes) {
        throw createError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    }
    assertDirectoryExists(path);
    disk.freeBytes -= addedBytes;
    disk.files.set(path, contents);
}

export const exists = async path => disk.files.has(path) || disk.directories.has(resolvePath(path));
export const mkdir = async path => disk.directories.add(path);
export const stat = async path => ({ size: getFile(path).length });
export const getFSInfo = async () => ({ freeSpace: disk.freeBytes });
export const writeFile = async (path, text, encoding) => storeFile(path, Buffer.from(text, encoding));
export const copyFile = async (sourcePath, targetPath) => storeFile(targetPath, getFile(sourcePath));

export async function appendFile(path, text, encoding) {
    storeFile(path, Buffer.concat([getFile(path), Buffer.from(text, encoding)]));
}

export async function read(path, length, position, encoding) {
    return getFile(path).toString(encoding, position, position + Math.min(length, disk.maxReadBytes));
}

export async function readDir(directory) {
    if (!(await exists(directory))) {
        throw createError('RNFS', 'Folder does not exist');
    }
    return listChildPaths(directory).map(path => ({
        path,
        name: path.split('/').at(-1),
        size: getFile(path).length,
        mtime: new Date(1000),
        isFile: () => true,
    }));
}

export async function moveFile(sourcePath, targetPath) {
    if (Platform.OS === 'ios' && disk.files.has(targetPath)) {
        throw createError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
    }
    const contents = getFile(sourcePath);
    disk.onChange();
    assertDirectoryExists(targetPath);
    disk.files.delete(sourcePath);
    disk.files.set(targetPath, contents);
}

export async function unlink(path) {
    if (!(await exists(path))) {
        throw createError(Platform.OS === 'ios' ? 'ENOENT' : 'RNFS', 'File does not exist');
    }
    disk.onChange();
    for (const filePath of disk.files.has(path) ? [path] : listChildPaths(path)) {
        disk.freeBytes += disk.files.get(filePath)?.length ?? 0;
        disk.files.delete(filePath);
    }
    disk.directories.delete(path);
}

/** Adds a file as another library or app would, and returns its percent-encoded URI. */
export function addFile(path, contents) {
    const resolvedPath = resolvePath(path);
    disk.directories.add(resolvedPath.slice(0, resolvedPath.lastIndexOf('/')));
    storeFile(resolvedPath, Buffer.from(contents));
    return `file://${encodeURI(resolvedPath)}`;
}
