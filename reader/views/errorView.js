import { createSvgElement } from '~/letters/dom/createSvgElement';

import { createButton, createElement } from '../createElement';

const EMPTY_ENVELOPE_DRAWING = {
    width: 96,
    height: 96,
    shapes: [{ d: 'M10 40L48 12L86 40V84H10ZL40 62M86 40L56 62M10 84L48 56L86 84', stroke: 'currentColor', strokeWidth: 2 }],
};

/** Returns the view of an error's entry in MESSAGES. Only an error that a reload can end has a `retryLabel`. */
export function createErrorView({ heading, message, retryLabel }) {
    const view = createElement('div', { class: 'notice' }, [
        createSvgElement(EMPTY_ENVELOPE_DRAWING),
        createElement('h1', {}, [heading]),
        createElement('p', {}, [message]),
    ]);
    if (retryLabel) {
        view.append(createButton({ class: 'text-button' }, () => location.reload(), [retryLabel]));
    }
    return view;
}
