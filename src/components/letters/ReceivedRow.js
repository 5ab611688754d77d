import { StyleSheet } from 'react-native';
import { msg, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { useNavigation } from '@react-navigation/native';

import { formatDisplayDate, formatDisplayTime } from '~/global/dates';
import { OPACITIES } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { isKeptLetter } from '~/store/reducers/receivedLetters';

import { formatOpeningTime } from './formatOpeningTime';
import LetterSummaryRow from './LetterSummaryRow';

const END_REASON_LABELS = { revoked: msg`Taken back`, expired: msg`Expired`, 'not-found': msg`No longer available` };

function describeKeptLetter(letter) {
    const { from, openedAt } = letter;
    const title = letter.title || t`Untitled`;
    return {
        title,
        names: from && t`From ${from}`,
        details: [formatDisplayDate(openedAt), t`Kept`].join(' · '),
        deleteLabel: t`Delete ${title}`,
    };
}

function formatLinkDetails({ openedAt, opensAt, endReason }) {
    if (endReason) {
        return `${formatDisplayDate(openedAt)} · ${t(END_REASON_LABELS[endReason])}`;
    }
    return opensAt ? formatOpeningTime(opensAt) : formatDisplayTime(openedAt);
}

// The title of a letter that is not kept is not stored.
function describeLink(record) {
    const { from, openedAt, endReason } = record;
    const receivedTime = formatDisplayTime(openedAt);
    return {
        title: from ? t`A letter from ${from}` : t`A letter for you`,
        details: formatLinkDetails(record),
        hasWarning: Boolean(endReason),
        envelopeStyle: endReason && styles.endedEnvelope,
        deleteLabel: from ? t`Remove the letter from ${from}` : t`Remove the letter received ${receivedTime}`,
    };
}

/** One of selectReceivedLetters in a list. It opens the kept copy, or else the link. */
export default function ReceivedRow({ letter, query, onRemove }) {
    useLingui();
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
