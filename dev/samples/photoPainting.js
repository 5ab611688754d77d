export default {
    testPhotoSize: { width: 48, height: 36 },
    changes: [{ params: { strength: 30 } }],
};
