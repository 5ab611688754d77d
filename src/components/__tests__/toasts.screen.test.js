import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import CoverableView from '~/components/overlays/CoverableView';
import ToastAnchor from '~/components/overlays/ToastAnchor';
import ToastHost from '~/components/overlays/ToastHost';
import { showErrorToast, showToast } from '~/global/toast';
import { ROUTES } from '~/navigation/routes';
import Home from '~/pages/home/Home';
import { privacyMosaicTool } from '~/tools/privacyMosaic';

import { dragOnCanvas, openTool } from '../../../test/editor/editorActions';
import { pressControl, renderApp } from '../../../test/renderApp';
import { renderWithServices } from '../../../test/renderWithServices';

afterEach(() => jest.restoreAllMocks());

// Navigation dismisses no toast before MIN_DURATION_MS, so this one starts in the past.
function showBackdatedToast(message, action) {
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
    showToast(message, action);
    clockSpy.mockRestore();
}

function runDueTimers() {
    return act(() => new Promise(resolve => setTimeout(resolve)));
}

test.each([
    ['ends at the top of an anchor', false, 700],
    ['ignores an anchor in a covered view', true, undefined],
])('the area for toasts %s', (_, isCovered, expectedMaxHeight) => {
    jest.spyOn(MockNativeMethods, 'measure').mockImplementation(onMeasure => onMeasure(0, 0, 390, 80, 0, 700));
    renderWithServices(
        <ToastHost>
            <CoverableView isCovered={isCovered}>
                <ToastAnchor testID="bar" />
            </CoverableView>
        </ToastHost>,
    );

    fireEvent(screen.getByTestId('bar', { includeHiddenElements: true }), 'layout');

    expect(screen.UNSAFE_getByType(Toast).parent).toHaveStyle({ maxHeight: expectedMaxHeight });
});

test.each([
    ['opens another screen', 'Settings', 'button'],
    ['switches the mode', 'Letters', 'radio'],
])('a toast is dismissed when the user %s', async (description, name, role) => {
    const { user } = await renderApp();
    await act(async () => showErrorToast('That failed'));
    const hideSpy = jest.spyOn(Toast, 'hide');

    await pressControl(user, name, role);

    await waitFor(() => expect(screen.queryByText('That failed')).not.toBeOnTheScreen());
    // The library's own timeout does not call hide.
    expect(hideSpy).toHaveBeenCalledTimes(1);
});

test('a toast stays on the screen to which its cause navigates', async () => {
    await renderApp();
    const { navigation } = screen.UNSAFE_getByType(Home).props;
    const hideSpy = jest.spyOn(Toast, 'hide');

    await act(async () => {
        showBackdatedToast('Done');
        navigation.navigate(ROUTES.settings);
    });
    await screen.findByLabelText('App log');
    await runDueTimers();

    expect(hideSpy).not.toHaveBeenCalled();
});

test('Undo stays reachable after its screen closes', async () => {
    const onPress = jest.fn();
    const { user } = await renderApp();
    await pressControl(user, 'Settings');
    await act(async () => showBackdatedToast('Deleted', { label: 'Undo', onPress }));

    await pressControl(user, 'Back');
    await screen.findByRole('radio', { name: 'Letters' });
    await runDueTimers();
    fireEvent.press(screen.getByText('Undo'));

    expect(onPress).toHaveBeenCalledTimes(1);
});

test('Undo is dismissed when another screen opens over its own', async () => {
    const { user } = await renderApp();
    await act(async () => showBackdatedToast('Deleted', { label: 'Undo', onPress: jest.fn() }));
    const hideSpy = jest.spyOn(Toast, 'hide');

    await pressControl(user, 'Settings');

    await waitFor(() => expect(screen.queryByText('Undo')).not.toBeOnTheScreen());
    expect(hideSpy).toHaveBeenCalledTimes(1);
});

test('Undo that followed the user back is dismissed when another screen opens', async () => {
    const { user } = await renderApp();
    await pressControl(user, 'Your creations');
    await act(async () => showBackdatedToast('Deleted', { label: 'Undo', onPress: jest.fn() }));
    const hideSpy = jest.spyOn(Toast, 'hide');
    await pressControl(user, 'Back');

    await pressControl(user, 'Your creations');

    await waitFor(() => expect(screen.queryByText('Undo')).not.toBeOnTheScreen());
    expect(hideSpy).toHaveBeenCalledTimes(1);
});

test('hiding a toast that has been replaced leaves the new one', async () => {
    renderWithServices(<ToastHost />);
    const hideFirstToast = await act(async () => showToast('First'));
    await act(async () => showToast('Second'));

    act(hideFirstToast);

    expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('the validation error of an export is dismissed by the next edit', async () => {
    const showSpy = jest.spyOn(Toast, 'show');
    const { user } = await openTool(privacyMosaicTool);
    await pressControl(user, 'Export');
    const [{ text1: errorMessage }] = showSpy.mock.lastCall;
    expect(screen.getByText(errorMessage)).toBeOnTheScreen();

    await dragOnCanvas({ x: 0.2, y: 0.2 }, { x: 0.6, y: 0.6 });

    expect(screen.queryByText(errorMessage)).toBeNull();
});

describe('an action with shouldResume', () => {
    async function showUndoToast(message) {
        const onPress = jest.fn();
        await act(async () => showToast(message, { label: 'Undo', onPress, shouldResume: true }));
        return onPress;
    }

    test('shows again when the toast that replaced it is dismissed', async () => {
        renderWithServices(<ToastHost />);
        const onPress = await showUndoToast('Removed');
        const hideNewerToast = await act(async () => showErrorToast('That failed'));

        act(hideNewerToast);
        fireEvent.press(screen.getByText('Undo'));

        expect(onPress).toHaveBeenCalledTimes(1);
    });

    test('is shown once for each of two removals, latest first', async () => {
        renderWithServices(<ToastHost />);
        await showUndoToast('First removed');
        await showUndoToast('Second removed');

        fireEvent.press(screen.getByText('Undo'));
        expect(screen.getByText('First removed')).toBeOnTheScreen();
        fireEvent.press(screen.getByText('Undo'));

        expect(screen.queryByText('Undo')).toBeNull();
    });
});
