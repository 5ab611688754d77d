import { TEXT_SCALES } from '~/letters/textScales';

import { createButton, createElement } from '../createElement';
import { formatMessage, MESSAGES } from '../messages';

/** Returns two buttons that step an index below `count` down and up from `initialIndex`, and call `onChange(index, step)`. */
function createStepButtons({ className, labels, count, initialIndex, onChange }) {
    let index = initialIndex;
    const buttons = [-1, 1].map((step, buttonIndex) =>
        createButton({ class: `round-button ${className}`, 'data-step': step, 'aria-label': labels[buttonIndex] }, () => {
            index += step;
            updateButtons();
            onChange(index, step);
        }),
    );

    function updateButtons() {
        buttons[0].disabled = index === 0;
        buttons[1].disabled = index === count - 1;
    }
    updateButtons();
    return buttons;
}

function createPager(pageElements) {
    const status = createElement('span', { role: 'status' });

    function showPage(pageIndex) {
        pageElements.forEach((pageElement, index) => pageElement.toggleAttribute('hidden', index !== pageIndex));
        status.textContent = formatMessage(MESSAGES.pageStatus, {
            pageNumber: pageIndex + 1,
            pageCount: pageElements.length,
        });
    }

    function turnPage(pageIndex, step) {
        pageElements[pageIndex].dataset.turn = step > 0 ? 'forward' : 'back';
        showPage(pageIndex);
        scrollTo(0, 0);
        pageElements[pageIndex].querySelector('h1').focus({ preventScroll: true });
    }

    const [previousButton, nextButton] = createStepButtons({
        className: 'page-button',
        labels: [MESSAGES.previousPage, MESSAGES.nextPage],
        count: pageElements.length,
        initialIndex: 0,
        onChange: turnPage,
    });
    const buttonsByKey =
        document.dir === 'rtl'
            ? { ArrowLeft: nextButton, ArrowRight: previousButton }
            : { ArrowLeft: previousButton, ArrowRight: nextButton };
    addEventListener('keydown', event => {
        // With a modifier, the arrow keys extend a selection or move through the history.
        if (!(event.altKey || event.ctrlKey || event.metaKey || event.shiftKey)) {
            buttonsByKey[event.key]?.click();
        }
    });
    showPage(0);
    return createElement('nav', { 'aria-label': MESSAGES.pages }, [previousButton, status, nextButton]);
}

/** Returns the controls that turn `pageElements` and change their text size. */
export function createToolbar(pageElements) {
    const sizeButtons = createStepButtons({
        className: 'size-button',
        labels: [MESSAGES.smallerText, MESSAGES.largerText],
        count: TEXT_SCALES.length,
        initialIndex: TEXT_SCALES.indexOf(1),
        onChange: index => document.body.style.setProperty('--text-scale', TEXT_SCALES[index]),
    });
    return createElement(
        'div',
        { class: 'toolbar' },
        pageElements.length > 1 ? [createPager(pageElements), ...sizeButtons] : sizeButtons,
    );
}
