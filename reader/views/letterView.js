import { attachPaper } from '~/letters/dom/attachPaper';

import { createButton, createElement } from '../createElement';
import { MESSAGES } from '../messages';
import { createPageBody, createTextContent } from './letterText';
import { createToolbar } from './toolbar';

function createPageElement(letter, pageIndex) {
    const content = createElement('div', { class: 'letter-content' }, [createPageBody(letter.pages[pageIndex])]);
    // Later pages repeat the title for screen readers alone. It takes the focus when its page is shown.
    const titleClass = pageIndex === 0 ? 'letter-title' : 'visually-hidden';
    content.prepend(createElement('h1', { class: titleClass, dir: 'auto', tabindex: -1 }, createTextContent(letter.title)));

    // Automatic translation would upload the decrypted text to the browser's vendor.
    const pageElement = createElement('article', { class: 'letter-page', translate: 'no' }, [content]);
    attachPaper(pageElement, letter);
    return pageElement;
}

function createActions({ canKeep }, { id, key }) {
    const actions = createElement('div', { class: 'actions' }, [
        // A universal link to the page's own host stays in the browser, so this uses the app's scheme.
        createElement('a', { class: 'text-button', href: `deckle://l/${id}#k=${key}` }, [MESSAGES.openInApp]),
        createElement('p', {}, [MESSAGES.appHint]),
    ]);
    // A letter without canKeep was sent without that option, so printing is allowed.
    if (canKeep !== false) {
        actions.prepend(createButton({ class: 'text-button' }, () => print(), [MESSAGES.print]));
    }
    return actions;
}

/** Returns the pages of `letter` on their paper, one at a time. All of them are in the document, so that all print. */
export function createLetterView(letter, link) {
    const pageElements = letter.pages.map((_, pageIndex) => createPageElement(letter, pageIndex));
    return createElement('div', { class: 'letter-view' }, [
        ...pageElements,
        createToolbar(pageElements),
        createActions(letter, link),
    ]);
}
