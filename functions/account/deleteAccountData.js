const DELETE_BATCH_SIZE = 250;

// The collections whose documents name their account in `ownerId`, and those whose document id is the account's uid.
const OWNED_COLLECTION_NAMES = ['sharedLetters', 'purchases'];
const KEYED_COLLECTION_NAMES = ['entitlements', 'usage'];

async function deleteOwnedDocuments(firestore, collectionName, uid) {
    // select() without fields keeps the ciphertext out of memory.
    const query = firestore.collection(collectionName).where('ownerId', '==', uid).select().limit(DELETE_BATCH_SIZE);

    for (let page = await query.get(); !page.empty; page = await query.get()) {
        const batch = firestore.batch();
        page.docs.forEach(document => batch.delete(document.ref));
        await batch.commit();
    }
}

async function deleteAuthUser(auth, uid) {
    try {
        await auth.deleteUser(uid);
    } catch (error) {
        if (error.code !== 'auth/user-not-found') {
            throw error;
        }
    }
}

/** Deletes the documents of the account `uid`, then its login. It is idempotent, and two calls can run at once. */
async function deleteAccountData({ auth, firestore }, uid) {
    for (const collectionName of OWNED_COLLECTION_NAMES) {
        await deleteOwnedDocuments(firestore, collectionName, uid);
    }
    await Promise.all(KEYED_COLLECTION_NAMES.map(collectionName => firestore.collection(collectionName).doc(uid).delete()));
    await deleteAuthUser(auth, uid);
}

module.exports = { deleteAccountData };
