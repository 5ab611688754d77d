import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

import { EMULATOR_PORTS, PORTS } from '../../localConfig.js';
import { CommandError } from './command.mjs';

const ADB_TIMEOUT_MS = 20_000;
// Other states, such as "offline" and "unauthorized", accept no command.
const READY_DEVICE_PATTERN = /^(.+)\tdevice\s*$/gm;

/** Returns the path of adb, from PATH or ANDROID_HOME, or null. */
export function findAdb() {
    const sdkDirectory = process.env.ANDROID_HOME;
    const commands = sdkDirectory ? ['adb', path.join(sdkDirectory, 'platform-tools', 'adb')] : ['adb'];
    return commands.map(command => which.sync(command, { nothrow: true })).find(Boolean) ?? null;
}

async function runAdb(adbPath, args) {
    try {
        const { stdout } = await promisify(execFile)(adbPath, args, { timeout: ADB_TIMEOUT_MS });
        return stdout;
    } catch (error) {
        throw new CommandError(`adb ${args.join(' ')} failed: ${error.stderr?.trim() || error.message}`);
    }
}

/** Makes Metro and the Firebase emulators reachable on each Android device's loopback, and returns the devices' serials. */
export async function reverseDevicePorts(adbPath) {
    const deviceList = await runAdb(adbPath, ['devices']);
    const serials = [...deviceList.matchAll(READY_DEVICE_PATTERN)].map(([, serial]) => serial);
    for (const serial of serials) {
        for (const port of [PORTS.metro, ...EMULATOR_PORTS]) {
            await runAdb(adbPath, ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
        }
    }
    return serials;
}
