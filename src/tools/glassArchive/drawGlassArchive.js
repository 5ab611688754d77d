import { msg, plural } from '@lingui/core/macro';
import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawGlass, getGlassMaterial } from '~/graphics/materials/glass';
import { createPaint } from '~/graphics/paint';
import { createBlurredPhotoShader } from '~/graphics/photoBlur';
import { drawPhoto } from '~/graphics/photoPlacement';
import { drawShader } from '~/graphics/shaders';
import { drawText } from '~/graphics/typography/text';
import { drawHeading, drawMonthHeading } from '~/tools/shared/calendars/monthHeading';

import { getArchiveLayout } from './archiveLayout';

const BACKDROP_BLUR_SIGMA_PX = 26;
const GLASS_BLUR_SIGMA_PX = 90;
const CARD_CORNER_RADIUS_PX = 110;
const HEADING_FONT_SIZE_PX = 170;
const CAPTION_STYLE = {
    fontFamily: FONT_FAMILIES.letterItalic,
    fontSize: 72,
    maxLineCount: 1,
    align: 'left',
    verticalAlign: 'center',
};
const COUNT_WIDTH_PX = 320;
const TIMELINE = {
    dotY: 84,
    emptyRadius: 5,
    filledRadius: 15,
    emptyOpacity: 0.55,
    labelY: 112,
    labelHeight: 52,
    fontSize: 34,
};

// One dot per day of the month. The days on which a photo was taken are larger and numbered.
function drawTimeline(canvas, rect, { monthStart, monthPhotos, color }) {
    const photographedDays = new Set(monthPhotos.map(photo => getDate(parseISO(photo.capturedOn))));
    const dayCount = getDaysInMonth(monthStart);
    const width = rect.width / dayCount;
    const filledPaint = createPaint({ color });
    const emptyPaint = createPaint({ color, opacity: TIMELINE.emptyOpacity });

    for (let day = 1; day <= dayCount; day++) {
        const x = rect.x + (day - 1) * width;
        if (photographedDays.has(day)) {
            const labelRect = { x, y: rect.y + TIMELINE.labelY, width, height: TIMELINE.labelHeight };
            canvas.drawCircle(x + width / 2, rect.y + TIMELINE.dotY, TIMELINE.filledRadius, filledPaint);
            drawHeading(canvas, String(day), labelRect, { fontSize: TIMELINE.fontSize, color, align: 'center' });
        } else {
            canvas.drawCircle(x + width / 2, rect.y + TIMELINE.dotY, TIMELINE.emptyRadius, emptyPaint);
        }
    }
}

// The title and the count are separate paragraphs, so that a right-to-left title cannot reorder the count's words.
function drawCaption(canvas, rect, { title, photoCount, locale, color }) {
    const countText = getI18n(locale)._(msg`${plural(photoCount, { one: '# photo', other: '# photos' })}`);

    drawText(canvas, title, { ...rect, width: rect.width - COUNT_WIDTH_PX }, { ...CAPTION_STYLE, color });
    drawText(canvas, countText, rect, { ...CAPTION_STYLE, color, align: title ? 'right' : 'left' });
}

function drawLettering(canvas, { month, headingRect, captionRect, timelineRect }, { photos, params }, color) {
    const { locale } = params;
    const monthPhotos = month.photoIndices.map(photoIndex => photos[photoIndex]);

    drawCaption(canvas, captionRect, { title: params.title.trim(), photoCount: monthPhotos.length, locale, color });
    if (month.isoMonth) {
        const monthStart = parseISO(month.isoMonth);
        drawMonthHeading(canvas, { monthStart, locale }, headingRect, { fontSize: HEADING_FONT_SIZE_PX, color });
        drawTimeline(canvas, timelineRect, { monthStart, monthPhotos, color });
    } else {
        drawHeading(canvas, getI18n(locale)._(msg`Undated`), headingRect, { fontSize: HEADING_FONT_SIZE_PX, color });
    }
}

/** Draws one month's photos on a frosted card, over the month's blurred cover. */
export function drawGlassArchive(canvas, context) {
    const { photos, outputSize, bleedRect } = context;
    const layout = getArchiveLayout(context);
    const cover = photos[layout.month.coverIndex];
    const material = getGlassMaterial(cover);
    const blurredPhotoShader = createBlurredPhotoShader(cover, outputSize, GLASS_BLUR_SIGMA_PX);

    drawShader(canvas, createBlurredPhotoShader(cover, outputSize, BACKDROP_BLUR_SIGMA_PX), bleedRect);
    drawGlass(canvas, layout.cardRect, { blurredPhotoShader, material, cornerRadius: CARD_CORNER_RADIUS_PX });
    for (const { photoIndex, rect } of layout.tiles) {
        const photo = photos[photoIndex];
        drawPhoto(canvas, photo, rect, { cornerRadius: layout.tileCornerRadius });
    }
    drawLettering(canvas, layout, context, material.inkColor);
}
