export default {
    photoCount: 1,
    variants: [{ name: 'without-photo', photoCount: 0 }],
    changes: [{ params: { pickedHex: '#1E5AC8' } }],
};
