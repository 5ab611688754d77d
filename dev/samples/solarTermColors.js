export default {
    params: { termIndex: 16 },
    photoCount: 0,
    variants: [{ name: 'with-photo', photoCount: 1 }],
    changes: [{ params: { termIndex: 2 } }, { params: { referenceDate: '2040-06-01' } }],
};
