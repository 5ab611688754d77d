const { FieldValue, GrpcStatus } = require('firebase-admin/firestore');

const { getLetterState, STATE_FIELDS } = require('./letterState');

// Anyone with a letter's id can count an open, so this bounds the writes that they can cause.
const MAX_OPEN_COUNT = 1000;

/** Increments `openCount` of an active letter while it is below MAX_OPEN_COUNT. Resolves to whether the letter is active. */
async function recordOpen(firestore, letterId) {
    const reference = firestore.collection('sharedLetters').doc(letterId);
    const [snapshot] = await firestore.getAll(reference, { fieldMask: [...STATE_FIELDS, 'openCount'] });
    if (getLetterState(snapshot, Date.now()) !== 'active') {
        return false;
    }
    if (snapshot.get('openCount') >= MAX_OPEN_COUNT) {
        return true;
    }

    // A transaction would make concurrent opens contend for the document; a blind increment does not.
    try {
        await reference.update({ openCount: FieldValue.increment(1) });
        return true;
    } catch (error) {
        if (error.code === GrpcStatus.NOT_FOUND) {
            return false;
        }
        throw error;
    }
}

module.exports = { MAX_OPEN_COUNT, recordOpen };
