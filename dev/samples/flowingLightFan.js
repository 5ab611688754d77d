export default {
    variants: [{ name: 'still', outputFormat: 'jpeg' }],
    changes: [{ params: { spread: 0.3 }, given: { outputFormat: 'jpeg' } }, { params: { speed: 2 } }],
};
