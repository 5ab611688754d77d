import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { RADII } from '~/global/theme';

/** A row of `buttons`, each `{ icon, label, value }` with a `msg` label. `onPress` receives the value. */
export default function IconButtonGroup({ buttons, onPress }) {
    const { t } = useLingui();
    const { colors } = useTheme();

    return (
        <View style={[styles.group, { backgroundColor: colors.surfaceVariant }]}>
            {buttons.map(({ icon, label, value }) => (
                <AppIconButton key={icon} icon={icon} label={t(label)} onPress={() => onPress(value)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', borderRadius: RADII.full },
});
