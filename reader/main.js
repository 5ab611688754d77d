import './styles/index.css';

import { decryptLetter } from '~/letters/cipher';
import { setPaletteProperties } from '~/letters/dom/attachPaper';
import { parseLetterLink } from '~/letters/link';
import { READER_ERRORS } from '~/letters/readerErrors';

import { browserCrypto } from './browserCrypto';
import { createEnvelopeView } from './envelopeView';
import { createErrorView } from './errorView';
import { createLetterView } from './letterView';

const INSECURE_CONTEXT_ERROR = {
    heading: 'This page is not secure',
    message:
        'Your browser only unlocks letters on an address that starts with https. Open the link in the Deckle app instead.',
};

function showView(view) {
    document.querySelector('main').replaceChildren(view);
}

function recordOpen(letterId) {
    // The function can be served under a path prefix, so the URL is built from the page's own.
    const pathPrefix = location.pathname.slice(0, location.pathname.indexOf('/l/'));
    // A failed count does not concern the recipient, who already has the letter.
    fetch(`${pathPrefix}/l/${letterId}/open`, { method: 'POST', keepalive: true }).catch(() => {});
}

function showLetter(letter) {
    showView(createLetterView(letter));
    document.querySelector('h1').focus({ preventScroll: true });
}

async function createInitialView() {
    const pageData = JSON.parse(document.getElementById('page-data').textContent);
    const link = parseLetterLink(location.href);
    if (!link?.key) {
        return createErrorView(READER_ERRORS['incomplete-link']);
    }
    if (pageData.errorCode) {
        return createErrorView(READER_ERRORS[pageData.errorCode]);
    }
    if (!browserCrypto.subtle) {
        return createErrorView(INSECURE_CONTEXT_ERROR);
    }

    let letter;
    try {
        letter = await decryptLetter(browserCrypto, pageData, link.key);
    } catch (error) {
        return createErrorView(READER_ERRORS[error.code]);
    }
    setPaletteProperties(document.body, letter);
    return createEnvelopeView(letter, { onOpenStart: () => recordOpen(link.id), onOpenEnd: () => showLetter(letter) });
}

// Pasting the whole link over an incomplete one changes only the fragment, which does not load the page again.
addEventListener('hashchange', () => location.reload());
createInitialView().then(showView);
