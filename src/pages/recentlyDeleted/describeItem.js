import { msg, plural, t } from '@lingui/core/macro';

import { formatDisplayDate } from '~/global/dates';
import { getToolTitle } from '~/pages/shared/creationDetails';
import { describeEvent, describeStamp, describeStub, getStampName, getStubName } from '~/pages/shared/recordDescriptions';

const MAX_EXCERPT_LENGTH = 2000;
function describeLetterStatus(status) {
    const textsByStatus = {
        draft: { kindLabel: t`Draft`, restoredMessage: msg`Restored to Drafts` },
        private: { kindLabel: t`Private letter`, restoredMessage: msg`Restored to Private` },
        sent: {
            kindLabel: t`Sent letter`,
            restoredMessage: msg`Restored to Sent`,
            restoreHint: t`Restoring this letter doesn’t bring its link back.`,
        },
    };
    return textsByStatus[status];
}

function describeCreation({ createdAt }) {
    const date = formatDisplayDate(createdAt);
    return t`Made on ${date}`;
}

function formatTicketCount({ ticketCount }) {
    return t({ message: plural(ticketCount, { one: '# ticket', other: '# tickets' }) });
}

function describeLetterContent({ title, plainText }) {
    return { title: title || t`Untitled`, summary: plainText.slice(0, MAX_EXCERPT_LENGTH).trim() || t`Nothing written` };
}

const DESCRIBERS_BY_KIND = {
    letter: letter => ({ ...describeLetterContent(letter), ...describeLetterStatus(letter.status) }),
    keptLetter: letter => ({
        ...describeLetterContent(letter),
        kindLabel: t`Kept letter`,
        restoredMessage: msg`Restored to Received`,
    }),
    creation: creation => ({
        title: getToolTitle(creation.tool),
        summary: describeCreation(creation),
        kindLabel: t`Creation`,
        restoredMessage: msg`Restored to your Album`,
    }),
    ticketStub: stub => ({
        title: getStubName(stub),
        summary: describeStub(stub),
        kindLabel: t`Ticket`,
        restoredMessage: msg`Restored to Ticket Stubs and your Album`,
        restoreHint: t`This ticket verifies again once you restore it.`,
    }),
    event: event => ({
        title: event.title,
        summary: describeEvent(event),
        kindLabel: formatTicketCount(event),
        restoredMessage: msg`Restored to Ticket Stubs and your Album`,
        restoreHint: t`These tickets verify again once you restore them.`,
    }),
    doorList: doorList => ({
        title: doorList.title,
        summary: describeEvent(doorList),
        kindLabel: t`Door list`,
        restoredMessage: msg`Restored to Ticket Stubs`,
        restoreHint: t`Its tickets verify again once you restore it.`,
    }),
    stamp: stamp => ({
        title: getStampName(stamp),
        summary: describeStamp(stamp),
        kindLabel: t`Stamp`,
        restoredMessage: msg`Restored to your Stamp Collection and Album`,
    }),
};

/** Returns the `{ title, summary, kindLabel, restoredMessage }` of a deleted item, with an optional `restoreHint`. */
export function describeItem({ kind, recordsByKind }) {
    return DESCRIBERS_BY_KIND[kind](recordsByKind[kind]);
}
