import which from 'which';

import { CommandError } from './command.mjs';

const CHROMIUM_COMMANDS = [
    // It opens a page without the browser's own interface, which is faster.
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(commands, missingMessage) {
    const executablePath = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new CommandError(missingMessage);
    }
    return executablePath;
}

export function findJava() {
    return findExecutable(['java'], 'Java is not on PATH. The Firestore emulator needs it: see the README.');
}

export function findFirebaseCli() {
    return findExecutable(['firebase'], 'The Firebase CLI is not on PATH. It runs the emulators: see the README.');
}

export function findChromium() {
    const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
    return findExecutable(commands, 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}
