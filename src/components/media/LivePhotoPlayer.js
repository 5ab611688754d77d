import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { Icon, Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import PlaybackButton from '~/components/controls/PlaybackButton';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES, SPACING } from '~/global/theme';

/**
 * Loops `segment` of the video at `uri`, muted at first. While `isPaused` it shows the frame at `pausedTime`, in seconds,
 * which `pausedCaption` names.
 */
export default function LivePhotoPlayer({ isPaused, pausedTime, pausedCaption, onPausedChange, ...playerProps }) {
    const { t } = useLingui();
    const { VideoPlayer } = useServices().video;
    const { colors } = useTheme();
    const [isMuted, setIsMuted] = useState(true);
    const isScreenFocused = useIsFocused();

    return (
        <View style={styles.player}>
            <View accessible role="img" aria-label={t`Live photo`} style={styles.picture}>
                <VideoPlayer
                    {...playerProps}
                    pausedTime={isPaused || !isScreenFocused ? pausedTime : null}
                    isMuted={isMuted}
                    style={styles.video}
                />
            </View>
            <View style={styles.toolbar}>
                <PlaybackButton isPaused={isPaused} onChange={onPausedChange} />
                <View style={styles.caption}>
                    <Icon
                        source={isPaused ? 'image-outline' : 'motion-play-outline'}
                        size={ICON_SIZES.md}
                        color={colors.onSurfaceVariant}
                    />
                    <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
                        {isPaused ? (pausedCaption ?? t`Key frame`) : t`Live`}
                    </Text>
                </View>
                <AppIconButton
                    icon={isMuted ? 'volume-off' : 'volume-high'}
                    label={isMuted ? t`Unmute` : t`Mute`}
                    onPress={() => setIsMuted(!isMuted)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    player: { flex: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
    picture: { flex: 1 },
    video: { position: 'absolute', width: '100%', height: '100%' },
    toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
