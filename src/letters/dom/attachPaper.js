import { createPaperDrawing, getPaperLayout } from '~/letters/artwork/paper';
import { resolveLetterTheme } from '~/letters/themes';

import { createSvgElement } from './createSvgElement';

/** Sets each palette colour of `themeIds` on `element` as the CSS property `--letter-<name>`. */
export function setPaletteProperties(element, themeIds) {
    for (const [name, color] of Object.entries(resolveLetterTheme(themeIds).palette.colors)) {
        element.style.setProperty(`--letter-${name}`, color);
    }
}

/**
 * Draws the paper of `themeIds` behind the content of `pageElement` (.letter-page in letterPage.css), and
 * redraws it when the element is resized. Returns a function that removes the paper.
 */
export function attachPaper(pageElement, themeIds) {
    const { marginXFraction, marginYFraction, isRuled } = getPaperLayout(themeIds);
    setPaletteProperties(pageElement, themeIds);
    pageElement.style.setProperty('--letter-margin', `${100 * marginYFraction}% ${100 * marginXFraction}%`);
    pageElement.toggleAttribute('data-ruled', isRuled);

    const paper = document.createElement('div');
    paper.className = 'letter-paper';
    pageElement.append(paper);

    const resizeObserver = new ResizeObserver(([{ contentRect }]) => {
        if (contentRect.width > 0 && contentRect.height > 0) {
            paper.replaceChildren(createSvgElement(createPaperDrawing(themeIds, contentRect.width / contentRect.height)));
        }
    });
    resizeObserver.observe(paper);

    return function detachPaper() {
        resizeObserver.disconnect();
        paper.remove();
    };
}
