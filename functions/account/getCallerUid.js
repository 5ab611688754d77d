const { HttpsError } = require('firebase-functions/https');

/** Returns the uid of a callable request's verified ID token, and throws when the request has none. */
function getCallerUid(request) {
    if (!request.auth) {
        throw new HttpsError('unauthenticated', 'request.auth is missing');
    }
    return request.auth.uid;
}

module.exports = { getCallerUid };
