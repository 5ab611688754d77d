/** Returns a DOM element with `attributes`. A string in `children` becomes a text node and is never parsed as HTML. */
export function createElement(tag, attributes = {}, children = []) {
    const element = document.createElement(tag);
    // Before the attributes, because with dir="auto" Chromium scans the children again after each append.
    for (const child of children) {
        element.append(child);
    }
    for (const [name, value] of Object.entries(attributes)) {
        element.setAttribute(name, value);
    }
    return element;
}

/** Returns a button that calls `onClick` and submits no form. */
export function createButton(attributes, onClick, children) {
    const button = createElement('button', { type: 'button', ...attributes }, children);
    button.addEventListener('click', onClick);
    return button;
}
