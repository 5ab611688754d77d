export default {
    params: { title: 'The long way home' },
    variants: [{ name: 'all', outputFormat: 'pdf' }],
    changes: [{ params: { title: 'A summer of weekends by the sea' } }],
};
