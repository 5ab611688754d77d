export default {
    params: {
        notes: 'The last day of the holiday. We missed the bus, walked the long way home and were glad we did.',
        date: '2026-06-14',
    },
    variants: [
        { name: 'alone', params: { isFrontShown: false } },
        { name: 'duplex', outputFormat: 'pdf' },
    ],
    changes: [
        { params: { tintHex: '#2040C0' } },
        { params: { notes: 'Keep this one.' } },
        { params: { date: '1999-12-31' } },
        { params: { isDateShown: false } },
        { params: { isFrontShown: false } },
    ],
};
