export default {
    params: {
        inscription: 'Summer Post',
        denomination: '85p',
        postmarkPlace: 'St Ives, Cornwall',
        postmarkDate: '2027-06-19',
    },
    variants: [
        { name: 'classicRound', params: { shapeId: 'round' } },
        { name: 'classicSquare', params: { shapeId: 'square', perforationSize: 10, hasPostmark: false } },
        {
            name: 'engravedLandscape',
            params: { styleId: 'engraved', shapeId: 'landscape', inkId: 'carmine', hasPostmark: false },
        },
        { name: 'engravedRound', params: { styleId: 'engraved', shapeId: 'round', inkId: 'green' } },
    ],
    changes: [
        { params: { shapeId: 'round' } },
        { params: { perforationSize: 10 } },
        { params: { inscription: 'Winter' } },
        { params: { denomination: '£2' } },
        { params: { inkId: 'carmine' }, given: { params: { styleId: 'engraved' } } },
        { params: { hasPostmark: false } },
        { params: { isPostmarkWhite: true }, given: { params: { isPostmarkWhite: false } } },
        { params: { hasPostmarkBackdrop: false } },
        { params: { postmarkX: 0.3 } },
        { params: { postmarkY: 0.7 } },
        { params: { postmarkPlace: 'Oban' } },
        { params: { postmarkDate: '2028-12-01' } },
    ],
};
