import { formatDisplayDate } from '~/global/dates';
import { getToolTitle } from '~/pages/shared/creationDetails';
import { describeEvent, describeStamp, describeStub, getStampName, getStubName } from '~/pages/shared/recordDescriptions';

const MAX_EXCERPT_LENGTH = 2000;
const LETTER_TEXTS_BY_STATUS = {
    draft: { kindLabel: 'Draft', restoredMessage: 'Restored to Drafts' },
    private: { kindLabel: 'Private letter', restoredMessage: 'Restored to Private' },
    sent: {
        kindLabel: 'Sent letter',
        restoredMessage: 'Restored to Sent',
        restoreHint: 'Restoring this letter doesn’t bring its link back.',
    },
};

function describeLetterContent({ title, plainText }) {
    return { title: title || 'Untitled', summary: plainText.slice(0, MAX_EXCERPT_LENGTH).trim() || 'Nothing written' };
}

const DESCRIBERS_BY_KIND = {
    letter: letter => ({ ...describeLetterContent(letter), ...LETTER_TEXTS_BY_STATUS[letter.status] }),
    keptLetter: letter => ({
        ...describeLetterContent(letter),
        kindLabel: 'Kept letter',
        restoredMessage: 'Restored to Received',
    }),
    creation: creation => ({
        title: getToolTitle(creation.tool),
        summary: `Made on ${formatDisplayDate(creation.createdAt)}`,
        kindLabel: 'Creation',
        restoredMessage: 'Restored to your Album',
    }),
    ticketStub: stub => ({
        title: getStubName(stub),
        summary: describeStub(stub),
        kindLabel: 'Ticket',
        restoredMessage: 'Restored to Ticket Stubs and your Album',
        restoreHint: 'This ticket verifies again once you restore it.',
    }),
    event: event => ({
        title: event.title,
        summary: describeEvent(event),
        kindLabel: `${event.ticketCount} tickets`,
        restoredMessage: 'Restored to Ticket Stubs and your Album',
        restoreHint: 'These tickets verify again once you restore them.',
    }),
    doorList: doorList => ({
        title: doorList.title,
        summary: describeEvent(doorList),
        kindLabel: 'Door list',
        restoredMessage: 'Restored to Ticket Stubs',
        restoreHint: 'Its tickets verify again once you restore it.',
    }),
    stamp: stamp => ({
        title: getStampName(stamp),
        summary: describeStamp(stamp),
        kindLabel: 'Stamp',
        restoredMessage: 'Restored to your Stamp Collection and Album',
    }),
};

/** Returns the `{ title, summary, kindLabel, restoredMessage }` of a deleted item, with an optional `restoreHint`. */
export function describeItem({ kind, recordsByKind }) {
    return DESCRIBERS_BY_KIND[kind](recordsByKind[kind]);
}
