import { AccessibilityInfo, Appearance, Keyboard } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import TextField from '~/components/forms/TextField';
import ThemedRoot from '~/components/layout/ThemedRoot';
import AppDialog from '~/components/overlays/AppDialog';
import BottomSheet from '~/components/overlays/BottomSheet';
import OverlayHost from '~/components/overlays/OverlayHost';
import { updateSettings } from '~/store/actions/settings';
import { createStore } from '~/store/createStore';

import { renderWithServices } from '../../../test/renderWithServices';
import { createMemoryDeviceServices } from '../../../test/services/createMemoryDeviceServices';

jest.mock('@react-navigation/native', () => ({
    ...jest.requireActual('@react-navigation/native'),
    useIsFocused: () => true,
}));

function renderThemed(element) {
    const services = createMemoryDeviceServices();
    const store = createStore(services);
    renderWithServices(
        <StoreProvider store={store}>
            <ThemedRoot>
                <OverlayHost>{element}</OverlayHost>
            </ThemedRoot>
        </StoreProvider>,
        services,
    );
    return store;
}

test.each([
    ['dark', 'dark'],
    ['light', 'light'],
    ['system', 'unspecified'],
])('the theme setting %s gives native dialogs the colour scheme %s', async (colorScheme, expectedScheme) => {
    const schemeSpy = jest.spyOn(Appearance, 'setColorScheme');
    const store = renderThemed(null);

    await act(() => store.dispatch(updateSettings({ colorScheme })));

    expect(schemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});

test.each([
    ['AppDialog', AppDialog],
    ['BottomSheet', BottomSheet],
])("%s may fill the view that Paper's Surface sizes to its content", async (_, Modal) => {
    renderThemed(<Modal title="Title" />);

    expect(await screen.findByTestId('modal-surface')).toHaveStyle({ maxHeight: '100%' });
});

test('a dialog closes a keyboard that is already open', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    renderThemed(<AppDialog title="Title" />);
    await screen.findByText('Title');

    expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test("a field's error is announced", async () => {
    renderThemed(<TextField label="Email" errorMessage="Enter an email address." />);
    await screen.findByRole('alert');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter an email address.');
});
