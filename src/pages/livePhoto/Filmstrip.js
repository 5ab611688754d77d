import { useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GUIDE_OUTLINE_STYLE } from '~/components/controls/guideStyles';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { hasSparseStartTimes } from '~/media/video/timeline';

import { createTrimGesture } from './createTrimGesture';

const STRIP_HEIGHT = 56;
const HANDLE_WIDTH = ICON_SIZES.sm;
const START_MARK_SIZE = 12;
const SELECTION_BORDER_WIDTH = 3;
// The gesture covers the bar's padding too, which enlarges the target of a handle at either end.
const STRIP_INSET = SPACING.lg + HANDLE_WIDTH;

function Handle({ icon }) {
    const { colors } = useTheme();

    return (
        <View style={[styles.handle, { backgroundColor: colors.primary }]}>
            <Icon source={icon} size={ICON_SIZES.sm} color={colors.onPrimary} />
        </View>
    );
}

function StartMarks({ startTimes, pointsPerSecond }) {
    const { colors } = useTheme();

    return (
        <View style={styles.startMarks}>
            {startTimes.map(time => (
                <View key={time} style={[styles.startMark, { left: time * pointsPerSecond }]}>
                    <Icon source="triangle" size={START_MARK_SIZE} color={colors.primary} />
                </View>
            ))}
        </View>
    );
}

/**
 * Shows the whole video with `segment` between two handles, and a playhead at the shared value `playheadTime`. During a drag
 * `onHandleChange` receives 'startTime' or 'endTime', and then null. SegmentControls does the same without a drag.
 */
export default function Filmstrip({ video: { timeline, thumbnailUris }, segment, stillTime, playheadTime, ...callbacks }) {
    const { colors } = useTheme();
    const [{ gesture, setStrip }] = useState(createTrimGesture);
    const pointsPerSecond = (useWindowDimensions().width - 2 * STRIP_INSET) / timeline.duration;
    const startX = segment.startTime * pointsPerSecond;
    const endX = segment.endTime * pointsPerSecond;
    const selectionStyle = { left: startX - HANDLE_WIDTH, width: endX - startX + 2 * HANDLE_WIDTH };
    const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadTime.get() * pointsPerSecond }] }));

    useLayoutEffect(() => {
        const convertTimeToX = time => STRIP_INSET + time * pointsPerSecond;
        const convertXToTime = x => (x - STRIP_INSET) / pointsPerSecond;
        setStrip({ timeline, segment, convertTimeToX, convertXToTime, ...callbacks });
    });

    return (
        <GestureDetector gesture={gesture}>
            <View aria-hidden collapsable={false} testID="filmstrip" style={styles.gestureArea}>
                <View style={styles.strip}>
                    <View style={styles.thumbnails}>
                        {thumbnailUris.map(uri => (
                            <Image key={uri} source={uri} alt="" cachePolicy="none" style={styles.thumbnail} />
                        ))}
                        <View style={[styles.column, { width: startX, backgroundColor: colors.backdrop }]} />
                        <View style={[styles.column, { left: endX, right: 0, backgroundColor: colors.backdrop }]} />
                    </View>
                    <Animated.View style={[styles.column, GUIDE_OUTLINE_STYLE, styles.playhead, playheadStyle]} />
                    <View style={[styles.column, styles.selection, selectionStyle]}>
                        <Handle icon="chevron-left" />
                        <View style={[styles.selectionBorder, { borderColor: colors.primary }]} />
                        <Handle icon="chevron-right" />
                    </View>
                    <View
                        style={[styles.stillMark, { left: stillTime * pointsPerSecond, backgroundColor: colors.onSurface }]}
                    />
                </View>
                {hasSparseStartTimes(timeline) && (
                    <StartMarks startTimes={timeline.startTimes} pointsPerSecond={pointsPerSecond} />
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    gestureArea: { marginHorizontal: -SPACING.lg, paddingHorizontal: STRIP_INSET, paddingTop: SPACING.md },
    strip: { height: STRIP_HEIGHT, pointerEvents: 'none' },
    thumbnails: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    thumbnail: { flex: 1 },
    column: { position: 'absolute', top: 0, bottom: 0 },
    playhead: { marginVertical: SELECTION_BORDER_WIDTH, marginLeft: -GUIDE_OUTLINE_STYLE.borderWidth },
    selection: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.sm },
    selectionBorder: { flex: 1, borderTopWidth: SELECTION_BORDER_WIDTH, borderBottomWidth: SELECTION_BORDER_WIDTH },
    handle: { width: HANDLE_WIDTH, justifyContent: 'center' },
    startMarks: { height: START_MARK_SIZE, marginTop: SPACING.xs, pointerEvents: 'none' },
    startMark: { position: 'absolute', marginLeft: -START_MARK_SIZE / 2 },
    stillMark: {
        position: 'absolute',
        top: -SPACING.md,
        width: SPACING.sm,
        height: SPACING.sm,
        marginLeft: -SPACING.sm / 2,
        borderRadius: RADII.full,
    },
});
