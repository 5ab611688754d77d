import { StyleSheet, View } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import { FONT_FAMILIES } from '~/global/fonts';
import { MAX_FONT_SCALES } from '~/global/theme';
import { splitCountdown } from '~/letters/countdown';

const UNIT_LABELS = {
    day: count => msg({ message: plural(count, { one: 'day', other: 'days' }) }),
    hour: count => msg({ message: plural(count, { one: 'hour', other: 'hours' }) }),
    minute: count => msg({ message: plural(count, { one: 'minute', other: 'minutes' }) }),
    second: count => msg({ message: plural(count, { one: 'second', other: 'seconds' }) }),
};

/** Shows `remainingMs` as days, hours, minutes and seconds. */
export default function Countdown({ remainingMs }) {
    const { t } = useLingui();
    const { colors } = useTheme();

    return (
        <View accessible role="timer" style={styles.row}>
            {Object.entries(splitCountdown(remainingMs)).map(([unit, count]) => (
                <View key={unit} style={styles.cell}>
                    <Text variant="displaySmall" maxFontSizeMultiplier={MAX_FONT_SCALES.header} style={styles.text}>
                        {count}
                    </Text>
                    <Text
                        variant="bodyLarge"
                        maxFontSizeMultiplier={MAX_FONT_SCALES.header}
                        style={[styles.text, { color: colors.onSurfaceVariant }]}
                    >
                        {t(UNIT_LABELS[unit](count))}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: { flex: 1, alignItems: 'center' },
    text: { fontFamily: FONT_FAMILIES.letter, fontVariant: ['lining-nums', 'tabular-nums'] },
});
