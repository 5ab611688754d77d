import { readNames, readQuantity } from '../guests/readGuestInput';

test('a list of maxGuestCount guests is accepted', () => {
    const { guests, errorMessage } = readNames('Ada\n'.repeat(200), 200);

    expect([guests.length, errorMessage]).toEqual([200, undefined]);
});

test.each([
    ['Ada\n'.repeat(201), /201 guests, and there is room for 200/],
    [`Ada\n${'x'.repeat(61)}`, /name of guest 2/],
    [`Ada\t${'x'.repeat(17)}`, /seat of guest 1/],
    ['x'.repeat(200_001), /too much text/],
])('over-limit list %# is rejected with its cause', (text, expectedMessage) => {
    expect(readNames(text, 200).errorMessage).toMatch(expectedMessage);
});

test('a quantity in full-width digits gives that many guests', () => {
    expect(readQuantity(' ３０ ', 200).guests).toHaveLength(30);
});

test.each(['0', '201', '2.5', '-1', 'ten'])('the quantity %s is rejected', text => {
    expect(readQuantity(text, 200)).toEqual({ guests: [], errorMessage: 'Enter a number from 1 to 200.' });
});
