const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');
const escapeHtml = require('escape-html');

const { chooseLanguage } = require('./chooseLanguage');

// `npm run build:reader` writes this directory.
const GENERATED_DIRECTORY = path.join(__dirname, '..', 'generated');

const BROTLI_OPTIONS = {
    params: {
        // Quality 10 saves 1 kB, but takes longer than a slow connection needs to transfer it.
        [zlib.constants.BROTLI_PARAM_QUALITY]: 9,
        // A 64 KiB window holds the whole script. With a larger one, quality 9 allocates a 32 MiB hash table per request.
        [zlib.constants.BROTLI_PARAM_LGWIN]: 16,
    },
};
// A lower memLevel makes shorter blocks, so the ciphertext and the script get separate Huffman tables.
const GZIP_OPTIONS = { level: 9, memLevel: 6 };
// Synchronous, so that one encoder is in memory at a time. An instance has one CPU, so threads would gain nothing.
const COMPRESSORS = {
    br: body => zlib.brotliCompressSync(body, BROTLI_OPTIONS),
    gzip: body => zlib.gzipSync(body, GZIP_OPTIONS),
};

// Synchronous, so that concurrent requests do not each hold a ciphertext while they wait for the file.
function readPageTemplate(pageName, acceptedTags) {
    const pageDirectory = path.join(GENERATED_DIRECTORY, pageName);
    const languageIds = readdirSync(pageDirectory).map(fileName => path.basename(fileName, '.json'));
    return JSON.parse(readFileSync(path.join(pageDirectory, `${chooseLanguage(acceptedTags, languageIds)}.json`), 'utf8'));
}

function fillPublisher(html, publisher) {
    return html.replace(/\{publisher\.(name|email)\}/g, (placeholder, fieldName) => escapeHtml(publisher[fieldName]));
}

/**
 * Sends a page of reader/build.mjs in the browser's language, with `pageData` inlined and its `{publisher.…}` placeholders
 * filled. Its script can connect only to `connectSources`. Cloud Functions does not compress responses, so this does.
 */
function sendPage(request, response, { pageName, pageData = null, publisher, connectSources = ["'self'"] }) {
    const { htmlBeforeData, htmlAfterData, contentSecurityPolicy } = readPageTemplate(pageName, request.acceptsLanguages());
    // An escaped "<" cannot close the script element that holds the JSON.
    const json = JSON.stringify(pageData).replaceAll('<', '\\u003c');
    // Joined as strings, a large ciphertext would be copied at two bytes per character.
    const html = Buffer.concat(
        [fillPublisher(htmlBeforeData, publisher), json, htmlAfterData].map(text => Buffer.from(text)),
    );
    response.type('html').vary('Accept-Encoding, Accept-Language');
    response.set('Content-Security-Policy', `${contentSecurityPolicy}; connect-src ${connectSources.join(' ')}`);

    const encoding = Object.keys(COMPRESSORS).find(name => request.acceptsEncodings(name));
    if (encoding) {
        response.set('Content-Encoding', encoding).send(COMPRESSORS[encoding](html));
    } else {
        response.send(html);
    }
}

/** Sends a font file. Its name contains the font's version, so it can be cached without a limit. */
function sendFont(response, fileName) {
    const options = {
        root: path.join(GENERATED_DIRECTORY, 'fonts'),
        headers: { 'Cache-Control': 'public, max-age=31536000, immutable' },
    };
    response.sendFile(fileName, options, error => {
        if (error && !response.headersSent) {
            response.sendStatus(404);
        }
    });
}

module.exports = { sendFont, sendPage };
