export default {
    params: { year: 2027, monthIndex: 0 },
    variants: [{ name: 'year', outputFormat: 'pdf' }],
    changes: [
        { params: { year: 2028 } },
        { params: { monthIndex: 7 } },
        { params: { firstWeekday: 0 } },
        { params: { paperSize: 'letter' } },
    ],
};
