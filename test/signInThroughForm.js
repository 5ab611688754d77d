import { screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';

/** Fills in and submits the sign-in screen, which must be open. */
export async function signInThroughForm(user, { email, password }) {
    await user.paste(await screen.findByLabelText('Email'), email);
    await user.paste(screen.getByLabelText('Password'), password);
    await pressControl(user, 'Sign in');
}
