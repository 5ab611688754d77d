import { splitCountdown } from '../countdown';

test.each([
    [-5000, { day: 0, hour: 0, minute: 0, second: 0 }],
    [1, { day: 0, hour: 0, minute: 0, second: 1 }],
    [59_001, { day: 0, hour: 0, minute: 1, second: 0 }],
    [400 * 86_400_000 - 1000, { day: 399, hour: 23, minute: 59, second: 59 }],
])('splitCountdown(%i) is %j', (remainingMs, expected) => {
    expect(splitCountdown(remainingMs)).toEqual(expected);
});
