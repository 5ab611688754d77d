const YEARLY_DATES = [
    { title: 'Back to school', calendarSystem: 'solar', month: 9, day: 6 },
    { title: 'Mum’s birthday', calendarSystem: 'solar', month: 9, day: 25 },
    { title: 'Mid-Autumn Festival', calendarSystem: 'lunar', month: 8, day: 15 },
    { title: 'Wedding anniversary', calendarSystem: 'solar', month: 1, day: 19 },
    { title: 'Grandma’s birthday', calendarSystem: 'lunar', month: 12, day: 30 },
    { title: 'Dad’s birthday', calendarSystem: 'solar', month: 2, day: 29 },
].map((yearlyDate, index) => ({ id: String(index), isLeapMonth: false, ...yearlyDate }));

const SCHOOL_YEAR_PARAMS = {
    startMonthIndex: 8,
    hasCover: true,
    coverTitle: 'Our family year',
    hasWeekNumbers: true,
    hasLunarDates: true,
    hasSolarTerms: true,
    yearlyDates: YEARLY_DATES,
};

export default {
    params: { year: 2027, startMonthIndex: 0 },
    testPhotoCount: 3,
    variants: [
        { name: 'year', outputFormat: 'pdf' },
        { name: 'school-year', outputFormat: 'pdf', params: SCHOOL_YEAR_PARAMS },
    ],
    changes: [
        { params: { year: 2028 } },
        { params: { startMonthIndex: 8 } },
        { params: { firstWeekday: 0 } },
        { params: { paperSize: 'letter' } },
        { params: { shouldMatchCaptureMonths: false } },
        { params: { hasCover: true } },
        { params: { coverTitle: 'Our family year' }, given: { params: { hasCover: true } } },
        { params: { hasWeekNumbers: true } },
        { params: { hasLunarDates: true } },
        { params: { hasSolarTerms: true } },
        { params: { yearlyDates: YEARLY_DATES } },
    ],
};
