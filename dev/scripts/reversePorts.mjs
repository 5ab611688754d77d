import { findAdb, reverseDevicePorts } from './lib/adb.mjs';
import { CommandError, runCommand } from './lib/command.mjs';

async function reversePorts() {
    const adbPath = findAdb();
    if (!adbPath) {
        throw new CommandError('adb is not on PATH or under ANDROID_HOME, so Android cannot reach the Firebase emulators.');
    }
    const serials = await reverseDevicePorts(adbPath);
    if (serials.length === 0) {
        throw new CommandError('No Android device is ready. Connect one and allow USB debugging, or start an emulator.');
    }
    console.log(`Metro and the Firebase emulators are reachable from ${serials.join(', ')}.`);
}

runCommand(reversePorts);
