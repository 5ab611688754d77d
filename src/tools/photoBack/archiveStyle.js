import { msg } from '@lingui/core/macro';

import { formatDate } from '~/global/dates';
import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawRotated } from '~/graphics/canvasState';
import { createSquare, getRectCenter, insetRect, listCorners } from '~/graphics/geometry';
import { drawWithUnevenInk } from '~/graphics/materials/unevenInk';
import { createPaint } from '~/graphics/paint';
import { drawArcText } from '~/graphics/typography/arcText';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { drawAgedPaper } from './agedPaper';
import { drawLabel, getLabelRect } from './archiveLabel';

const LABEL_TILT_DEGREES = -1;
const COLORS = { board: '#B9A07A', seal: '#27406E' };
const SEAL = { radius: 200, innerRadius: 118, textRadius: 157, inset: 24, inkMargin: 10, tiltDegrees: -14 };
const SEAL_STYLE = { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 48, letterSpacing: 10, color: COLORS.seal };

function drawSeal(canvas, center, { date, locale }) {
    const i18n = getI18n(locale);
    const bounds = createSquare(center, SEAL.radius + SEAL.inkMargin);
    const arc = { center, radius: SEAL.textRadius, sweepDegrees: 170 };
    const centerText = date ? formatDate(locale, date, 'yyyy') : i18n._(msg`FILED`);

    drawRotated(canvas, SEAL.tiltDegrees, center, () =>
        drawWithUnevenInk(canvas, { bounds, unevenness: 0.8, grainSize: 3 }, () => {
            canvas.drawCircle(center.x, center.y, SEAL.radius, createPaint({ color: COLORS.seal, strokeWidth: 12 }));
            canvas.drawCircle(center.x, center.y, SEAL.innerRadius, createPaint({ color: COLORS.seal, strokeWidth: 5 }));
            drawArcText(canvas, i18n._(msg`PRIVATE`), arc, SEAL_STYLE);
            drawArcText(canvas, i18n._(msg`COLLECTION`), { ...arc, isAtBottom: true }, SEAL_STYLE);
            drawTextBoxes(canvas, [
                { text: centerText, ...bounds, ...SEAL_STYLE, fontSize: 76, letterSpacing: 4, align: 'center' },
            ]);
        }),
    );
}

function drawBack(canvas, page, content) {
    const { rect } = page;
    const labelRect = getLabelRect(rect);
    const [, , bottomRightCorner] = listCorners(insetRect(labelRect, SEAL.inset));

    drawAgedPaper(canvas, page, { color: COLORS.board, grainSize: 3, roughness: 2, age: 1 });
    drawRotated(canvas, LABEL_TILT_DEGREES, getRectCenter(rect), () => drawLabel(canvas, labelRect, content));
    drawSeal(canvas, bottomRightCorner, content);
}

export const ARCHIVE_STYLE = {
    id: 'archive',
    title: msg`Archive`,
    isPro: true,
    cornerRadius: 24,
    linenLightness: 0.4,
    drawBack,
};
