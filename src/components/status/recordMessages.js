import { msg, plural } from '@lingui/core/macro';

/** By record kind: RecordLoader's messages when the collection does not load, and when `count` records are unreadable. */
export const RECORD_MESSAGES = {
    creation: {
        failureTitle: msg`Your creations didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# creation can’t be opened. It is still kept on this phone.',
                    other: '# creations can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    doorList: {
        failureTitle: msg`Your door lists didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# door list can’t be opened. It is still kept on this phone.',
                    other: '# door lists can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    keptLetter: {
        failureTitle: msg`Your kept letters didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# kept letter can’t be opened. It is still kept on this phone.',
                    other: '# kept letters can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    letter: {
        failureTitle: msg`Your letters didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# letter can’t be opened. It is still kept on this phone.',
                    other: '# letters can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    openedLetter: {
        failureTitle: msg`Your saved links didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# saved link can’t be opened. It is still kept on this phone.',
                    other: '# saved links can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    stamp: {
        failureTitle: msg`Your stamps didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# stamp can’t be opened. It is still kept on this phone.',
                    other: '# stamps can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    ticketStub: {
        failureTitle: msg`Your ticket stubs didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# ticket stub can’t be opened. It is still kept on this phone.',
                    other: '# ticket stubs can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
    yearlyDate: {
        failureTitle: msg`Your dates didn’t load`,
        describeUnreadable: count =>
            msg({
                message: plural(count, {
                    one: '# date can’t be opened. It is still kept on this phone.',
                    other: '# dates can’t be opened. They are still kept on this phone.',
                }),
            }),
    },
};
