import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const LETTER_SCREENS = [
    {
        name: ROUTES.letterEditor,
        getComponent: () => require('./editor/LetterEditor').default,
        // iOS would centre the title under the header's two buttons.
        options: { headerTitleAlign: 'left' },
    },
    { name: ROUTES.sentLetter, getComponent: () => require('./SentLetter').default, options: { title: msg`Sent letter` } },
    { name: ROUTES.letterShare, getComponent: () => require('./share/LetterShare').default, options: { title: msg`Share` } },
    {
        name: ROUTES.unmatchedLinks,
        getComponent: () => require('./UnmatchedLinks').default,
        options: { title: msg`Other links` },
    },
];
