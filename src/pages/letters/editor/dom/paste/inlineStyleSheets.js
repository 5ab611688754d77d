const CLASS_SELECTOR_PATTERN = /^\w*\.([\w-]+)$/;

function groupByClassName(fragment) {
    const elementsByClassName = new Map();
    for (const element of fragment.querySelectorAll('[class]')) {
        for (const className of element.classList) {
            const elements = elementsByClassName.get(className) ?? [];
            elements.push(element);
            elementsByClassName.set(className, elements);
        }
    }
    return elementsByClassName;
}

// querySelectorAll visits every element, which is quadratic for a document whose number of classes grows with its length.
function listMatchingElements(fragment, elementsByClassName, selectorText) {
    const classNames = selectorText.split(', ').map(selector => CLASS_SELECTOR_PATTERN.exec(selector)?.[1]);
    if (classNames.includes(undefined)) {
        return fragment.querySelectorAll(selectorText);
    }
    const candidates = new Set(classNames.flatMap(className => elementsByClassName.get(className) ?? []));
    return [...candidates].filter(element => element.matches(selectorText));
}

/**
 * Copies the rules of the style elements in `fragment` to style attributes, because Word, Excel and Apple's apps format text
 * through classes. Each rule goes before the later ones and the element's own.
 */
export function inlineStyleSheets(fragment) {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync([...fragment.querySelectorAll('style')].map(style => style.textContent).join('\n'));
    const styleRules = [...styleSheet.cssRules].filter(rule => rule instanceof CSSStyleRule);
    const elementsByClassName = groupByClassName(fragment);

    for (const { selectorText, style } of styleRules.reverse()) {
        for (const element of listMatchingElements(fragment, elementsByClassName, selectorText)) {
            element.setAttribute('style', `${style.cssText} ${element.getAttribute('style') ?? ''}`);
        }
    }
}
