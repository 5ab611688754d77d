import { assertEqual } from '../assertions';

const UNUSED_LETTER_ID = 'A'.repeat(22);

async function checkConnectivity({ connectivity }) {
    assertEqual('isOnline', await connectivity.getIsOnline(), true);
}

async function readUser(auth) {
    let unsubscribe;
    const user = await new Promise(resolve => {
        unsubscribe = auth.subscribeToUser(resolve);
    });
    unsubscribe();
    return user;
}

async function assertSignedIn(auth) {
    if (!(await readUser(auth))) {
        throw new Error('user is null: sign in before this check');
    }
}

async function checkSession({ auth }) {
    const user = await readUser(auth);
    return { detail: user ? `Signed in as ${user.email}` : 'Signed out' };
}

async function checkAccountFunctions({ auth, accountFunctions }) {
    await assertSignedIn(auth);
    const { appAccountToken } = await accountFunctions.verifyPurchase(null);
    assertEqual('type of appAccountToken', typeof appAccountToken, 'string');
}

async function checkLetterListing({ auth, sharedLetters }) {
    await assertSignedIn(auth);
    const { letters } = await sharedLetters.listSharedLetters();
    return { detail: `${letters.length} listed` };
}

async function checkLetterLookup({ sharedLetters }) {
    assertEqual('missing letter', await sharedLetters.getSharedLetter(UNUSED_LETTER_ID), null);
}

async function checkBilling({ billing }) {
    const { isAvailable, displayPrice } = await billing.getStatus();
    return { detail: isAvailable ? `PRO costs ${displayPrice}` : 'Buying is unavailable' };
}

export const NETWORK_CHECKS = [
    { title: 'The phone is online', run: checkConnectivity },
    { title: 'The stored session loads', run: checkSession },
    { title: 'The letter server responds', run: checkLetterLookup },
    { title: 'Sent letters are listed', run: checkLetterListing },
    { title: 'The account functions respond', run: checkAccountFunctions },
    { title: 'Billing responds', run: checkBilling },
];
