import { countGraphemes } from 'unicode-segmenter/grapheme';

import { encodePlaintext, MAX_PLAINTEXT_SIZE_BYTES } from './cipher';
import { isPageEmpty, MAX_PAGE_COUNT } from './document';
import { isLetterTooComplex, isTextTooComplex } from './textLimits';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NAME_LENGTH = 40;
export const MAX_PASSWORD_HINT_LENGTH = 80;

/** Returns the error code of `title`, or null. */
export function findTitleError(title) {
    const titleLength = countGraphemes(title.trim());
    if (titleLength === 0) {
        return 'title-missing';
    }
    if (titleLength > MAX_TITLE_LENGTH) {
        return 'title-too-long';
    }
    return isTextTooComplex(title) ? 'title-too-complex' : null;
}

/** Returns the error code of the pages of `letter`, or null. */
export function findPagesError(letter) {
    if (letter.pages.every(isPageEmpty)) {
        return 'pages-empty';
    }
    if (letter.pages.length > MAX_PAGE_COUNT) {
        return 'too-many-pages';
    }
    if (encodePlaintext(letter).length > MAX_PLAINTEXT_SIZE_BYTES) {
        return 'letter-too-large';
    }
    if (isLetterTooComplex({ pages: letter.pages })) {
        return 'page-too-complex';
    }
    return null;
}
