import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const READER_SCREENS = [
    { name: ROUTES.letterReader, getComponent: () => require('./LetterReader').default, options: { title: msg`Letter` } },
    { name: ROUTES.received, getComponent: () => require('./Received').default, options: { title: msg`Received` } },
    { name: ROUTES.keptLetter, getComponent: () => require('./KeptLetter').default, options: { title: msg`Letter` } },
    {
        name: ROUTES.letterScanner,
        getComponent: () => require('./LetterScanner').default,
        options: { title: msg`Scan a letter` },
    },
    { name: ROUTES.letterPreview, getComponent: () => require('./LetterPreview').default, options: { title: msg`Preview` } },
];
