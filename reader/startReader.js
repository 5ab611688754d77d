import { decryptLetter, decryptProtectedLetter, isPasswordProtected } from '~/letters/cipher';
import { parseLetterLink } from '~/letters/link';

import { browserCrypto } from './browserCrypto';
import { createElement } from './createElement';
import { MESSAGES } from './messages';
import { readPageData, showView } from './page';
import { createEnvelopeView, playOpeningAnimation } from './views/envelopeView';
import { createErrorView } from './views/errorView';
import { createLetterView } from './views/letterView';
import { createPasswordForm } from './views/passwordForm';

// The function can be served under a path prefix, so the URL is built from the page's own.
function getLetterUrl(letterId) {
    return `${location.origin}${location.pathname.slice(0, location.pathname.indexOf('/l/'))}/l/${letterId}`;
}

/** Shows the sealed envelope. Resolves to the letter's content after a click, or after the right password if it has one. */
function waitForOpen(letter) {
    return new Promise((resolve, reject) => {
        if (isPasswordProtected(letter)) {
            const unlockLetter = password => decryptProtectedLetter(browserCrypto, letter, password).then(resolve);
            const form = createPasswordForm(letter.passwordHint, { onSubmit: unlockLetter, onError: reject });
            showView(
                createEnvelopeView(letter, { caption: form, onClick: () => form.querySelector('[type=submit]').click() }),
            );
        } else {
            const hint = matchMedia('(pointer: fine)').matches ? MESSAGES.clickHint : MESSAGES.tapHint;
            showView(
                createEnvelopeView(letter, { caption: createElement('p', {}, [hint]), onClick: () => resolve(letter) }),
            );
        }
    });
}

async function showLetter(sharedLetter, link) {
    const letter = await waitForOpen(await decryptLetter(browserCrypto, sharedLetter, link.key));
    // A failed count is ignored, because the letter is already decrypted.
    fetch(`${getLetterUrl(link.id)}/open`, { method: 'POST', keepalive: true }).catch(() => {});
    await playOpeningAnimation(letter);
    showView(createLetterView(letter, link));
    scrollTo(0, 0);
    document.querySelector('h1').focus({ preventScroll: true });
}

function showError(errorCode) {
    showView(createErrorView(MESSAGES[errorCode]));
}

/**
 * Runs the reader. `loadLetter(pageData, { letterUrl, key })` gives `{ ciphertext, nonce }` or `{ errorCode }`, and may
 * show a view of its own until then.
 */
export async function startReader(loadLetter) {
    // Pasting the whole link over an incomplete one changes only the fragment, which does not load the page again.
    addEventListener('hashchange', () => location.reload());

    const link = parseLetterLink(location.href);
    if (!link?.key) {
        return showError('incomplete-link');
    }
    if (!browserCrypto.subtle) {
        return showError('insecure-context');
    }
    const sharedLetter = await loadLetter(readPageData(), { letterUrl: getLetterUrl(link.id), key: link.key });
    if (sharedLetter.errorCode) {
        return showError(sharedLetter.errorCode);
    }
    return showLetter(sharedLetter, link).catch(error => showError(error.code));
}
