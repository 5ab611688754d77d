rules_version = '2';

// A path without a rule here (purchases, deletedAccounts, usage) is accessible to the Admin SDK only.
service cloud.firestore {
    match /databases/{database}/documents {
        function isUser(uid) {
            return request.auth != null && request.auth.uid == uid;
        }

        match /entitlements/{uid} {
            allow get: if isUser(uid);
        }

        match /sharedLetters/{letterId} {
            // An ID token stays valid for up to an hour after its account is deleted.
            function isAccountDeleted() {
                return exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
            }

            // The function countLetterUsage writes this document after each create. functions/letters/quota.js has the same limits.
            function isWithinQuota() {
                let usagePath = /databases/$(database)/documents/usage/$(request.auth.uid);
                return !exists(usagePath)
                    || get(usagePath).data.resetsAt <= request.time
                    || (get(usagePath).data.letterCount < 200 && get(usagePath).data.sizeBytes < 20000000);
            }

            function isThemeId(value) {
                return value is string && value.matches('[A-Za-z0-9_-]{1,40}');
            }

            function hasValidFields(letter) {
                let requiredFields = [
                    'ownerId', 'ciphertext', 'nonce', 'envelopeId', 'paletteId', 'createdAt', 'revoked', 'openCount'
                ];
                return letter.keys().hasAll(requiredFields)
                    && letter.keys().hasOnly(requiredFields.concat(['expiresAt', 'opensAt']))
                    && letter.ciphertext is string
                    && letter.ciphertext.size() <= 524288
                    && letter.ciphertext.matches('[A-Za-z0-9+/]+={0,2}')
                    && letter.nonce is string
                    && letter.nonce.matches('[A-Za-z0-9+/]{16}')
                    && isThemeId(letter.envelopeId)
                    && isThemeId(letter.paletteId)
                    && letter.createdAt == request.time
                    && letter.revoked == false
                    && letter.openCount is int
                    && letter.openCount == 0;
            }

            // The id binds a link to its owner. Without this, a recipient, who holds the key, could create a
            // forged letter at the id of a deleted one. toBase64() returns base64url.
            function hasDerivedId(letter) {
                return letterId == hashing.sha256(letter.ownerId + ':' + letter.nonce).toBase64()[0:22];
            }

            function isUnexpired(letter) {
                return !('expiresAt' in letter) || (letter.expiresAt is timestamp && letter.expiresAt > request.time);
            }

            function isOpen(letter) {
                return !('opensAt' in letter) || letter.opensAt <= request.time;
            }

            // A past opensAt is valid, because it can pass while the letter is being sent.
            function hasValidOpeningTime(letter) {
                return !('opensAt' in letter)
                    || (letter.opensAt is timestamp && (!('expiresAt' in letter) || letter.opensAt < letter.expiresAt));
            }

            function isRevocation(storedLetter, updatedLetter) {
                return updatedLetter.diff(storedLetter).affectedKeys().hasOnly(['revoked', 'ciphertext'])
                    && updatedLetter.revoked == true
                    && updatedLetter.ciphertext == '';
            }

            // A missing document is readable, so that a client can distinguish it from a denied one.
            allow get: if resource == null
                || (isUnexpired(resource.data) && (isOpen(resource.data) || isUser(resource.data.ownerId)));

            allow create: if isUser(request.resource.data.ownerId)
                && hasValidFields(request.resource.data)
                && hasDerivedId(request.resource.data)
                && isUnexpired(request.resource.data)
                && hasValidOpeningTime(request.resource.data)
                && !isAccountDeleted()
                && isWithinQuota();

            allow update: if isUser(resource.data.ownerId) && isRevocation(resource.data, request.resource.data);

            allow delete: if request.auth != null && (resource == null || isUser(resource.data.ownerId));
        }
    }
}
