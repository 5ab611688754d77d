import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../renderApp';

/** Replaces the text of the field named `label` in one change, as a paste does. */
export function fillField(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens Scan & Verify from Home and waits for the camera. */
export async function openScanner(user) {
    await pressControl(user, 'Scan & Verify');
    await screen.findByRole('switch', { name: 'Torch' });
}

/** Reports one camera frame that holds a QR code of `text`. */
export function scanCode(services, text) {
    return act(async () => services.camera.emitCode(text));
}

/** Waits for the result of a scan and returns its title, such as "Valid". */
export async function findVerificationTitle() {
    return (await screen.findByRole('heading', { name: /^(Valid|Code matches|Already used|Cancelled|Unknown|Invalid)$/ }))
        .props.children;
}
