import { AppError } from '~/errors/AppError';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Revokes the current user's Sign in with Apple authorisation, which Apple requires when an account is deleted. */
export async function revokeAppleAuthorization(auth, { authorizationCode, clientId }) {
    const idToken = await auth.currentUser.getIdToken();

    // The SDK's revokeAccessToken accepts only an access token, and a native sign-in returns an authorisation code.
    const response = await fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': clientId },
        body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: authorizationCode, idToken }),
    });
    if (!response.ok) {
        throw new AppError('service-unavailable', `accounts:revokeToken returned status ${response.status}`);
    }
}
