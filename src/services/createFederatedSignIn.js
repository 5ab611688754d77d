import { Platform } from 'react-native';
import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

import { AppError } from '~/errors/AppError';

import AppleSignInButton from './AppleSignInButton';

async function computeSha256Hex(crypto, text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the build's OAuth client ids. A missing id turns its provider off. */
export function readOAuthClientIds() {
    return {
        apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
        googleWeb: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        googleIos: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    };
}

/** Returns the native Apple and Google sign-in prompts. `providerIds` lists those configured for this platform. */
export function createFederatedSignIn({ clientIds, crypto }) {
    async function requestAppleCredential() {
        // Apple signs the nonce's hash into the ID token, and Firebase compares it with rawNonce.
        const rawNonce = crypto.createUuid();
        const { identityToken, authorizationCode } = await signInAsync({
            requestedScopes: [AppleAuthenticationScope.EMAIL],
            nonce: await computeSha256Hex(crypto, rawNonce),
        });
        return { providerId: 'apple.com', idToken: identityToken, rawNonce, authorizationCode, clientId: clientIds.apple };
    }

    async function requestGoogleCredential() {
        GoogleSignin.configure({ webClientId: clientIds.googleWeb, iosClientId: clientIds.googleIos });
        await GoogleSignin.hasPlayServices();
        // Otherwise Android reuses the previous account and shows no account chooser.
        await GoogleSignin.signOut();
        const response = await GoogleSignin.signIn();
        return isSuccessResponse(response) ? { providerId: 'google.com', idToken: response.data.idToken } : null;
    }

    /** Resolves to a credential for the auth service, or null when the user dismisses the prompt. */
    async function requestCredential(providerId) {
        try {
            return await (providerId === 'apple.com' ? requestAppleCredential() : requestGoogleCredential());
        } catch (error) {
            if (error.code === 'ERR_REQUEST_CANCELED') {
                return null;
            }
            throw new AppError('provider-failed', `providerId ${providerId} failed with code ${error.code}`, {
                cause: error,
            });
        }
    }

    const isIos = Platform.OS === 'ios';
    const hasApple = isIos && clientIds.apple;
    const hasGoogle = clientIds.googleWeb && (!isIos || clientIds.googleIos);

    return {
        providerIds: [hasApple && 'apple.com', hasGoogle && 'google.com'].filter(Boolean),
        requestCredential,
        AppleSignInButton,
    };
}
