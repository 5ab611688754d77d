import '../styles/document.css';

import { AppError } from '~/errors/AppError';
import { runWithTimeout } from '~/errors/runWithTimeout';

import { MESSAGES } from '../messages';
import { readPageData, showView } from '../page';

const REQUEST_TIMEOUT_MS = 60_000;
// The error codes of Firebase Auth's REST API. An unknown address gets the same message as a wrong password.
const MESSAGES_BY_ERROR_CODE = {
    EMAIL_NOT_FOUND: MESSAGES.wrongCredentials,
    INVALID_EMAIL: MESSAGES.wrongCredentials,
    INVALID_LOGIN_CREDENTIALS: MESSAGES.wrongCredentials,
    INVALID_PASSWORD: MESSAGES.wrongCredentials,
    TOO_MANY_ATTEMPTS_TRY_LATER: MESSAGES.tooManyAttempts,
};

const { authUrl, apiKey, deleteAccountUrl } = readPageData();
const form = document.querySelector('form');
const { email: emailInput, password: passwordInput, delete: deleteButton } = form.elements;
const resetButton = document.getElementById('reset');

function postJson(url, body, headers) {
    return runWithTimeout(async signal => {
        const response = await fetch(url, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', ...headers },
            body: JSON.stringify(body),
            signal,
        });
        const result = await response.json();
        if (!response.ok) {
            // The message is a code, optionally followed by " : " and an explanation.
            throw new AppError(result.error.message.split(' ')[0], `request failed with status ${response.status}`);
        }
        return result;
    }, REQUEST_TIMEOUT_MS);
}

function callAuth(methodName, fields) {
    return postJson(`${authUrl}/v1/accounts:${methodName}?key=${apiKey}`, { email: emailInput.value, ...fields });
}

function setDeletionState({ isPending, errorMessage = '' }) {
    deleteButton.disabled = isPending;
    deleteButton.textContent = isPending ? MESSAGES.deleting : MESSAGES.deleteAccount;
    document.getElementById('deletion-error').textContent = errorMessage;
}

// The password goes to Firebase Auth alone, and the session is never stored.
async function deleteAccount(event) {
    event.preventDefault();
    setDeletionState({ isPending: true });
    let idToken;
    try {
        ({ idToken } = await callAuth('signInWithPassword', { password: passwordInput.value, returnSecureToken: true }));
        await postJson(deleteAccountUrl, { data: null }, { Authorization: `Bearer ${idToken}` });
        showView(document.querySelector('template').content);
        document.querySelector('h1').focus();
    } catch (error) {
        const errorMessage = idToken ? MESSAGES.unconfirmed : (MESSAGES_BY_ERROR_CODE[error.code] ?? MESSAGES.unreachable);
        setDeletionState({ isPending: false, errorMessage });
    }
}

// The result must not reveal whether the address has an account.
function getResetErrorMessage({ code }) {
    return code === 'EMAIL_NOT_FOUND' ? MESSAGES.resetLinkSent : (MESSAGES_BY_ERROR_CODE[code] ?? MESSAGES.unreachable);
}

async function sendResetLink() {
    if (emailInput.reportValidity()) {
        resetButton.disabled = true;
        const request = callAuth('sendOobCode', { requestType: 'PASSWORD_RESET' });
        const message = await request.then(() => MESSAGES.resetLinkSent, getResetErrorMessage);
        document.getElementById('reset-status').textContent = message;
        resetButton.disabled = false;
    }
}

form.addEventListener('submit', deleteAccount);
resetButton.addEventListener('click', sendResetLink);
