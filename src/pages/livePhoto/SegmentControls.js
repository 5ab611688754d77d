import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { RADII, SPACING } from '~/global/theme';
import { listSegmentEndTimes, moveSegment } from '~/media/video/timeline';

// A video can have a valid start and end at every frame, which would take too many presses.
const MIN_STEP_SECONDS = 0.19;

function TimeStepper({ label, seconds, time, times, previousButton, nextButton, onChange }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const roundedSeconds = seconds.toFixed(1);
    const valueText = t`${roundedSeconds} s`;
    const previousTime = times.findLast(candidate => candidate <= time - MIN_STEP_SECONDS) ?? times[0];
    const nextTime = times.find(candidate => candidate >= time + MIN_STEP_SECONDS) ?? times.at(-1);
    useAnnouncement(`${label} ${valueText}`);

    return (
        <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
            <AppIconButton {...previousButton} isDisabled={previousTime === time} onPress={() => onChange(previousTime)} />
            <View accessible role="status" aria-live="polite" aria-label={`${label} ${valueText}`} style={styles.caption}>
                <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
                    {label}
                </Text>
                <Text variant="titleSmall" style={styles.value}>
                    {valueText}
                </Text>
            </View>
            <AppIconButton {...nextButton} isDisabled={nextTime === time} onPress={() => onChange(nextTime)} />
        </View>
    );
}

/** Shows a segment's start and length, with buttons that step through their valid values. */
export default function SegmentControls({ timeline, segment, onChange }) {
    const { t } = useLingui();
    const { startTime, endTime } = segment;

    return (
        <View style={styles.row}>
            <TimeStepper
                label={t({ message: 'Start', context: 'video segment' })}
                seconds={startTime}
                time={startTime}
                times={timeline.startTimes}
                previousButton={{ icon: 'chevron-left', label: t`Start earlier` }}
                nextButton={{ icon: 'chevron-right', label: t`Start later` }}
                onChange={time => onChange(moveSegment(timeline, segment, time))}
            />
            <TimeStepper
                label={t({ message: 'Length', context: 'video segment' })}
                seconds={endTime - startTime}
                time={endTime}
                times={listSegmentEndTimes(timeline, startTime)}
                previousButton={{ icon: 'minus', label: t`Shorter` }}
                nextButton={{ icon: 'plus', label: t`Longer` }}
                onChange={time => onChange({ startTime, endTime: time })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
    stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', minWidth: '45%', borderRadius: RADII.md },
    caption: { flexGrow: 1, alignItems: 'center' },
    value: { fontVariant: ['tabular-nums'] },
});
