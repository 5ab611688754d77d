export default {
    params: { termIndex: 16 },
    photoCount: 1,
    variants: [{ name: 'without-photo', photoCount: 0 }],
    changes: [
        { params: { termIndex: 2 } },
        { params: { referenceDate: '2040-06-01' } },
        { params: { hasLegacyCaption: true } },
    ],
};
