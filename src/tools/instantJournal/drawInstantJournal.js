import { getOption } from '~/tools/shared/getOption';
import { getShownDate } from '~/tools/shared/prints/printDate';

import { FILM_STYLE } from './filmStyle';
import { CLASSIC_STYLE, SQUARE_STYLE, WIDE_STYLE } from './linenStyles';
import { TAPED_STYLE } from './tapedStyle';

export const JOURNAL_STYLES = [CLASSIC_STYLE, SQUARE_STYLE, WIDE_STYLE, TAPED_STYLE, FILM_STYLE];

/** Returns the `outputSize`, and the `photoRect` and `captionRect` before they are turned by `tiltDegrees`. */
export function getJournalLayout({ photos, params }) {
    return getOption(JOURNAL_STYLES, params.styleId).getLayout(photos[0]);
}

/** Returns the frame in which the photo is cropped. */
export function getJournalPhotoFrame(context) {
    const { photoRect, tiltDegrees } = getJournalLayout(context);
    return { photoIndex: 0, rect: photoRect, rotationDegrees: tiltDegrees };
}

/** Draws the photo as a captioned print or film strip that lies on cloth or paper. */
export function drawInstantJournal(canvas, { photos, params }) {
    const content = { photo: photos[0], caption: params.caption.trim(), date: getShownDate(params) };
    getOption(JOURNAL_STYLES, params.styleId).drawScene(canvas, getJournalLayout({ photos, params }), content);
}
