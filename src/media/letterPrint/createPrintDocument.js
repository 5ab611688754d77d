import { t } from '@lingui/core/macro';

import { AppError } from '~/errors/AppError';
import { createFileName } from '~/global/fileNames';
import { ensureFontsLoaded } from '~/graphics/graphicsService';
import { createPaperDrawing, getPaperLayout } from '~/letters/artwork/paper';
import { createSvgTree } from '~/letters/artwork/svgTree';

import { getPaperSize, getTextArea, layoutPrintedPages, TEXT_STYLES } from './layoutPrintedPages';
import { createPrintStyles } from './printStyles';
import { serializeNode } from './serializeNode';

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/g;
const BLANK_LINE = { runs: [], styleName: 'body' };
const PAPER_ID = 'paper';
const PAPER_NODE = {
    tag: 'svg',
    attributes: { width: '100%', height: '100%' },
    children: [{ tag: 'use', attributes: { href: `#${PAPER_ID}` } }],
};

function createRunNode({ text, isBold, isItalic, isHighlighted }) {
    const classNames = [isBold && 'bold', isItalic && 'italic', isHighlighted && 'highlight'].filter(Boolean);
    return { tag: 'span', attributes: { class: classNames.join(' ') }, children: [text.replace(LINE_BREAK_PATTERN, '')] };
}

function createLineNode({ runs, styleName, direction }) {
    return { tag: 'p', attributes: { class: styleName, dir: direction }, children: runs.map(createRunNode) };
}

// Blank lines fill the printed page, because each line draws its own rule.
function createPageNode(lines, themeIds) {
    const freeHeight = lines.reduce((height, line) => height - line.height, getTextArea(themeIds).height);
    const blankLines = Array(Math.floor(freeHeight / TEXT_STYLES.body.lineHeight)).fill(BLANK_LINE);
    return {
        tag: 'section',
        attributes: { class: getPaperLayout(themeIds).isRuled ? 'ruled' : undefined },
        children: [PAPER_NODE, ...[...lines, ...blankLines].map(createLineNode)],
    };
}

// The paper is defined once, and each page refers to it. Its grain is left out, because it adds 220 kB to each page.
function createPaperDefinition(themeIds) {
    const { width, height } = getPaperSize();
    const drawing = createPaperDrawing(themeIds, width / height);
    const shapes = drawing.shapes.filter(shape => !shape.isGrain);
    const { attributes, children } = createSvgTree({ ...drawing, shapes }, PAPER_ID);
    const symbol = { tag: 'symbol', attributes: { ...attributes, id: PAPER_ID }, children };
    return { tag: 'svg', attributes: { width: 0, height: 0 }, children: [symbol] };
}

/**
 * Returns `letter` on its stationery as the `{ html, width, height, fileName }` that `printer` turns into a PDF. Rejects
 * with 'letter-empty'. The lines and pages are laid out here, because WebKit repeats no background on a printed page,
 * and Android's print view runs no script that could measure the text.
 */
export async function createPrintDocument(printer, letter) {
    await ensureFontsLoaded();
    const printedPages = layoutPrintedPages(letter);
    if (printedPages.length === 0) {
        throw new AppError('letter-empty', 'title and pages hold no text');
    }
    const head = `<meta charset="utf-8">${serializeNode({ tag: 'title', children: [letter.title] })}`;
    const styles = await createPrintStyles(letter, printer.getFontUrl);
    const body = {
        tag: 'body',
        children: [createPaperDefinition(letter), ...printedPages.map(lines => createPageNode(lines, letter))],
    };

    return {
        html: `<!DOCTYPE html><html><head>${head}<style>${styles}</style></head>${serializeNode(body)}</html>`,
        ...getPaperSize(),
        fileName: createFileName(letter.title, '.pdf', t`Letter`),
    };
}
