import { Text } from 'react-native';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { renderWithServices } from '../../../test/renderWithServices';
import AppDialog from '../overlays/AppDialog';
import BottomSheet from '../overlays/BottomSheet';
import OverlayHost from '../overlays/OverlayHost';
import ProgressSheet from '../overlays/ProgressSheet';

const Stack = createStackNavigator();

function renderOnScreen(overlay) {
    const navigation = createNavigationContainerRef();
    const renderFirstScreen = () => (
        <>
            <Text>First screen</Text>
            {overlay}
        </>
    );
    renderWithServices(
        <PaperProvider>
            <OverlayHost>
                <NavigationContainer ref={navigation}>
                    <Stack.Navigator screenOptions={{ animation: 'none' }}>
                        <Stack.Screen name="first">{renderFirstScreen}</Stack.Screen>
                        <Stack.Screen name="second">{() => <Text>Second screen</Text>}</Stack.Screen>
                    </Stack.Navigator>
                </NavigationContainer>
            </OverlayHost>
        </PaperProvider>,
    );
    return navigation;
}

describe.each([
    ['AppDialog', AppDialog],
    ['BottomSheet', BottomSheet],
])('%s', (_, Modal) => {
    test('hides its screen from screen readers', async () => {
        renderOnScreen(<Modal title="Revoke?" />);

        await screen.findByText('Revoke?');

        expect(screen.queryByText('First screen')).toBeNull();
        expect(screen.getByText('First screen', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    test('does not cover a screen that opens after it', async () => {
        const navigation = renderOnScreen(<Modal title="Revoke?" />);
        await screen.findByText('Revoke?');

        act(() => navigation.navigate('second'));

        expect(await screen.findByText('Second screen')).toBeOnTheScreen();
        expect(screen.queryByText('Revoke?', { includeHiddenElements: true })).toBeNull();
    });

    test('is shown again when its screen regains focus', async () => {
        const navigation = renderOnScreen(<Modal title="Revoke?" />);
        act(() => navigation.navigate('second'));
        await screen.findByText('Second screen');

        act(() => navigation.goBack());

        expect(await screen.findByText('Revoke?')).toBeOnTheScreen();
    });
});

test('a dialog inside a sheet hides the sheet from screen readers', async () => {
    renderOnScreen(
        <BottomSheet title="Send">
            <AppDialog title="Choose a date" />
        </BottomSheet>,
    );

    await screen.findByText('Choose a date');

    expect(screen.queryByText('Send')).toBeNull();
});

test.each([
    ['dismisses a BottomSheet', onClose => <BottomSheet title="Export" onDismiss={onClose} />, 1],
    ['does not cancel a ProgressSheet', onClose => <ProgressSheet title="Export" fraction={0.5} onCancel={onClose} />, 0],
])('a press on the backdrop %s', async (_, renderSheet, expectedCallCount) => {
    const onClose = jest.fn();
    renderOnScreen(renderSheet(onClose));

    fireEvent.press(await screen.findByTestId('modal-backdrop'));

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test("VoiceOver's escape cancels a ProgressSheet", async () => {
    const onCancel = jest.fn();
    renderOnScreen(<ProgressSheet title="Export" fraction={0.5} onCancel={onCancel} />);

    fireEvent(await screen.findByTestId('modal'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalledTimes(1);
});
