export default {
    params: { caption: 'One for the fridge door', date: '2026-06-14' },
    changes: [
        { params: { backdropId: 'navy' } },
        { params: { tintHex: '#2040C0' } },
        { params: { shapeId: 'story' } },
        { params: { tiltDegrees: 6 } },
        { params: { caption: 'Home again' } },
        { params: { date: '1999-12-31' } },
        { params: { isDateShown: false } },
    ],
};
