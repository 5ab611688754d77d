import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import AppList from '~/components/layout/AppList';
import { SPACING } from '~/global/theme';

function RowDivider() {
    return <Divider style={styles.divider} />;
}

/** An AppList for LetterSummaryRow items under a search field. */
export default function LetterRowList(listProps) {
    return (
        <View style={styles.list}>
            <AppList
                ItemSeparatorComponent={RowDivider}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                {...listProps}
            />
            <DoubleTapGuard key={listProps.data.length} />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    divider: { marginHorizontal: SPACING.lg },
});
