import net from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { CommandError } from './command.mjs';

const POLL_INTERVAL_MS = 300;
const START_TIMEOUT_MS = 180_000;

/** Resolves with whether a server accepts connections on loopback `port`. */
export function isPortInUse(port) {
    return new Promise(resolve => {
        const socket = net.connect({ port, host: 'localhost' });
        socket.once('connect', () => {
            socket.destroy();
            resolve(true);
        });
        socket.once('error', () => resolve(false));
    });
}

/** Throws for the first busy port of `portsByName`. */
export async function assertPortsFree(portsByName) {
    for (const [name, port] of Object.entries(portsByName)) {
        if (await isPortInUse(port)) {
            throw new CommandError(`Port ${port} (${name}) is in use. Stop the program that listens on it and try again.`);
        }
    }
}

/** Polls `isReady` until it is true. Throws when the server's process `child` exits first. */
export async function waitUntilReady(serverName, child, isReady) {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady())) {
        if (child.exitCode !== null) {
            throw new CommandError(`${serverName} exited with code ${child.exitCode} during start-up.`);
        }
        if (Date.now() > deadline) {
            throw new CommandError(`${serverName} did not start within ${START_TIMEOUT_MS} ms.`);
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
}
