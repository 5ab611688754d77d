const logger = require('firebase-functions/logger');

const { createAndroidAssetLinks, createAppleAppSiteAssociation } = require('./appLinks');
const { sendFont, sendPage } = require('./readerAssets');
const { incrementOpenCount, readLetter } = require('./sharedLetters');

// Text may follow the id: a slash, or a fragment that a chat app has percent-encoded.
const LETTER_PATH_PATTERN = /^\/l\/([\w-]{22})(?![\w-])/;
const OPEN_PATH_PATTERN = /^\/l\/([\w-]{22})\/open$/;
// The page's font URLs are relative, so their directory depends on whether the link ends in a slash.
const FONT_PATH_PATTERN = /\/fonts\/([\w-]+\.woff2)$/;

const COMMON_HEADERS = {
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'Strict-Transport-Security': 'max-age=31536000',
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex, nofollow',
};
const STATUS_BY_ERROR_CODE = { 'incomplete-link': 404, 'not-found': 404, revoked: 410, expired: 410, offline: 503 };

/** Returns the HTTP handler that serves the web reader, its fonts and the app link files, and counts opens. */
function createReaderHandler({ firestore, getAppLinkSettings }) {
    async function loadPageData(requestPath) {
        const letterId = LETTER_PATH_PATTERN.exec(requestPath)?.[1];
        if (!letterId) {
            return { errorCode: 'incomplete-link' };
        }
        try {
            return await readLetter(firestore, letterId);
        } catch (error) {
            logger.error(`readLetter failed with code ${error.code}`);
            return { errorCode: 'offline' };
        }
    }

    async function handleGet(request, response) {
        const fontFileName = FONT_PATH_PATTERN.exec(request.path)?.[1];
        if (fontFileName) {
            sendFont(response, fontFileName);
        } else if (request.path === '/.well-known/apple-app-site-association') {
            response.json(createAppleAppSiteAssociation(getAppLinkSettings()));
        } else if (request.path === '/.well-known/assetlinks.json') {
            response.json(createAndroidAssetLinks(getAppLinkSettings()));
        } else {
            const pageData = await loadPageData(request.path);
            await sendPage(request, response.status(STATUS_BY_ERROR_CODE[pageData.errorCode] ?? 200), pageData);
        }
    }

    async function handlePost(request, response) {
        const letterId = OPEN_PATH_PATTERN.exec(request.path)?.[1];
        const isCounted = letterId !== undefined && (await incrementOpenCount(firestore, letterId));
        response.sendStatus(isCounted ? 204 : 404);
    }

    return async function handleReaderRequest(request, response) {
        response.set(COMMON_HEADERS);
        if (request.method === 'GET' || request.method === 'HEAD') {
            await handleGet(request, response);
        } else if (request.method === 'POST') {
            // The endpoint takes no credentials and returns no data, so any origin may read its status.
            await handlePost(request, response.set('Access-Control-Allow-Origin', '*'));
        } else {
            response.set('Allow', 'GET, HEAD, POST').sendStatus(405);
        }
    };
}

module.exports = { createReaderHandler };
