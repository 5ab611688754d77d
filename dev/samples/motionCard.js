export default {
    photoCount: 3,
    params: { title: 'The long weekend' },
    changes: [{ params: { title: 'Home again' } }, { params: { speed: 9 } }],
};
