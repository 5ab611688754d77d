import { useSelector } from 'react-redux';

import MissingLetter from '~/components/letters/MissingLetter';
import { keptLetterCollection } from '~/store/reducers/collections';

import ReaderScreen from './ReaderScreen';
import ReceivedLetter from './ReceivedLetter';

/** Shows the kept copy `route.params.letterId`. It makes no request. */
export default function KeptLetter({ route }) {
    const letter = useSelector(state => keptLetterCollection.selectById(state, route.params.letterId));

    return (
        <ReaderScreen>{letter ? <ReceivedLetter letterId={letter.id} letter={letter} /> : <MissingLetter />}</ReaderScreen>
    );
}
