import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } from 'expo-apple-authentication';

import AppleSignInButton from '../AppleSignInButton';

test.each([
    [false, AppleAuthenticationButtonStyle.BLACK],
    [true, AppleAuthenticationButtonStyle.WHITE],
])('with isDark %s the native button has the buttonStyle %i', (isDark, buttonStyle) => {
    render(<AppleSignInButton isDark={isDark} />);

    expect(screen.root.props).toMatchObject({ buttonStyle, buttonType: AppleAuthenticationButtonType.CONTINUE });
});
