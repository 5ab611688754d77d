import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import LetterSummaryRow from '~/components/letters/LetterSummaryRow';
import { formatDisplayDate, formatDisplayTime } from '~/global/dates';
import { OPACITIES } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { isKeptLetter } from '~/store/reducers/receivedLetters';

const END_REASON_LABELS = { revoked: 'Taken back', expired: 'Expired', 'not-found': 'No longer available' };

function describeKeptLetter(letter) {
    const { from, openedAt } = letter;
    const title = letter.title || 'Untitled';
    return {
        title,
        names: from && `From ${from}`,
        details: `${formatDisplayDate(openedAt)} · Kept`,
        deleteLabel: `Delete ${title}`,
    };
}

function formatLinkDetails({ openedAt, opensAt, endReason }) {
    if (endReason) {
        return `${formatDisplayDate(openedAt)} · ${END_REASON_LABELS[endReason]}`;
    }
    return opensAt ? `Opens ${formatDisplayTime(opensAt)}` : formatDisplayTime(openedAt);
}

// The title of a letter that is not kept is not stored.
function describeLink(record) {
    const { from, openedAt, endReason } = record;
    return {
        title: from ? `A letter from ${from}` : 'A letter for you',
        details: formatLinkDetails(record),
        hasWarning: Boolean(endReason),
        envelopeStyle: endReason && styles.endedEnvelope,
        deleteLabel: from ? `Remove the letter from ${from}` : `Remove the letter received ${formatDisplayTime(openedAt)}`,
    };
}

/** One of selectReceivedLetters in a list. It opens the kept copy, or else the link. */
export default function ReceivedRow({ letter, query, onRemove }) {
    const navigation = useNavigation();
    const isKept = isKeptLetter(letter);

    function openLetter() {
        if (isKept) {
            navigation.navigate(ROUTES.keptLetter, { letterId: letter.id });
        } else {
            navigation.navigate(ROUTES.letterReader, { link: letter.link });
        }
    }

    const description = isKept ? describeKeptLetter(letter) : describeLink(letter);
    return <LetterSummaryRow letter={letter} query={query} onOpen={openLetter} onDelete={onRemove} {...description} />;
}

const styles = StyleSheet.create({
    endedEnvelope: { opacity: OPACITIES.disabled },
});
