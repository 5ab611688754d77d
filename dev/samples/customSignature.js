// The word "Deckle" on the signature pad. Each stroke is a chain of cubic Bézier curves: a start point, then three per curve.
const STROKE_CURVES = [
    '130,78 122,120 108,170 92,208',
    '66,108 92,52 192,48 188,125 186,185 120,226 70,206 54,198 62,182 86,190',
    `196,186 220,180 240,160 230,150 215,140 192,185 210,199 225,208 250,180 268,160 276,151 286,148 289,157
     280,140 250,170 256,192 264,212 300,185 325,145 345,112 364,68 349,66 332,66 318,150 308,202 316,170 345,140 357,152
     364,165 340,176 326,176 340,180 340,206 360,200 390,188 442,95 431,68 418,48 385,160 396,192 404,212 440,188 458,170
     470,158 468,146 458,149 440,156 432,198 455,200 480,202 515,176 546,148`,
    '126,250 250,224 400,217 524,222',
];
const POINTS_PER_CURVE = 16;
// Each step takes the same time, so a longer step is a faster one. One of this length has a pressure of one half.
const MEDIUM_STEP_LENGTH = 5;

function interpolateCurve(points, fraction) {
    const nextPoints = points
        .slice(1)
        .map((point, index) => point.map((end, axis) => points[index][axis] * (1 - fraction) + end * fraction));
    return nextPoints.length === 1 ? nextPoints[0] : interpolateCurve(nextPoints, fraction);
}

function traceStroke(curveText) {
    const controlPoints = curveText.split(/\s+/).map(pair => pair.split(',').map(Number));
    const points = Array.from({ length: ((controlPoints.length - 1) / 3) * POINTS_PER_CURVE }, (_, index) => {
        const offset = 3 * Math.floor(index / POINTS_PER_CURVE);
        return interpolateCurve(controlPoints.slice(offset, offset + 4), (index / POINTS_PER_CURVE) % 1);
    });
    return points.map(([x, y], index) => {
        const [neighborX, neighborY] = points[Math.abs(index - 1)];
        return [x, y, MEDIUM_STEP_LENGTH / (MEDIUM_STEP_LENGTH + Math.hypot(x - neighborX, y - neighborY))];
    });
}

const STROKES = STROKE_CURVES.map(traceStroke);
const TYPED = { params: { signatureMode: 'typed' } };

export default {
    params: { strokes: STROKES, signatureText: 'With love' },
    variants: [{ name: 'typed', params: { signatureMode: 'typed', inkId: 'gold' } }],
    changes: [
        TYPED,
        { params: { strokes: STROKES.slice(0, 2) } },
        { params: { signatureText: 'Yours' }, given: TYPED },
        { params: { fontId: 'serif' }, given: TYPED },
        { params: { inkId: 'red' } },
        { params: { opacity: 0.3 } },
        { params: { size: 0.8 } },
        { params: { positionX: 0 } },
        { params: { positionY: 0 } },
    ],
};
