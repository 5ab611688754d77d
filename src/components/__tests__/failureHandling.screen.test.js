import { Text } from 'react-native';
import { act, renderHook, screen, userEvent } from '@testing-library/react-native';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import ToastHost from '~/components/overlays/ToastHost';
import RenderErrorBoundary from '~/components/status/RenderErrorBoundary';
import { AppError } from '~/errors/AppError';

import { renderWithServices } from '../../../test/renderWithServices';

afterEach(() => jest.restoreAllMocks());

test('two calls before an action ends run it once', async () => {
    const action = jest.fn(async () => {});
    const { result } = renderHook(() => useAsyncAction('save', action));
    const [runAction] = result.current;

    await act(() => Promise.all([runAction(), runAction()]));

    expect(action).toHaveBeenCalledTimes(1);
});

test('a failure shows the user message of its error code', async () => {
    renderWithServices(<ToastHost />);

    act(() => reportFailure('save', new AppError('disk-full', 'ENOSPC')));

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('the app renders again after a render error', async () => {
    // React reports every caught render error on the console.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Content = jest.fn(() => {
        throw new Error('render failed');
    });
    renderWithServices(
        <RenderErrorBoundary>
            <Content />
        </RenderErrorBoundary>,
    );
    Content.mockReturnValue(<Text>Recovered</Text>);

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
