import { msg } from '@lingui/core/macro';

import { formatDate } from '~/global/dates';
import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { insetRect, listCorners } from '~/graphics/geometry';
import { drawPaper } from '~/graphics/materials/paper';
import { perforatePath } from '~/graphics/materials/perforation';
import { drawShadow } from '~/graphics/materials/shadows';
import { drawWithUnevenInk } from '~/graphics/materials/unevenInk';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { drawText, layoutText } from '~/graphics/typography/text';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';
import { layoutColumns } from '~/graphics/typography/textColumns';

import { MIN_NOTES_FONT_SIZE } from './backLayout';
import { listColumnRulePositions } from './rulePositions';

const LABEL = { maxWidth: 2500, maxHeight: 2250, minMargin: 230, notchRadius: 70, padding: 150 };
const LABEL_BORDERS = [
    { inset: 46, strokeWidth: 22 },
    { inset: 78, strokeWidth: 5 },
];
// Offsets from the top of the label's content.
const ROWS = { headingRule: 190, fields: 220, values: 275, fieldsRule: 420, notesLabel: 450, notes: 540 };
const SWATCH = { width: 130, height: 70, gap: 14, topMargin: 50 };
// The seal on the label's corner reaches this far into the form.
const SEAL_CLEARANCE = 50;
const FORMATS = [
    { name: msg`Portrait`, maxAspectRatio: 0.95 },
    { name: msg`Square`, maxAspectRatio: 1.05 },
    { name: msg`Landscape`, maxAspectRatio: 2.2 },
    { name: msg`Panorama`, maxAspectRatio: Infinity },
];
const COLORS = { label: '#F4ECD8', print: '#A3302A', typing: '#24201E' };

const HEADING_STYLE = { fontFamily: FONT_FAMILIES.heading, fontSize: 112, letterSpacing: 12, align: 'center', height: 160 };
const CAPTION_STYLE = { fontFamily: FONT_FAMILIES.condensed, fontSize: 44, letterSpacing: 12, height: 70 };
const TYPING_STYLE = { fontFamily: FONT_FAMILIES.printed, fontSize: 92, lineHeight: 1.4, color: COLORS.typing };
const DENSE_TYPING_STYLE = { ...TYPING_STYLE, lineHeight: 1.1, minFontSize: MIN_NOTES_FONT_SIZE };

/** Returns the rectangle of the label on a back that fills `rect`. */
export function getLabelRect(rect) {
    const { maxWidth, maxHeight, minMargin } = LABEL;
    return insetRect(
        rect,
        Math.max(minMargin, (rect.width - maxWidth) / 2),
        Math.max(minMargin, (rect.height - maxHeight) / 2),
    );
}

function createLabelPath(labelRect, inset) {
    const notches = listCorners(labelRect).map(corner => ({ ...corner, radius: LABEL.notchRadius + inset }));
    return perforatePath(createRectPath(insetRect(labelRect, inset)), notches);
}

// Notes that would be too small above the colour patches take their place, on closer rules.
function layoutNotes(formRect, notes) {
    const fullRect = { ...formRect, y: formRect.y + ROWS.notes, height: formRect.height - ROWS.notes };
    const rect = { ...fullRect, height: fullRect.height - SWATCH.height - SWATCH.topMargin };
    if (layoutText(notes, rect, TYPING_STYLE).fontSize >= MIN_NOTES_FONT_SIZE) {
        return { noteColumns: [{ text: notes, rect, style: TYPING_STYLE }], hasPatches: true };
    }
    const denseRect = { ...fullRect, width: fullRect.width - SEAL_CLEARANCE };
    return { noteColumns: layoutColumns(notes, denseRect, DENSE_TYPING_STYLE), hasPatches: false };
}

function getFormatName({ width, height }) {
    return FORMATS.find(format => width / height < format.maxAspectRatio).name;
}

function listFields({ x, y, width }, { photo, date, locale }) {
    const i18n = getI18n(locale);
    const box = { y: y + ROWS.fields, width: 0.54 * width };
    return [
        { ...box, x, caption: i18n._(msg`DATE`), value: date ? formatDate(locale, date) : '' },
        {
            ...box,
            x: x + box.width,
            width: width - box.width,
            caption: i18n._(msg`FORMAT`),
            value: i18n._(getFormatName(photo)),
        },
    ];
}

function drawPrintedForm(canvas, formRect, content) {
    const { x, y, width } = formRect;
    const i18n = getI18n(content.locale);
    const color = COLORS.print;
    const rulePositions = listColumnRulePositions(content.noteColumns);
    const solidPaint = createPaint({ color, strokeWidth: 4 });
    const dottedPaint = createPaint({ color, opacity: 0.7, strokeWidth: 5, dashIntervals: [0.1, 15] });

    [ROWS.headingRule, ROWS.fieldsRule].forEach(offset => canvas.drawLine(x, y + offset, x + width, y + offset, solidPaint));
    rulePositions.forEach(ruleY => canvas.drawLine(x, ruleY, x + width, ruleY, dottedPaint));
    drawTextBoxes(canvas, [
        { text: i18n._(msg`PHOTOGRAPH ARCHIVE`), x, y, width, ...HEADING_STYLE, color },
        ...listFields(formRect, content).map(field => ({ ...field, text: field.caption, ...CAPTION_STYLE, color })),
        { text: i18n._(msg`DESCRIPTION`), x, y: y + ROWS.notesLabel, width, ...CAPTION_STYLE, color },
    ]);
}

function drawTypedEntries(canvas, formRect, content) {
    const createValueBox = field => ({
        ...field,
        text: field.value,
        y: formRect.y + ROWS.values,
        height: ROWS.fieldsRule - ROWS.values,
        ...TYPING_STYLE,
    });
    drawTextBoxes(canvas, listFields(formRect, content).map(createValueBox));
    content.noteColumns.forEach(({ text, rect, style }) => drawText(canvas, text, rect, style));
}

function drawColorPatches(canvas, { x, y, height }, palette) {
    palette.forEach(({ hex }, index) => {
        const rect = { ...SWATCH, x: x + index * (SWATCH.width + SWATCH.gap), y: y + height - SWATCH.height };
        canvas.drawRect(rect, createPaint({ color: hex }));
    });
}

/** Draws a gummed label with a printed form, the typewritten `date` and `notes`, and patches of the photo's palette. */
export function drawLabel(canvas, labelRect, { photo, date, notes, locale }) {
    const outline = createLabelPath(labelRect, 0);
    const formRect = insetRect(labelRect, LABEL.padding);
    const { noteColumns, hasPatches } = layoutNotes(formRect, notes);
    const content = { photo, date, locale, noteColumns };

    drawShadow(canvas, outline, { elevation: 6, opacity: 0.4 });
    drawPaper(canvas, outline, { color: COLORS.label, grainSize: 2.5 });
    drawWithUnevenInk(canvas, { bounds: labelRect, unevenness: 0.35, grainSize: 2 }, () => {
        for (const { inset, strokeWidth } of LABEL_BORDERS) {
            canvas.drawPath(createLabelPath(labelRect, inset), createPaint({ color: COLORS.print, strokeWidth }));
        }
        drawPrintedForm(canvas, formRect, content);
        drawTypedEntries(canvas, formRect, content);
        if (hasPatches) {
            drawColorPatches(canvas, formRect, photo.palette);
        }
    });
}
