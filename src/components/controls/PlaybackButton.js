import AppIconButton from './AppIconButton';

/** Plays or pauses an animation. `onChange` receives the next `isPaused`. */
export default function PlaybackButton({ isPaused, onChange, style }) {
    return (
        <AppIconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play' : 'Pause'}
            onPress={() => onChange(!isPaused)}
            style={style}
        />
    );
}
