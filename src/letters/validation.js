import { countGraphemes } from 'unicode-segmenter/grapheme';

import { encodePlaintext, MAX_PLAINTEXT_SIZE_BYTES } from './cipher';
import { isPageEmpty, MAX_PAGE_COUNT } from './document';
import { isLetterTooComplex, isTextTooComplex } from './textLimits';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NAME_LENGTH = 40;
export const MAX_PASSWORD_HINT_LENGTH = 80;

/** Returns what the user must fix in `title`, or null. */
export function findTitleError(title) {
    const titleLength = countGraphemes(title.trim());
    if (titleLength === 0) {
        return 'Give your letter a title.';
    }
    if (titleLength > MAX_TITLE_LENGTH) {
        return `Shorten the title to ${MAX_TITLE_LENGTH} characters (it has ${titleLength}).`;
    }
    return isTextTooComplex(title) ? 'The title has too many stacked accents.' : null;
}

/** Returns what the user must fix in the pages of `letter`, or null. */
export function findPagesError(letter) {
    if (letter.pages.every(isPageEmpty)) {
        return 'Write something on at least one page';
    }
    if (letter.pages.length > MAX_PAGE_COUNT) {
        return `A letter can have up to ${MAX_PAGE_COUNT} pages`;
    }
    if (encodePlaintext(letter).length > MAX_PLAINTEXT_SIZE_BYTES) {
        return 'This letter is too long. Shorten it, or split it into two.';
    }
    if (isLetterTooComplex({ pages: letter.pages })) {
        return 'A page has too many stacked accents or changes of writing direction.';
    }
    return null;
}
