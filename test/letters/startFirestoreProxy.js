import { once } from 'node:events';
import http from 'node:http';

import { LOOPBACK_HOST, PORTS } from '../../dev/localConfig';

function forwardRequest(request, handleReply) {
    const { method, url: path, headers } = request;
    request.pipe(
        http.request({ host: LOOPBACK_HOST, port: PORTS.firestore, method, path, headers, agent: false }, handleReply),
    );
}

function passRequest(request, response) {
    forwardRequest(request, reply => reply.pipe(response.writeHead(reply.statusCode, reply.headers)));
}

function dropCommitReply(request, response) {
    if (request.url.includes(':commit')) {
        forwardRequest(request, reply => reply.resume().on('end', () => response.destroy()));
    } else {
        passRequest(request, response);
    }
}

function createErrorHandler(statusCode) {
    const error = { code: statusCode, message: http.STATUS_CODES[statusCode] };
    return (request, response) => response.writeHead(statusCode).end(JSON.stringify({ error }));
}

const HANDLERS_BY_FAULT = {
    none: passRequest,
    connectionReset: (request, response) => response.destroy(),
    lostCommitReply: dropCommitReply,
    noReply: () => {},
    status401: createErrorHandler(401),
    status500: createErrorHandler(500),
    status503: createErrorHandler(503),
};

/** Starts a loopback proxy in front of the Firestore emulator. `setFault` takes a key of HANDLERS_BY_FAULT. */
export async function startFirestoreProxy() {
    let handleRequest = passRequest;
    const server = http.createServer((request, response) => handleRequest(request, response));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');

    return {
        port: server.address().port,
        url: `http://${LOOPBACK_HOST}:${server.address().port}`,
        setFault(faultName) {
            handleRequest = HANDLERS_BY_FAULT[faultName];
        },
        waitForRequest: () => once(server, 'request'),
        async stopProxy() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
