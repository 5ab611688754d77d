import { msg } from '@lingui/core/macro';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_PAGE_COUNT } from '~/letters/document';
import { findPagesError, findTitleError, MAX_TITLE_LENGTH } from '~/letters/validation';

import { createResolverResult } from '../createResolverResult';

const PAGE_MESSAGES_BY_CODE = {
    'pages-empty': msg`Write something on at least one page`,
    'too-many-pages': msg`A letter can have up to ${MAX_PAGE_COUNT} pages`,
    'letter-too-large': msg`This letter is too long. Shorten it, or split it into two.`,
    'page-too-complex': msg`A page has too many stacked accents or changes of writing direction.`,
};

function findTitleMessage(title) {
    const titleLength = countGraphemes(title.trim());
    const messagesByCode = {
        'title-missing': msg`Give your letter a title.`,
        'title-too-long': msg`Shorten the title to ${MAX_TITLE_LENGTH} characters (it has ${titleLength}).`,
        'title-too-complex': msg`The title has too many stacked accents.`,
    };
    return messagesByCode[findTitleError(title)] ?? null;
}

/** The resolver of the letter's form. Its messages are descriptors. */
export function validateLetterForm(values) {
    return createResolverResult(values, {
        title: findTitleMessage(values.title),
        pages: PAGE_MESSAGES_BY_CODE[findPagesError(values)] ?? null,
    });
}
