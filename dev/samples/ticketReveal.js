const DIAGONAL_STROKE = [0.2, 0.4, 0.6, 0.8].map(position => ({ x: position, y: position }));

export default {
    photoCount: 1,
    changes: [{ params: { coverText: 'Happy birthday' } }, { params: { strokes: [DIAGONAL_STROKE] } }],
};
