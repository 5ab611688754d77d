import { BlendMode } from '@shopify/react-native-skia';

import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawClipped } from '~/graphics/canvasState';
import { createRect, insetRect } from '~/graphics/geometry';
import { createDeckledPath } from '~/graphics/materials/deckledEdge';
import { createPaperShader, drawPaper } from '~/graphics/materials/paper';
import { createPaint } from '~/graphics/paint';
import { getCachedImage, renderPass } from '~/graphics/passes';
import { createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createRowBelow, splitIntoColumns } from '~/graphics/rectLayout';
import { drawImage } from '~/graphics/shaders';
import { drawText } from '~/graphics/typography/text';
import { GUTTER_PX } from '~/tools/shared/colorCards/cardLayout';
import { CARD_COLORS, drawCardStock, drawSwatch } from '~/tools/shared/colorCards/cardStock';
import { drawCaption, drawColorLabel, TEXT_STYLES } from '~/tools/shared/colorCards/cardText';
import { translateColorNames } from '~/tools/shared/colorCards/translateColorNames';

import { SCENE_SIZE } from './scene/nodes';
import { drawTermScene } from './scene/termScenes';
import { getSolarTermLayout, MEDALLION } from './solarTermLayout';
import { getTermCaption } from './termCaption';

const INK_EDGE_DEPTH_PX = 7;
const CARTOUCHE = { width: 250, height: 640, margin: 80, padding: 16, keylineWidth: 3, nameHeight: 470, fontSize: 156 };
const SEAL = { size: 104, color: '#B5352B', edgeDepth: 5, fontSize: 58 };
// Mid grey is neutral under the hard-light blend mode, so only the paper's grain shows through the ink.
const GRAIN_PAPER = { color: '#808080', roughness: 1.5 };

// A scene is about a thousand draw calls, so it is cached while the photo is dragged.
function drawScene(canvas, termIndex, rect, outline) {
    const image = getCachedImage(['solarTermScene', termIndex, rect.width], () =>
        renderPass(rect, sceneCanvas => {
            sceneCanvas.save();
            sceneCanvas.scale(rect.width / SCENE_SIZE, rect.height / SCENE_SIZE);
            drawTermScene(sceneCanvas, termIndex);
            sceneCanvas.restore();
            sceneCanvas.drawPaint(createPaint({ shader: createPaperShader(GRAIN_PAPER), blendMode: BlendMode.HardLight }));
        }),
    );
    drawClipped(canvas, outline, () => drawImage(canvas, image, rect));
}

function drawMedallion(canvas, termIndex, { x, y, width, height }) {
    const { diameter, rightMargin, overlap, borderWidth } = MEDALLION;
    const rect = { x: x + width - rightMargin - diameter, y: y + height - overlap, width: diameter, height: diameter };
    drawPaper(canvas, createRectPath(insetRect(rect, -borderWidth), diameter), { color: CARD_COLORS.paper });
    drawScene(canvas, termIndex, rect, createRectPath(rect, diameter));
}

function drawCartouche(canvas, termIndex, pictureRect) {
    const { width, height, margin, padding, keylineWidth, nameHeight, fontSize } = CARTOUCHE;
    const rect = { x: pictureRect.x + pictureRect.width - margin - width, y: pictureRect.y + margin, width, height };
    const nameRect = { ...insetRect(rect, padding), height: nameHeight };
    const sealRect = insetRect(createRowBelow(nameRect, SEAL.size), (nameRect.width - SEAL.size) / 2, 0);
    const verticalName = [...SOLAR_TERMS[termIndex].chineseName].join('\n');
    const nameStyle = { ...TEXT_STYLES.name, align: 'center' };

    drawCardStock(canvas, rect);
    canvas.drawRect(insetRect(rect, padding), createPaint({ color: CARD_COLORS.mutedInk, strokeWidth: keylineWidth }));
    drawText(canvas, verticalName, nameRect, { ...nameStyle, fontFamily: FONT_FAMILIES.letter, fontSize, lineHeight: 1.2 });
    drawPaper(canvas, createDeckledPath(sealRect, { depth: SEAL.edgeDepth }), { color: SEAL.color });
    drawText(canvas, String(termIndex + 1), sealRect, { ...nameStyle, fontSize: SEAL.fontSize, color: CARD_COLORS.paper });
}

function drawHeading(canvas, params, { datesRect, titleRect, noteRect }) {
    const { name, note } = SOLAR_TERMS[params.termIndex];
    const i18n = getI18n(params.locale);
    drawCaption(canvas, getTermCaption(params), datesRect);
    drawText(canvas, i18n._(name), titleRect, TEXT_STYLES.display);
    drawText(canvas, i18n._(note), noteRect, TEXT_STYLES.note);
}

function drawColors(canvas, colors, { swatchesRect, labelsRect }) {
    splitIntoColumns(swatchesRect, colors.length, GUTTER_PX).forEach((swatchRect, index) => {
        drawSwatch(canvas, swatchRect, colors[index].hex);
        drawColorLabel(canvas, colors[index], { ...labelsRect, x: swatchRect.x, width: swatchRect.width });
    });
}

/** Draws a term's card. With a photo, the term's scene becomes a medallion on the photo's lower edge. */
export function drawSolarTermColors(canvas, { photos, params }) {
    const [photo] = photos;
    const layout = getSolarTermLayout({ photos });
    const { pictureRect } = layout;

    drawCardStock(canvas, createRect(layout.size));
    if (photo) {
        drawPhoto(canvas, photo, pictureRect);
        drawMedallion(canvas, params.termIndex, pictureRect);
    } else {
        drawScene(canvas, params.termIndex, pictureRect, createDeckledPath(pictureRect, { depth: INK_EDGE_DEPTH_PX }));
    }
    drawCartouche(canvas, params.termIndex, pictureRect);
    drawHeading(canvas, params, layout);
    drawColors(canvas, translateColorNames(SOLAR_TERMS[params.termIndex].colors, params.locale), layout);
}
