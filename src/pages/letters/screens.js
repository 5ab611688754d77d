import { ROUTES } from '~/navigation/routes';

import LetterEditor from './editor/LetterEditor';
import SentLetter from './SentLetter';
import LetterShare from './share/LetterShare';

export const LETTER_SCREENS = [
    { name: ROUTES.letterEditor, component: LetterEditor },
    { name: ROUTES.sentLetter, component: SentLetter, options: { title: 'Sent letter' } },
    { name: ROUTES.letterShare, component: LetterShare, options: { title: 'Share' } },
];
