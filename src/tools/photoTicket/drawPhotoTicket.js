import { msg } from '@lingui/core/macro';

import { DATE_FORMATS, formatDate } from '~/global/dates';
import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawClipped } from '~/graphics/canvasState';
import { createRect, getLongEdge, getRectCenter, insetRect, offsetRect } from '~/graphics/geometry';
import { drawGuillocheRosette } from '~/graphics/materials/guilloche';
import { drawPaper } from '~/graphics/materials/paper';
import { listCirclesAlongLine, perforatePath } from '~/graphics/materials/perforation';
import { drawShadow } from '~/graphics/materials/shadows';
import { createPaint } from '~/graphics/paint';
import { getCachedImage, renderPass } from '~/graphics/passes';
import { createRectPath } from '~/graphics/paths';
import { drawQrCode } from '~/graphics/qrCode';
import { drawImage } from '~/graphics/shaders';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';
import { formatTicketCode } from '~/tickets/code';
import { createTicketPayload } from '~/tickets/payload';
import { getOption } from '~/tools/shared/getOption';

import { BOARDING_PASS_STYLE } from './boardingPassStyle';
import { CINEMA_STYLE } from './cinemaStyle';
import { CONCERT_STYLE } from './concertStyle';

export const TICKET_STYLES = [CINEMA_STYLE, BOARDING_PASS_STYLE, CONCERT_STYLE];

const SHADOW_MARGIN_PX = 44;
const NOTCH_RADIUS_PX = 40;
const TEAR_HOLES = { spacing: 26, radius: 6 };
const TIME_FORMAT = msg`{order, select, monthFirst {h:mm a} other {HH:mm}}`;
const EMPTY_FIELD_TEXT = '—';
// The pale core of the card, which outlines a dark ticket on a dark background.
const CUT_EDGE_PAINT_OPTIONS = { color: '#CFC7B8', opacity: 0.4, strokeWidth: 2 };
const QR_INK_COLOR = '#16120F';
const SPECIMEN = { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 64, letterSpacing: 10, align: 'center', degrees: -20 };

/** Returns the size of the ticket with room for its shadow. */
export function getTicketOutputSize({ params }) {
    const { width, height } = getOption(TICKET_STYLES, params.styleId).size;
    return { width: width + 2 * SHADOW_MARGIN_PX, height: height + 2 * SHADOW_MARGIN_PX };
}

/** Returns the photo's frame in output pixels. */
export function getTicketPhotoFrame({ params }) {
    const { photoRect } = getOption(TICKET_STYLES, params.styleId);
    return { photoIndex: 0, rect: offsetRect(photoRect, SHADOW_MARGIN_PX) };
}

/** Returns the ticket itself within an output of `outputSize`. */
export function getTicketFaceRect(outputSize) {
    return insetRect(createRect(outputSize), SHADOW_MARGIN_PX);
}

function formatStart(locale, isoDate, isoTime) {
    const date = formatDate(locale, isoDate, DATE_FORMATS.mediumWithWeekday);
    if (!isoTime) {
        return date;
    }
    // A constant day, because the ticket's own can lack the hour at which the clocks change.
    const time = formatDate(locale, `2000-01-01T${isoTime}`, TIME_FORMAT);
    return getI18n(locale)._(msg({ message: `${date}, ${time}`, context: 'printed' }));
}

function getPrintedTexts({ title, date, time, guest, seat, venue, banner, identity, locale }, { defaultBanner }) {
    const i18n = getI18n(locale);
    return {
        i18n,
        banner: banner.trim() || i18n._(defaultBanner),
        guest: guest.trim(),
        title: title.trim() || i18n._(msg`Your title`),
        date: formatStart(locale, date, time).toUpperCase(),
        seat: seat.trim() || EMPTY_FIELD_TEXT,
        venue: venue.trim() || EMPTY_FIELD_TEXT,
        code: identity ? formatTicketCode(identity.code) : '',
    };
}

function createNotchedOutline({ createOutline, tearLine: { start, end } }) {
    const notches = [start, end].map(point => ({ ...point, radius: NOTCH_RADIUS_PX }));
    return perforatePath(createOutline(), [...notches, ...listCirclesAlongLine(start, end, TEAR_HOLES)]);
}

function drawCodePanel(canvas, { qrRect, qrPaperColor }, { identity, locale }) {
    canvas.drawPath(createRectPath(qrRect, 10), createPaint({ color: qrPaperColor }));
    if (identity) {
        drawQrCode(canvas, createTicketPayload(identity), qrRect, { color: QR_INK_COLOR });
        return;
    }
    const rosetteRect = insetRect(qrRect, 20);
    const center = getRectCenter(rosetteRect);
    drawGuillocheRosette(canvas, {
        center,
        radius: rosetteRect.width / 2,
        color: QR_INK_COLOR,
        opacity: 0.3,
        lineWidth: 1.5,
    });
    drawTextBoxes(canvas, [{ text: getI18n(locale)._(msg`SPECIMEN`), ...rosetteRect, ...SPECIMEN, color: QR_INK_COLOR }]);
}

// The shadow and the paper grain are the same for every guest, and for every frame of the preview.
function drawBlankCard(canvas, style, outline, outputSize) {
    function drawCard(passCanvas) {
        passCanvas.translate(SHADOW_MARGIN_PX, SHADOW_MARGIN_PX);
        drawShadow(passCanvas, outline, { elevation: 10 });
        drawPaper(passCanvas, outline, { color: style.paperColor });
    }

    const renderCard = () => renderPass(outputSize, drawCard, { maxEdgePx: getLongEdge(outputSize) });
    drawImage(canvas, getCachedImage(['blankTicket', style.id], renderCard), createRect(outputSize));
}

/** Draws the ticket as a plain rectangle of its style's size, without notches or a shadow. */
export function drawUncutTicket(canvas, photo, params) {
    const style = getOption(TICKET_STYLES, params.styleId);

    drawPaper(canvas, createRectPath(createRect(style.size)), { color: style.paperColor });
    style.drawFace(canvas, photo, getPrintedTexts(params, style));
    drawCodePanel(canvas, style, params);
}

/** Draws the ticket on a transparent background. Until it is signed, it is a specimen without a code. */
export function drawPhotoTicket(canvas, { photos, params, outputSize }) {
    const style = getOption(TICKET_STYLES, params.styleId);
    const outline = createNotchedOutline(style);

    drawBlankCard(canvas, style, outline, outputSize);
    canvas.save();
    canvas.translate(SHADOW_MARGIN_PX, SHADOW_MARGIN_PX);
    drawClipped(canvas, outline, () => style.drawFace(canvas, photos[0], getPrintedTexts(params, style)));
    canvas.drawPath(outline, createPaint(CUT_EDGE_PAINT_OPTIONS));
    drawCodePanel(canvas, style, params);
    canvas.restore();
}
