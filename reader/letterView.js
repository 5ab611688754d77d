import { attachPaper } from '~/letters/dom/attachPaper';

import { createElement } from './createElement';

const TAGS_BY_MARK_TYPE = { bold: 'strong', italic: 'em', highlight: 'mark' };
const PAGE_STEPS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

function createInlineNode(node) {
    if (node.type === 'hardBreak') {
        return createElement('br');
    }
    const markTypes = [...new Set(node.marks?.map(mark => mark.type))];
    return markTypes.reduce((child, markType) => createElement(TAGS_BY_MARK_TYPE[markType], {}, [child]), node.text);
}

function createParagraph({ content = [] }) {
    const paragraph = createElement('p', { dir: 'auto' }, content.map(createInlineNode));
    // A browser gives a final br no line of its own, but the editor does.
    if (paragraph.lastChild?.nodeName === 'BR') {
        paragraph.append(createElement('br'));
    }
    return paragraph;
}

function createSheet(letter, pageIndex) {
    const content = createElement('div', { class: 'letter-content' }, [
        createElement('div', { class: 'letter-body' }, letter.pages[pageIndex].content.map(createParagraph)),
    ]);
    // Later pages repeat the title for screen readers alone. It takes the focus when its page is shown.
    const titleClass = pageIndex === 0 ? 'letter-title' : 'visually-hidden';
    content.prepend(createElement('h1', { class: titleClass, dir: 'auto', tabindex: -1 }, [letter.title]));

    // Automatic translation would upload the decrypted text to the browser's vendor.
    const sheet = createElement('article', { class: 'letter-sheet', translate: 'no' }, [content]);
    attachPaper(sheet, letter);
    return sheet;
}

function createPager(sheets) {
    const previousButton = createElement('button', { class: 'page-button previous', 'aria-label': 'Previous page' });
    const nextButton = createElement('button', { class: 'page-button next', 'aria-label': 'Next page' });
    const status = createElement('span', { role: 'status' });
    let pageIndex = 0;

    function renderPage() {
        sheets.forEach((sheet, index) => sheet.toggleAttribute('hidden', index !== pageIndex));
        status.textContent = `Page ${pageIndex + 1} of ${sheets.length}`;
        previousButton.disabled = pageIndex === 0;
        nextButton.disabled = pageIndex === sheets.length - 1;
    }

    function turnPage(step) {
        const sheet = sheets[pageIndex + step];
        if (sheet) {
            pageIndex += step;
            sheet.dataset.turn = step > 0 ? 'forward' : 'back';
            renderPage();
            scrollTo(0, 0);
            sheet.querySelector('h1').focus({ preventScroll: true });
        }
    }

    previousButton.addEventListener('click', () => turnPage(-1));
    nextButton.addEventListener('click', () => turnPage(1));
    addEventListener('keydown', event => {
        // With a modifier, the arrow keys extend a selection or move through the history.
        const hasModifier = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
        if (event.key in PAGE_STEPS_BY_KEY && !hasModifier) {
            turnPage(PAGE_STEPS_BY_KEY[event.key]);
        }
    });
    renderPage();
    return createElement('nav', { class: 'pager', 'aria-label': 'Pages' }, [previousButton, status, nextButton]);
}

/** Returns the pages of `letter` on their paper, one at a time. All of them are in the document, so that all print. */
export function createLetterView(letter) {
    const sheets = letter.pages.map((_, pageIndex) => createSheet(letter, pageIndex));
    return createElement('div', { class: 'letter-view' }, sheets.length > 1 ? [...sheets, createPager(sheets)] : sheets);
}
