import { ROUTES } from '~/navigation/routes';

import LetterReader from './LetterReader';
import LetterScanner from './LetterScanner';
import OpenLetter from './OpenLetter';

export const READER_SCREENS = [
    { name: ROUTES.letterReader, component: LetterReader, options: { title: 'Letter' } },
    { name: ROUTES.openLetter, component: OpenLetter, options: { title: 'Open a letter' } },
    { name: ROUTES.letterScanner, component: LetterScanner, options: { title: 'Scan a letter' } },
];
