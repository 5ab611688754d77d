import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PORTS } from '../../localConfig';

const SCRIPT_PATH = path.join(__dirname, '..', 'reversePorts.mjs');

let sdkDirectory;
let toolsDirectory;
let logPath;

beforeEach(() => {
    sdkDirectory = mkdtempSync(path.join(os.tmpdir(), 'deckle-adb-'));
    toolsDirectory = path.join(sdkDirectory, 'platform-tools');
    logPath = path.join(sdkDirectory, 'commands.log');
    mkdirSync(toolsDirectory);
});

afterEach(() => rmSync(sdkDirectory, { recursive: true }));

function createFakeAdb(deviceLines, reverseCommand = `echo "$*" >> '${logPath}'`) {
    const deviceList = ['List of devices attached', ...deviceLines].join('\n');
    const script = `#!/bin/sh\nif [ "$1" = devices ]; then echo '${deviceList}'; else ${reverseCommand}; fi\n`;
    writeFileSync(path.join(toolsDirectory, 'adb'), script, { mode: 0o755 });
}

// The environment holds nothing else, so an installed adb is never found.
function runScript(env = { PATH: toolsDirectory }) {
    return spawnSync(process.execPath, [SCRIPT_PATH], { env, encoding: 'utf8' });
}

test('reverses the ports of Metro and the emulators on each ready device', () => {
    createFakeAdb(['emulator-5554\tdevice', 'locked\tunauthorized', 'R58M123\tdevice']);

    runScript();

    const expectedCommands = ['emulator-5554', 'R58M123'].flatMap(serial =>
        [PORTS.metro, PORTS.auth, PORTS.firestore, PORTS.functions].map(
            port => `-s ${serial} reverse tcp:${port} tcp:${port}`,
        ),
    );
    expect(readFileSync(logPath, 'utf8').trim().split('\n')).toEqual(expectedCommands);
});

test('finds adb under ANDROID_HOME', () => {
    createFakeAdb(['emulator-5554\tdevice']);

    const result = runScript({ PATH: sdkDirectory, ANDROID_HOME: sdkDirectory });

    expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('emulator-5554') });
});

test('fails without adb', () => {
    expect(runScript()).toMatchObject({ status: 1, stderr: expect.stringContaining('adb is not on PATH') });
});

test('fails without a ready device', () => {
    createFakeAdb(['emulator-5554\toffline']);

    expect(runScript()).toMatchObject({ status: 1, stderr: expect.stringContaining('No Android device is ready') });
});

test("fails with adb's message when a command is rejected", () => {
    createFakeAdb(['emulator-5554\tdevice'], 'echo "cannot bind listener" >&2; exit 1');

    expect(runScript()).toMatchObject({ status: 1, stderr: expect.stringContaining('failed: cannot bind listener') });
});
