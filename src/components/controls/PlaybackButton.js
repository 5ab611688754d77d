import { useLingui } from '@lingui/react/macro';

import AppIconButton from './AppIconButton';

/** Plays or pauses an animation. `onChange` receives the next `isPaused`. */
export default function PlaybackButton({ isPaused, onChange, style }) {
    const { t } = useLingui();
    return (
        <AppIconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? t`Play` : t`Pause`}
            onPress={() => onChange(!isPaused)}
            style={style}
        />
    );
}
