import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { EMULATOR_PORTS, getReaderUrl, LOOPBACK_HOST, PORTS, PREVIEW_URL, TEST_LOGIN } from '../localConfig.js';
import { findAdb, reverseDevicePorts } from './lib/adb.mjs';
import { CommandError, runCommand } from './lib/command.mjs';
import { startEmulators } from './lib/emulators.mjs';
import { findLanAddress, forwardPortToLoopback } from './lib/lan.mjs';
import { startPhoneBundler, startPreview } from './lib/metro.mjs';
import { assertPortsFree } from './lib/network.mjs';
import { runWithProcessCleanup } from './lib/processes.mjs';

// A failure is only a warning, because iOS and the browser preview do not need adb.
async function connectAndroidDevices() {
    const adbPath = findAdb();
    if (adbPath) {
        await reverseDevicePorts(adbPath).catch(error => console.warn(error.message));
    }
}

function printAddresses(host) {
    console.log(`
Deckle is running. Press Ctrl-C to stop it.

  Metro, for a development build  http://${host}:${PORTS.metro}
  Browser preview                 ${PREVIEW_URL}
  Web reader                      ${getReaderUrl(host)}/l/<id>
  Emulators                       Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}
  Test login                      ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}
`);
}

async function runServers() {
    const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
    const host = values.lan ? findLanAddress() : LOOPBACK_HOST;
    await assertPortsFree(PORTS);

    console.log('Starting the Firebase emulators…');
    const emulators = await startEmulators({ shouldPrintLog: true });
    if (values.lan) {
        await Promise.all(EMULATOR_PORTS.map(port => forwardPortToLoopback(host, port)));
    }
    const bundlers = await Promise.all([startPhoneBundler({ host, isLan: values.lan }), startPreview()]);
    await connectAndroidDevices();
    printAddresses(host);

    const [exitCode] = await Promise.race([emulators, ...bundlers].map(child => once(child, 'exit')));
    throw new CommandError(`A server exited with code ${exitCode}, so the others were stopped.`);
}

runCommand(() => runWithProcessCleanup(runServers));
