const RECTANGLE = {
    shape: 'rectangle',
    points: [
        { x: 0.32, y: 0.24 },
        { x: 0.68, y: 0.58 },
    ],
};
const OVAL = { ...RECTANGLE, shape: 'oval' };
const STROKE = {
    shape: 'brush',
    radius: 0.03,
    points: [
        { x: 0.15, y: 0.82 },
        { x: 0.4, y: 0.76 },
        { x: 0.6, y: 0.84 },
    ],
};

export default {
    params: { regions: [RECTANGLE] },
    variants: [
        { name: 'brush', params: { regions: [STROKE] } },
        { name: 'oval', params: { regions: [OVAL] } },
    ],
    changes: [
        { params: { blockSizePx: 40 } },
        { params: { regions: [RECTANGLE, STROKE] } },
        { params: { emojiId: 'cat' }, given: { params: { styleId: 'emoji' } } },
    ],
};
