import { msg, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';

import LetterSummaryRow from '~/components/letters/LetterSummaryRow';
import { formatDisplayDate } from '~/global/dates';
import { findSnippet } from '~/letters/search';

import { getDisplayTitle, listLinkLabels } from '../letterLabels';
import { useLinkStatus } from '../useLinkStatus';

const STATUS_LABELS = { private: msg`Private`, draft: msg`Draft`, sent: msg`Sent` };

function formatDetails(letter, { linkStatus, shouldShowStatus }) {
    return [
        shouldShowStatus && t(STATUS_LABELS[letter.status]),
        !linkStatus.isScheduled && formatDisplayDate(letter.updatedAt),
        ...(letter.status === 'sent' ? listLinkLabels(letter, linkStatus) : []),
    ]
        .filter(Boolean)
        .join(' · ');
}

// From is the user's own name, so it shows only when it is what a search has found.
function formatNames({ to, from }, query) {
    const isFromMatched = Boolean(query && from && findSnippet(from, query));
    return [to && t`To ${to}`, isFromMatched && t`From ${from}`].filter(Boolean).join(' · ');
}

/** One letter in a list. With a search `query` it marks the match, and names the tab that holds the letter. */
export default function LetterRow({ letter, query, onOpen, onDelete }) {
    useLingui();
    const linkStatus = useLinkStatus(letter);
    const title = getDisplayTitle(letter);

    return (
        <LetterSummaryRow
            letter={letter}
            title={title}
            names={formatNames(letter, query)}
            emptyText={t`Nothing written yet`}
            details={formatDetails(letter, { linkStatus, shouldShowStatus: Boolean(query) })}
            hasWarning={linkStatus.deliveryState === 'revoking'}
            query={query}
            deleteLabel={t`Delete ${title}`}
            onOpen={onOpen}
            onDelete={onDelete}
        />
    );
}
