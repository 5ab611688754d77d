import { ROUTES } from '~/navigation/routes';

export const READER_SCREENS = [
    { name: ROUTES.letterReader, getComponent: () => require('./LetterReader').default, options: { title: 'Letter' } },
    { name: ROUTES.received, getComponent: () => require('./Received').default, options: { title: 'Received' } },
    { name: ROUTES.keptLetter, getComponent: () => require('./KeptLetter').default, options: { title: 'Letter' } },
    {
        name: ROUTES.letterScanner,
        getComponent: () => require('./LetterScanner').default,
        options: { title: 'Scan a letter' },
    },
    { name: ROUTES.letterPreview, getComponent: () => require('./LetterPreview').default, options: { title: 'Preview' } },
];
