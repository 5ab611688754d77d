import * as v from 'valibot';

import { AppError } from '~/errors/AppError';

export const MAX_PAGE_COUNT = 20;

// v.object drops unknown keys, so node and mark attributes never reach a renderer.
const markSchema = v.object({ type: v.picklist(['bold', 'italic', 'highlight']) });
const textSchema = v.object({
    type: v.literal('text'),
    text: v.pipe(v.string(), v.minLength(1)),
    marks: v.optional(v.array(markSchema)),
});
const hardBreakSchema = v.object({ type: v.literal('hardBreak') });
const paragraphSchema = v.object({
    type: v.literal('paragraph'),
    content: v.optional(v.array(v.union([textSchema, hardBreakSchema]))),
});
const pageSchema = v.object({ type: v.literal('doc'), content: v.array(paragraphSchema) });

/** The pages of a letter: 1 to MAX_PAGE_COUNT ProseMirror documents. */
export const pagesSchema = v.pipe(v.array(pageSchema), v.minLength(1), v.maxLength(MAX_PAGE_COUNT));

const contentSchema = v.object({
    title: v.string(),
    pages: pagesSchema,
    envelopeId: v.string(),
    paletteId: v.string(),
    stationeryId: v.nullish(v.string()),
});

/** Returns the wire-format fields of `value` and nothing else, or throws the code 'invalid-document'. */
export function parseLetterContent(value) {
    const result = v.safeParse(contentSchema, value, { abortEarly: true });
    if (!result.success) {
        // Valibot's own message quotes the input, which would put letter text into the log.
        throw new AppError('invalid-document', `letter content is invalid at ${v.getDotPath(result.issues[0]) ?? 'root'}`);
    }
    return result.output;
}

/** Returns a page with one empty paragraph. */
export function createEmptyPage() {
    return { type: 'doc', content: [{ type: 'paragraph' }] };
}

/** Returns whether the text node `node` carries the mark `markType`. */
export function hasMark(node, markType) {
    return node.marks?.some(mark => mark.type === markType) ?? false;
}

/** Returns the text of `paragraph`, with a line feed for each hard break. */
export function getParagraphText(paragraph) {
    return (paragraph.content ?? []).map(node => node.text ?? '\n').join('');
}

/** Returns the text of `pages` without marks, one line per paragraph. */
export function getPlainText(pages) {
    return pages.flatMap(page => page.content.map(getParagraphText)).join('\n');
}

/** Returns whether `page` holds nothing but white space. */
export function isPageEmpty(page) {
    return page.content.every(paragraph => getParagraphText(paragraph).trim() === '');
}
