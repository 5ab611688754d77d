import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import AppList from '~/components/layout/AppList';
import { SPACING } from '~/global/theme';

function RowDivider() {
    return <Divider style={styles.divider} />;
}

/** An AppList for LetterSummaryRow items under a search field. */
export default function LetterRowList(listProps) {
    return (
        <AppList
            ItemSeparatorComponent={RowDivider}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    divider: { marginHorizontal: SPACING.lg },
});
