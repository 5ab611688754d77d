export default {
    params: {
        title: 'Midsummer Night',
        date: '2027-06-19',
        seat: 'F12',
        venue: 'The Old Boathouse',
        identity: {
            id: '0b9f6c1e-52d7-4a38-9e41-7c2d8f5a6b03',
            code: 'K7QRT2HXWM4D',
            signature: 'q+7/0Zr5Jm1cXw9uT3hLkP2sVd8aYb4nGf6eRi+/oUw=',
        },
    },
    changes: [
        { params: { title: 'Winter Ball' } },
        { params: { date: '2028-12-01' } },
        { params: { time: '19:30' } },
        { params: { guest: 'Ada Lovelace' } },
        { params: { banner: 'You’re invited' } },
        { params: { seat: 'Balcony' } },
        { params: { venue: 'Town Hall' } },
    ],
};
