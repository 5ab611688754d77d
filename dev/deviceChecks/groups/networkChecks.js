import { assertEqual } from '../assertions';

const UNUSED_LETTER_ID = 'A'.repeat(22);

async function checkConnectivity({ connectivity }) {
    assertEqual('isOnline', await connectivity.getIsOnline(), true);
}

async function checkSession({ auth }) {
    let unsubscribe;
    const user = await new Promise(resolve => {
        unsubscribe = auth.subscribeToUser(resolve);
    });
    unsubscribe();
    return { detail: user ? `Signed in as ${user.email}` : 'Signed out' };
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
    { title: 'The letter server answers', run: checkLetterLookup },
    { title: 'Billing answers', run: checkBilling },
];
