const logger = require('firebase-functions/logger');

const { recordOpen } = require('../letters/openCount');
const { createAndroidAssetLinks, createAppleAppSiteAssociation } = require('./appLinks');
const { sendFont, sendPage } = require('./readerAssets');
const { readLetter } = require('./sharedLetters');

// Text may follow the id: a slash, or a fragment that a chat app has percent-encoded.
const LETTER_PATH_PATTERN = /^\/l\/([\w-]{22})(?![\w-])/;
const DATA_PATH_PATTERN = /^\/l\/[\w-]{22}\/data$/;
const OPEN_PATH_PATTERN = /^\/l\/([\w-]{22})\/open$/;
// The page's font URLs are relative, so their directory depends on whether the link ends in a slash.
const FONT_PATH_PATTERN = /\/fonts\/([\w-]+\.woff2)$/;

const COMMON_HEADERS = {
    // No response depends on a cookie or another ambient credential, so any origin may read it.
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'Strict-Transport-Security': 'max-age=31536000',
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex, nofollow',
};
const STATUS_BY_ERROR_CODE = { 'incomplete-link': 404, 'not-found': 404, revoked: 410, expired: 410, 'server-error': 503 };

function getLetterPageName({ errorCode, opensAt }) {
    if (opensAt) {
        return 'scheduledLetter';
    }
    return errorCode ? 'unavailableLetter' : 'letter';
}

/**
 * Returns the HTTP handler that serves the web reader, the privacy policy, the account deletion page and the app link
 * files, and counts opens. `getSiteSettings()` returns `{ publisher: { name, email }, authUrl, apiKey, deleteAccountUrl }`.
 */
function createReaderHandler({ firestore, getAppLinkSettings, getSiteSettings }) {
    async function loadPageData(requestPath) {
        const letterId = LETTER_PATH_PATTERN.exec(requestPath)?.[1];
        if (!letterId) {
            return { errorCode: 'incomplete-link' };
        }
        try {
            return await readLetter(firestore, letterId);
        } catch (error) {
            logger.error(`readLetter failed with code ${error.code}`);
            return { errorCode: 'server-error' };
        }
    }

    async function sendLetter(request, response) {
        const pageData = await loadPageData(request.path);
        response.status(STATUS_BY_ERROR_CODE[pageData.errorCode] ?? 200);
        if (DATA_PATH_PATTERN.test(request.path)) {
            response.json(pageData);
        } else {
            sendPage(request, response, { pageName: getLetterPageName(pageData), pageData });
        }
    }

    function sendDeletionPage(request, response) {
        const { publisher, authUrl, apiKey, deleteAccountUrl } = getSiteSettings();
        sendPage(request, response, {
            pageName: 'deleteAccount',
            pageData: { authUrl, apiKey, deleteAccountUrl },
            publisher,
            connectSources: [authUrl, deleteAccountUrl].map(url => new URL(url).origin),
        });
    }

    async function handleGet(request, response) {
        const fontFileName = FONT_PATH_PATTERN.exec(request.path)?.[1];
        if (fontFileName) {
            sendFont(response, fontFileName);
        } else if (request.path === '/.well-known/apple-app-site-association') {
            response.json(createAppleAppSiteAssociation(getAppLinkSettings()));
        } else if (request.path === '/.well-known/assetlinks.json') {
            response.json(createAndroidAssetLinks(getAppLinkSettings()));
        } else if (request.path === '/privacy') {
            sendPage(request, response, { pageName: 'privacy', publisher: getSiteSettings().publisher });
        } else if (request.path === '/delete-account') {
            sendDeletionPage(request, response);
        } else if (request.path === '/privacy/' || request.path === '/delete-account/') {
            // The two pages link to each other with relative URLs.
            response.redirect(`..${request.path.slice(0, -1)}`);
        } else {
            await sendLetter(request, response);
        }
    }

    async function handlePost(request, response) {
        const letterId = OPEN_PATH_PATTERN.exec(request.path)?.[1];
        const isActive = letterId !== undefined && (await recordOpen(firestore, letterId));
        response.sendStatus(isActive ? 204 : 404);
    }

    return async function handleReaderRequest(request, response) {
        response.set(COMMON_HEADERS);
        if (request.method === 'GET' || request.method === 'HEAD') {
            await handleGet(request, response);
        } else if (request.method === 'POST') {
            await handlePost(request, response);
        } else {
            response.set('Allow', 'GET, HEAD, POST').sendStatus(405);
        }
    };
}

module.exports = { createReaderHandler };
