import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { writeRecords } from '~/storage/records';

import App from '../App';
import { createNodeMock } from './createNodeMock';
import { createTestServices } from './services/createTestServices';

/**
 * Starts the whole app on `services` and waits for its first screen. `records`, a list of `{ recordType, record }`, is
 * stored first.
 */
export async function renderApp({ services = createTestServices(), records = [] } = {}) {
    if (records.length > 0) {
        await writeRecords(services.keyValueStore, records);
    }
    render(<App services={services} />, { createNodeMock });
    await screen.findByLabelText(/^(Mode|模式)$/, { includeHiddenElements: true });
    return { user: userEvent.setup(), services };
}

/** Closes the running app and starts it again on the same `services`, and so on the same storage. */
export function restartApp(services) {
    screen.unmount();
    return renderApp({ services });
}

/** Waits for the control with the accessible `name` and presses it. */
export async function pressControl(user, name, role = 'button') {
    await user.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses the button `name` twice before React renders again. */
export async function pressButtonTwice(name) {
    const button = await screen.findByRole('button', { name });
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}

/** Presses the buttons with the accessible `names`, in order. */
export async function pressButtons(user, names) {
    for (const name of names) {
        await pressControl(user, name);
    }
}
