import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { jwtVerify, SignJWT } from 'jose';

const IDENTIFIERS = { bundleId: 'app.deckle', issuerId: 'test-issuer', keyId: 'TESTKEY123' };
const ROUTE_PATTERN = /^\/(Production|Sandbox)\/inApps\/v1\/transactions\/([^/]+)$/;
const MAX_TOKEN_LIFETIME_SECONDS = 3600;

const UNAUTHENTICATED_REPLY = { status: 401, body: 'Unauthenticated' };
const INVALID_ID_REPLY = { status: 400, body: '{"errorCode":4000006,"errorMessage":"Invalid transaction id."}' };
const NOT_FOUND_REPLY = { status: 404, body: '{"errorCode":4040010,"errorMessage":"Transaction id not found."}' };

const createKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function isAuthorized(request, publicKey) {
    try {
        const { payload, protectedHeader } = await jwtVerify(
            request.headers.authorization.replace('Bearer ', ''),
            publicKey,
            {
                algorithms: ['ES256'],
                audience: 'appstoreconnect-v1',
                issuer: IDENTIFIERS.issuerId,
                typ: 'JWT',
            },
        );
        const hasValidLifetime = payload.exp - payload.iat <= MAX_TOKEN_LIFETIME_SECONDS;
        return hasValidLifetime && payload.bid === IDENTIFIERS.bundleId && protectedHeader.kid === IDENTIFIERS.keyId;
    } catch {
        return false;
    }
}

/** Starts a loopback stand-in for the App Store Server API's Get Transaction Info endpoint, in both environments. */
export async function startAppStoreServer() {
    const developerKeys = createKeyPair();
    const appleKeys = createKeyPair();
    const transactions = new Map();
    let productionReply = null;

    async function createReply(request) {
        const [, environment, transactionId] = ROUTE_PATTERN.exec(request.url);
        const transaction = transactions.get(transactionId);
        if (environment === 'Production' && productionReply) {
            return productionReply;
        }
        if (!(await isAuthorized(request, developerKeys.publicKey))) {
            return UNAUTHENTICATED_REPLY;
        }
        if (transaction?.environment !== environment) {
            return /^\d+$/.test(transactionId) ? NOT_FOUND_REPLY : INVALID_ID_REPLY;
        }
        const signedTransactionInfo = await new SignJWT(transaction)
            .setProtectedHeader({ alg: 'ES256' })
            .sign(appleKeys.privateKey);
        return { status: 200, body: JSON.stringify({ signedTransactionInfo }) };
    }

    const server = createServer(async (request, response) => {
        const { status, body } = await createReply(request);
        response.writeHead(status).end(body);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const baseUrl = `http://127.0.0.1:${server.address().port}`;

    return {
        productionUrl: `${baseUrl}/Production`,
        sandboxUrl: `${baseUrl}/Sandbox`,
        getCredentials: () => ({
            ...IDENTIFIERS,
            privateKeyPem: developerKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        }),
        addTransaction(fields) {
            const transactionId = String(2_000_000_000_000_000 + transactions.size);
            transactions.set(transactionId, {
                transactionId,
                originalTransactionId: transactionId,
                bundleId: IDENTIFIERS.bundleId,
                productId: 'app.deckle.pro',
                type: 'Non-Consumable',
                environment: 'Production',
                ...fields,
            });
            return transactionId;
        },
        refundTransaction(transactionId) {
            Object.assign(transactions.get(transactionId), { revocationDate: Date.now(), revocationReason: 0 });
        },
        setProductionReply(reply) {
            productionReply = reply;
        },
        stopServer() {
            server.close();
            server.closeAllConnections();
        },
    };
}
