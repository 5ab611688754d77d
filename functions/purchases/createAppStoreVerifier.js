const { decodeJwt, importPKCS8, SignJWT } = require('jose');

const PRO_PRODUCT_ID = 'app.deckle.pro';
const REQUEST_TIMEOUT_MS = 10_000;
const INVALID_TRANSACTION_ID_ERROR_CODE = 4000006;
const TRANSACTION_NOT_FOUND_ERROR_CODE = 4040010;

async function createBearerToken({ bundleId, issuerId, keyId, privateKeyPem }) {
    return new SignJWT({ bid: bundleId })
        .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
        .setIssuer(issuerId)
        .setAudience('appstoreconnect-v1')
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(await importPKCS8(privateKeyPem, 'ES256'));
}

async function requestTransactionInfo(baseUrl, transactionId, bearerToken) {
    const response = await fetch(`${baseUrl}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`, {
        headers: { Authorization: `Bearer ${bearerToken}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // The body of a 401 response is not JSON.
    const body = await response.json().catch(() => ({}));
    return { status: response.status, errorCode: body.errorCode, signedTransactionInfo: body.signedTransactionInfo };
}

function isUnknownTransaction({ errorCode }) {
    return errorCode === TRANSACTION_NOT_FOUND_ERROR_CODE || errorCode === INVALID_TRANSACTION_ID_ERROR_CODE;
}

/** Returns a purchase verifier on the App Store Server API. */
function createAppStoreVerifier({ productionUrl, sandboxUrl, getCredentials }) {
    async function requestFromEitherEnvironment(transactionId, bearerToken) {
        const productionReply = await requestTransactionInfo(productionUrl, transactionId, bearerToken);
        // App Review buys in the sandbox, and production returns 401 until the app's first release.
        if (productionReply.errorCode !== TRANSACTION_NOT_FOUND_ERROR_CODE && productionReply.status !== 401) {
            return productionReply;
        }
        const sandboxReply = await requestTransactionInfo(sandboxUrl, transactionId, bearerToken);
        return isUnknownTransaction(sandboxReply) ? productionReply : sandboxReply;
    }

    /** Resolves to null unless `transactionId` is a purchase of this app's PRO product. Rejects without a response. */
    async function findTransaction(transactionId) {
        const credentials = getCredentials();
        const reply = await requestFromEitherEnvironment(transactionId, await createBearerToken(credentials));
        if (isUnknownTransaction(reply)) {
            return null;
        }
        if (reply.status !== 200) {
            throw new Error(`App Store Server API returned status ${reply.status}, errorCode ${reply.errorCode}`);
        }

        // The JWS comes from Apple over TLS, never from a client, so its certificate chain is not verified again.
        const payload = decodeJwt(reply.signedTransactionInfo);
        if (payload.bundleId !== credentials.bundleId || payload.productId !== PRO_PRODUCT_ID) {
            return null;
        }
        return {
            transactionId: payload.transactionId,
            originalTransactionId: payload.originalTransactionId,
            appAccountToken: payload.appAccountToken?.toLowerCase() ?? null,
            isRefunded: payload.revocationDate !== undefined,
        };
    }

    return { findTransaction };
}

module.exports = { createAppStoreVerifier };
