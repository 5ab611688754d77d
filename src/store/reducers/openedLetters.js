import { OPENED_LETTER_RECORD } from '~/storage/openedLetterRecord';

import { createCollection } from './records';

export const openedLetterCollection = createCollection(OPENED_LETTER_RECORD, 'openedAt');
