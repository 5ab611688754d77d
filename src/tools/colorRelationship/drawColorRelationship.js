import { getHsl } from '~/color/harmonies';
import { formatHex } from '~/color/hex';
import { createRect, insetRect } from '~/graphics/geometry';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createColumnAfter, createRowBelow, splitIntoColumns, splitIntoRows } from '~/graphics/rectLayout';
import { drawText } from '~/graphics/typography/text';
import { drawCardStock, drawSwatch, getTextColor } from '~/tools/shared/colorCards/cardStock';
import { drawColorLabel, formatColorValues, TEXT_STYLES } from '~/tools/shared/colorCards/cardText';

import { drawHueWheel } from './drawHueWheel';
import { getBaseHex, getHarmonySets } from './harmonySets';
import { getRelationshipLayout } from './relationshipLayout';

const BASE_PADDING_PX = 80;
const BASE_VALUES_WIDTH_PX = 560;
const BASE_VALUES_FONT_SIZE_PX = 46;
const TONE_LIGHTNESSES = [0.92, 0.8, 0.68, 0.56, 0.4, 0.27, 0.14];
const TONE_GAP_PX = 20;
const COLUMN_GAP_PX = 60;
const WHEEL_HEIGHT_PX = 500;
const HEADING_HEIGHT_PX = 100;
const HEADING_FONT_SIZE_PX = 72;
const NOTE_HEIGHT_PX = 66;
const LIST_GAP_PX = 56;
const SWATCH_WIDTH_PX = 250;
const LABEL_GAP_PX = 34;

function formatHsl(hex) {
    const { h, s, l } = getHsl(hex);
    return `HSL ${Math.round(h)}° ${Math.round(s * 100)}% ${Math.round(l * 100)}%`;
}

function drawBaseColor(canvas, rect, { hex, name }) {
    const textRect = insetRect(rect, BASE_PADDING_PX);
    const isWide = rect.width > rect.height;
    const nameRect = isWide ? { ...textRect, width: textRect.width - BASE_VALUES_WIDTH_PX } : textRect;
    const color = getTextColor(hex);

    drawSwatch(canvas, rect, hex);
    drawText(canvas, name, nameRect, {
        ...TEXT_STYLES.display,
        maxLineCount: 2,
        verticalAlign: 'top',
        lineHeight: 1.05,
        color,
    });
    drawText(canvas, `${formatColorValues(hex)}\n${formatHsl(hex)}`, textRect, {
        ...TEXT_STYLES.values,
        fontSize: BASE_VALUES_FONT_SIZE_PX,
        align: isWide ? 'right' : 'left',
        verticalAlign: 'bottom',
        color,
    });
}

function drawToneScale(canvas, rect, baseHex) {
    splitIntoColumns(rect, TONE_LIGHTNESSES.length, TONE_GAP_PX).forEach((toneRect, index) => {
        const hex = formatHex({ ...getHsl(baseHex), l: TONE_LIGHTNESSES[index] });
        drawSwatch(canvas, toneRect, hex);
        drawText(canvas, hex, toneRect, { ...TEXT_STYLES.values, align: 'center', color: getTextColor(hex) });
    });
}

function drawHarmony(canvas, columnRect, { title, description, colors }, baseHex) {
    const wheelRect = { ...columnRect, height: WHEEL_HEIGHT_PX };
    const headingRect = createRowBelow(wheelRect, HEADING_HEIGHT_PX, LABEL_GAP_PX);
    const noteRect = createRowBelow(headingRect, NOTE_HEIGHT_PX);
    const listTop = noteRect.y + noteRect.height + LIST_GAP_PX;
    const listRect = {
        x: columnRect.x,
        y: listTop,
        width: SWATCH_WIDTH_PX,
        height: columnRect.y + columnRect.height - listTop,
    };
    const labelWidth = columnRect.width - SWATCH_WIDTH_PX - LABEL_GAP_PX;

    drawHueWheel(canvas, wheelRect, { baseHex, hexes: colors.map(color => color.hex) });
    drawText(canvas, title, headingRect, { ...TEXT_STYLES.title, fontSize: HEADING_FONT_SIZE_PX, align: 'center' });
    drawText(canvas, description, noteRect, { ...TEXT_STYLES.note, align: 'center' });
    splitIntoRows(listRect, colors.length).forEach((swatchRect, index) => {
        drawSwatch(canvas, swatchRect, colors[index].hex);
        drawColorLabel(canvas, colors[index], createColumnAfter(swatchRect, labelWidth, LABEL_GAP_PX));
    });
}

/** Draws the base colour, beside its photo if there is one, above its three harmonies. */
export function drawColorRelationship(canvas, { photos, params }) {
    const { size, photoRect, toneScaleRect, baseRect, harmoniesRect } = getRelationshipLayout({ photos });
    const { baseColor, harmonies } = getHarmonySets(getBaseHex({ photos, params }), params.locale);

    drawCardStock(canvas, createRect(size));
    if (photoRect) {
        drawPhoto(canvas, photos[0], photoRect);
    } else {
        drawToneScale(canvas, toneScaleRect, baseColor.hex);
    }
    drawBaseColor(canvas, baseRect, baseColor);
    splitIntoColumns(harmoniesRect, harmonies.length, COLUMN_GAP_PX).forEach((columnRect, index) => {
        drawHarmony(canvas, columnRect, harmonies[index], baseColor.hex);
    });
}
