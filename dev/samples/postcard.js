export default {
    params: {
        caption: 'The Coast',
        message:
            'Dear all,\nWe swam before breakfast and watched the sun go down from the end of the pier. Wish you were here!\nHome on Sunday.',
        address: 'Everyone at home\n12 Example Lane\nAnytown\nAB1 2CD',
    },
    variants: [
        { name: 'front', params: { isBackShown: false } },
        { name: 'print', outputFormat: 'pdf' },
    ],
    changes: [
        { params: { orientation: 'portrait' } },
        { params: { sizeId: '7x5' } },
        { params: { isBackShown: false } },
        { params: { caption: 'The Hills' } },
        { params: { hasStockCaption: true }, given: { params: { styleId: 'travelPoster', caption: '' } } },
        { params: { message: 'Rain all week.' } },
        { params: { address: 'Next door' } },
    ],
};
