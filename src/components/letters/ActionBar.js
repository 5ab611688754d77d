import { StyleSheet, View } from 'react-native';

import AppButton from '~/components/controls/AppButton';
import BottomBar from '~/components/layout/BottomBar';
import { SPACING } from '~/global/theme';

/** The buttons under a letter or a list. Each action is the props of an AppButton, and `secondaryAction` is optional. */
export default function ActionBar({ secondaryAction, primaryAction }) {
    return (
        <BottomBar>
            <View style={styles.row}>
                {secondaryAction && <AppButton mode="tonal" style={styles.button} {...secondaryAction} />}
                <AppButton style={styles.button} {...primaryAction} />
            </View>
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1, minWidth: '40%' },
});
