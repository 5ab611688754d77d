import { useState } from 'react';
import { useLingui } from '@lingui/react/macro';

import AppIconButton from '~/components/controls/AppIconButton';

import FormTextField from './FormTextField';

/** The `password` field of a react-hook-form `control`, with a button that reveals its text. */
export default function PasswordField({ isNewPassword = false, ...fieldProps }) {
    const { t } = useLingui();
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        <FormTextField
            name="password"
            label={t`Password`}
            autoCapitalize="none"
            autoComplete={isNewPassword ? 'new-password' : 'current-password'}
            autoCorrect={false}
            secureTextEntry={!isRevealed}
            accessory={
                <AppIconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    label={isRevealed ? t`Hide password` : t`Show password`}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            }
            {...fieldProps}
        />
    );
}
