import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } from 'expo-apple-authentication';

import AppleSignInButton from '../AppleSignInButton';

test.each([
    [false, AppleAuthenticationButtonStyle.BLACK],
    [true, AppleAuthenticationButtonStyle.WHITE],
])('with isDark %s the native button has the buttonStyle %i', (isDark, buttonStyle) => {
    render(<AppleSignInButton isDark={isDark} />);

    expect(screen.root.props).toMatchObject({ buttonStyle, buttonType: AppleAuthenticationButtonType.CONTINUE });
});

test("the native button's event calls onPress", () => {
    const onPress = jest.fn();
    render(<AppleSignInButton onPress={onPress} />);

    fireEvent(screen.root, 'buttonPress');

    expect(onPress).toHaveBeenCalledTimes(1);
});
