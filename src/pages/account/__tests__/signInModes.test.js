import * as v from 'valibot';

import { SIGN_IN_MODES } from '../signInModes';

const LOGIN = { email: 'name@example.com', password: 'correct password' };

function isAccepted(modeId, changes) {
    return v.is(SIGN_IN_MODES[modeId].schema, { ...LOGIN, ...changes });
}

test.each([{ email: 'name@gmail' }, { email: 'name@gmail.c' }, { password: ' '.repeat(8) }, { password: '   a    ' }])(
    '%j is rejected for a new account, and accepted for an existing one',
    changes => {
        expect([isAccepted('signUp', changes), isAccepted('signIn', changes)]).toEqual([false, true]);
    },
);

test.each(['name@example.co.uk', ' Name+tag@Example.COM ', 'name@example.xn--p1ai'])(
    '%j is accepted for a new account',
    email => {
        expect(isAccepted('signUp', { email })).toBe(true);
    },
);
