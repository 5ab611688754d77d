import { resolveLetterTheme } from '../themes';
import { createEdgePath, createFlapPath, DIAGONAL_PANELS, ENVELOPE_SIZE } from './envelopeGeometry';
import { createAirmailDesign, createClassicDesign, createKraftDesign, createLaceDesign } from './freeEnvelopes';
import { createGrain, createLighting, createShadow, LIGHT, SHADE } from './materials';
import { createRectanglePath } from './paths';
import { createDecoDesign, createMeadowDesign, createRibbonDesign, createStarlightDesign } from './proEnvelopes';

export const ENVELOPE_ASPECT_RATIO = ENVELOPE_SIZE.width / ENVELOPE_SIZE.height;

const DESIGN_FACTORIES = {
    classic: createClassicDesign,
    airmail: createAirmailDesign,
    kraft: createKraftDesign,
    lace: createLaceDesign,
    meadow: createMeadowDesign,
    ribbon: createRibbonDesign,
    deco: createDecoDesign,
    starlight: createStarlightDesign,
};
const BODY_PATH = createRectanglePath(ENVELOPE_SIZE);
const LINER_INSET = 12;
const LINER_PRINT_COLOR = '#FBEFD2';
const LIGHTING = createLighting({ from: [120, -30], to: [240, 270], lightOpacity: 0.13, shadeOpacity: 0.1 });

function createDesign(themeIds) {
    const { envelope, palette } = resolveLetterTheme(themeIds);
    return {
        linerColor: palette.colors.liner,
        grainStrength: 1.3,
        panelPaths: DIAGONAL_PANELS,
        getEdgeRelief: () => 0,
        pocketShapes: [],
        flapShapes: [],
        ...DESIGN_FACTORIES[envelope.id](palette.colors),
    };
}

function createFinish(d, design) {
    return [
        { d, fill: LIGHTING },
        { d, fill: createGrain(design.grainStrength) },
    ];
}

function createSeamShadow(d) {
    return { offset: [0, -1.4], shapes: [createShadow(d, { elevation: 1, opacity: 0.26 })] };
}

function createPocket(design) {
    const panels = design.panelPaths.flatMap(d => [
        createSeamShadow(d),
        { d, fill: design.paperColor },
        { d, stroke: LIGHT, strokeWidth: 0.5, opacity: 0.18 },
    ]);
    const surface = {
        clip: design.panelPaths.join(''),
        shapes: [...design.pocketShapes, ...createFinish(BODY_PATH, design)],
    };
    return [...panels, surface];
}

function createFlap(design) {
    const getEdgeDepth = x => design.getFlapDepth(x) + design.getEdgeRelief(x);
    const outline = createFlapPath(getEdgeDepth);
    return [
        createShadow(outline, { elevation: 1.9, opacity: 0.42 }),
        { d: outline, fill: design.paperColor },
        { clip: outline, shapes: [...design.flapShapes, ...createFinish(BODY_PATH, design)] },
        { d: createEdgePath(getEdgeDepth), stroke: LIGHT, strokeWidth: 0.6, opacity: 0.35 },
    ];
}

function createLiner(d, design) {
    return [
        { d, fill: design.linerColor },
        { d, fill: design.createLinerPattern(LINER_PRINT_COLOR) },
    ];
}

function createInterior(design) {
    return [
        { d: BODY_PATH, fill: design.paperColor },
        ...createLiner(
            createFlapPath(() => ENVELOPE_SIZE.height, LINER_INSET),
            design,
        ),
        { d: BODY_PATH, fill: SHADE, opacity: 0.16 },
    ];
}

// The open flap stands above the envelope, so its fold is at the bottom of this drawing.
function createOpenFlap(design) {
    const { height } = ENVELOPE_SIZE;
    const createMirroredPath = (getDepth, inset) =>
        `${createEdgePath(x => height - getDepth(x), inset)}V${height}H${inset}Z`;
    const outline = createMirroredPath(x => design.getFlapDepth(x) + design.getEdgeRelief(x), 0);
    const linerPath = createMirroredPath(x => Math.max(0, design.getFlapDepth(x) - 1.5 * LINER_INSET), LINER_INSET);
    return [
        createSeamShadow(outline),
        { d: outline, fill: design.paperColor },
        ...createLiner(linerPath, design),
        ...createFinish(outline, design),
    ];
}

function createDrawing(shapes) {
    return { ...ENVELOPE_SIZE, shapes };
}

/** Returns the drawing of the sealed envelope for `{ envelopeId, paletteId }`. */
export function createEnvelopeDrawing(themeIds) {
    const design = createDesign(themeIds);
    return createDrawing([...createPocket(design), ...createFlap(design), ...design.seal.intact]);
}

/** Returns the envelope as separate drawings of one size, back to front. `pocket` is `plainPocket` with the broken seal. */
export function createEnvelopeLayers(themeIds) {
    const design = createDesign(themeIds);
    const pocketShapes = createPocket(design);
    return {
        openFlap: createDrawing(createOpenFlap(design)),
        interior: createDrawing(createInterior(design)),
        plainPocket: createDrawing(pocketShapes),
        pocket: createDrawing([...pocketShapes, ...design.seal.pocketFragment]),
        closedFlap: createDrawing([...createFlap(design), ...design.seal.flapFragment]),
        seal: createDrawing(design.seal.intact),
    };
}
