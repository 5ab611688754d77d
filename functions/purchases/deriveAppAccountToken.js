const { createHash } = require('node:crypto');

/** Returns the UUID (version 8) that StoreKit records with a purchase made by the account `uid`. */
function deriveAppAccountToken(uid) {
    const hex = createHash('sha256').update(`appAccountToken:${uid}`).digest('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

module.exports = { deriveAppAccountToken };
