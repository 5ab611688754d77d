import { CENTER_X, createEdgePath, createPointedFlap, ENVELOPE_SIZE, SIDE_SEAM_PANELS } from './envelopeGeometry';
import { createDotsPattern, createFlowersPattern, createStripesPattern, createWavesPattern } from './liners';
import { createLighting, createShadow, LIGHT, SHADE } from './materials';
import { createCirclePath, createFlowerPath, createRectanglePath, formatPath, repeatPath } from './paths';
import { createCrownEmblem, createFlowerEmblem, createHeartEmblem, createPlaneEmblem, createWaxSeal } from './waxSeal';

const AIRMAIL_COLORS = { paper: '#F5F3EC', red: '#C43A32', blue: '#27508F' };
const AIRMAIL_LETTERING =
    'M0 9L3.5 0L7 9M1.2 6H5.8M11 0V9M15.5 9V0H19a2.4 2.4 0 0 1 0 4.8H15.5M18.6 4.8L21.6 9' +
    'M30 9V0L34 7L38 0V9M41.5 9L45 0L48.5 9M42.7 6H47.3M52.5 0V9M57 0V9H62.5';
const KRAFT_COLORS = { paper: '#C0976A', string: '#F4EBD8', eyelet: '#D9B866' };
const SCALLOP_WIDTH = 20;

/** A pointed flap with a blind-embossed line. */
export function createClassicDesign(colors) {
    const getFlapDepth = createPointedFlap({ tipDepth: 146, shoulderDepth: 10, tipRadius: 12 });
    const createEmbossPath = inset => createEdgePath(x => getFlapDepth(x) - inset, 14);
    return {
        paperColor: colors.envelope,
        getFlapDepth,
        createLinerPattern: createDotsPattern,
        flapShapes: [
            { d: createEmbossPath(11), stroke: LIGHT, strokeWidth: 0.9, opacity: 0.4 },
            { d: createEmbossPath(12), stroke: SHADE, strokeWidth: 0.7, opacity: 0.14 },
        ],
        seal: createWaxSeal({ center: [CENTER_X, 139], color: colors.seal, emblemPath: createHeartEmblem() }),
    };
}

function createAirmailBorder() {
    const createStripesPath = startX => repeatPath(11, index => formatPath`M${startX + 60 * index} 0h18l-240 240h-18Z`);
    return [
        { d: createStripesPath(-10), fill: AIRMAIL_COLORS.red },
        { d: createStripesPath(20), fill: AIRMAIL_COLORS.blue },
        { d: createRectanglePath(ENVELOPE_SIZE, 10), fill: AIRMAIL_COLORS.paper },
    ];
}

/** A striped border, an air mail label and a postmark. */
export function createAirmailDesign(colors) {
    const border = createAirmailBorder();
    const label = [
        { d: createRectanglePath({ width: 82, height: 25 }), fill: AIRMAIL_COLORS.blue },
        { d: createRectanglePath({ width: 82, height: 25 }, 2.5), stroke: LIGHT, strokeWidth: 0.6 },
        { offset: [10, 8], shapes: [{ d: AIRMAIL_LETTERING, stroke: LIGHT, strokeWidth: 1.4 }] },
    ];
    const cancellationLines = repeatPath(4, index => formatPath`M-92 ${7 * index - 8}q8 -6 16 -1t16 -1t16 -1t16 -1`);
    const postmarkLines = createCirclePath([0, 0], 24) + createCirclePath([0, 0], 20) + cancellationLines;
    const postmark = [
        { d: postmarkLines, stroke: colors.liner, strokeWidth: 1.1, opacity: 0.55 },
        { d: createCrownEmblem(), fill: colors.liner, opacity: 0.55 },
    ];
    return {
        paperColor: AIRMAIL_COLORS.paper,
        getFlapDepth: createPointedFlap({ tipDepth: 122, shoulderDepth: 24, tipRadius: 30 }),
        createLinerPattern: createWavesPattern,
        pocketShapes: [...border, { offset: [24, 134], shapes: label }, { offset: [314, 142], shapes: postmark }],
        flapShapes: border,
        seal: createWaxSeal({ center: [CENTER_X, 116], color: colors.seal, emblemPath: createPlaneEmblem() }),
    };
}

function createButton(centerY, color) {
    const disc = createCirclePath([0, 0], 17);
    const shapes = [
        createShadow(disc, { elevation: 1.6, opacity: 0.55 }),
        { d: disc, fill: color },
        { d: disc, fill: createLighting({ from: [-10, -16], to: [10, 16], lightOpacity: 0.2, shadeOpacity: 0.2 }) },
        { d: createCirclePath([0, 0], 14), stroke: LIGHT, strokeWidth: 0.5, opacity: 0.3 },
        { d: createCirclePath([0.3, 0.7], 6), fill: SHADE, opacity: 0.4 },
        { d: createCirclePath([0, 0], 4), fill: SHADE, stroke: KRAFT_COLORS.eyelet, strokeWidth: 2.8 },
    ];
    return { offset: [CENTER_X, centerY], shapes };
}

/** Brown paper with a wallet flap, tied with a string around two buttons. */
export function createKraftDesign(colors) {
    const flapButton = createButton(68, colors.seal);
    const pocketButton = createButton(146, colors.seal);
    const stringPath =
        'M169 70L191 144M191 70L169 144M167 70L168 144M193 72Q196 110 191 146C190 172 226 172 244 154S274 142 288 160';
    const string = [
        { offset: [0.6, 1.4], shapes: [{ d: stringPath, stroke: SHADE, strokeWidth: 2.8, opacity: 0.28 }] },
        { d: stringPath, stroke: KRAFT_COLORS.string, strokeWidth: 2 },
    ];
    return {
        paperColor: KRAFT_COLORS.paper,
        grainStrength: 2.8,
        panelPaths: SIDE_SEAM_PANELS,
        getFlapDepth: x => 104 - 92 * ((x - CENTER_X) / CENTER_X) ** 26,
        createLinerPattern: createStripesPattern,
        seal: { intact: [...string, flapButton, pocketButton], flapFragment: [flapButton], pocketFragment: [pocketButton] },
    };
}

/** A round, scalloped flap with punched flowers through which the liner shows. */
export function createLaceDesign(colors) {
    const getFlapDepth = createPointedFlap({ tipDepth: 134, shoulderDepth: 44, tipRadius: 150 });
    const holesPath = repeatPath(ENVELOPE_SIZE.width / SCALLOP_WIDTH, index => {
        const getPoint = (fraction, inset) => {
            const x = (index + fraction) * SCALLOP_WIDTH;
            return [x, getFlapDepth(x) - inset];
        };
        return (
            createFlowerPath(getPoint(0.5, 5), { petalCount: 6, radius: 6.8 }) +
            createCirclePath(getPoint(1, 14), 1.5) +
            repeatPath(4, dotIndex => createCirclePath(getPoint(dotIndex / 4, 21), 0.8))
        );
    });
    return {
        paperColor: colors.envelope,
        getFlapDepth,
        getEdgeRelief: x => 9 * Math.abs(Math.sin((Math.PI * x) / SCALLOP_WIDTH)) ** 0.7,
        createLinerPattern: createFlowersPattern,
        flapShapes: [
            { d: `${createEdgePath(x => getFlapDepth(x) - 26)}V240H0Z`, fill: LIGHT, opacity: 0.78 },
            { d: holesPath, fill: colors.liner, opacity: 0.55 },
        ],
        seal: createWaxSeal({ center: [CENTER_X, 136], color: colors.seal, emblemPath: createFlowerEmblem() }),
    };
}
