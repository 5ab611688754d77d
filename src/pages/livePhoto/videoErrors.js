import { msg } from '@lingui/core/macro';

import { MAX_VIDEO_GIGABYTES, MAX_VIDEO_SECONDS } from '~/media/video/inspectVideo';
import { MIN_SEGMENT_SECONDS } from '~/media/video/timeline';

const MESSAGES_BY_CODE = {
    'video-too-long': {
        title: msg`That video is too long`,
        body: msg`Choose one of up to ${MAX_VIDEO_SECONDS} seconds, or shorten it in Photos first.`,
    },
    'video-too-short': {
        title: msg`That video is too short`,
        body: msg`A live photo needs at least ${MIN_SEGMENT_SECONDS} second of video.`,
    },
    'video-too-large': {
        title: msg`That video is too large`,
        body: msg`Deckle opens videos of up to ${MAX_VIDEO_GIGABYTES} GB.`,
    },
    'video-unreadable': {
        title: msg`That video can’t be read`,
        body: msg`It’s damaged, or it isn’t an MP4 or MOV video that this phone can play.`,
    },
    'video-unsupported': {
        title: msg`That video’s format isn’t supported`,
        body: msg`A live photo needs an ordinary H.264 or HEVC video, as your camera records by default.`,
    },
    'video-untrimmable': {
        title: msg`That video can’t be cut`,
        body: msg`It has no point where a live photo can start. If you trimmed it, try a longer version.`,
    },
    // The picker uses this code for videos too.
    'photo-unavailable': {
        title: msg`That video couldn’t be loaded`,
        body: msg`If it’s stored in the cloud, check your connection.`,
    },
    'disk-full': { title: msg`Your phone is out of storage`, body: msg`Free some space and try again.` },
};
const DEFAULT_MESSAGE = { title: msg`That video couldn’t be opened`, body: msg`Try again, or choose another one.` };

/** Returns the `{ title, body }` that tell the user why a video could not be picked or opened. */
export function getVideoErrorMessage(error) {
    return MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
