import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../../localConfig.js';
import { CommandError } from './command.mjs';

/** Returns this computer's IPv4 address on the local network. */
export function findLanAddress() {
    const interfaces = Object.values(os.networkInterfaces()).flat();
    const lanInterface = interfaces.find(({ family, internal }) => family === 'IPv4' && !internal);
    if (!lanInterface) {
        throw new CommandError('--lan needs a network connection, and this computer has none.');
    }
    return lanInterface.address;
}

/** Accepts connections on `host`:`port` and forwards them to the same port on loopback. */
export async function forwardPortToLoopback(host, port) {
    const server = net.createServer(client => {
        pipeline(client, net.connect(port, LOOPBACK_HOST), client, () => client.destroy());
    });
    await once(server.listen(port, host), 'listening');
}
