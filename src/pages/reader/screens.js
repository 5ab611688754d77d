import { ROUTES } from '~/navigation/routes';

export const READER_SCREENS = [
    { name: ROUTES.letterReader, getComponent: () => require('./LetterReader').default, options: { title: 'Letter' } },
    { name: ROUTES.openLetter, getComponent: () => require('./OpenLetter').default, options: { title: 'Open a letter' } },
    {
        name: ROUTES.letterScanner,
        getComponent: () => require('./LetterScanner').default,
        options: { title: 'Scan a letter' },
    },
    { name: ROUTES.letterPreview, getComponent: () => require('./LetterPreview').default, options: { title: 'Preview' } },
];
