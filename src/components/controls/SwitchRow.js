import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';

/** A switch after `children`, its visible caption, which also toggles it. Screen readers get `label` and `hint` instead. */
export default function SwitchRow({ label, hint, isOn, onChange, style, children }) {
    return (
        <View style={[styles.row, style]}>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!isOn)} style={styles.caption}>
                {children}
            </Pressable>
            <Switch
                accessibilityLabel={label}
                accessibilityHint={hint}
                value={isOn}
                hitSlop={SPACING.md}
                onValueChange={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    caption: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
});
