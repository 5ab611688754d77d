import { StyleSheet, View } from 'react-native';

import DateControl from '~/editor/controls/DateControl';
import SwitchControl from '~/editor/controls/SwitchControl';
import { useEditor } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';

export const DATE_TAB = { id: 'date', title: 'Date', icon: 'calendar-blank-outline', content: <PrintDateControls /> };

function PrintDateControls() {
    const { session } = useEditor();

    return (
        <View style={styles.row}>
            <View style={styles.field}>
                <DateControl name="date" label="Date" onChange={date => session.updateParams({ date, isDateShown: true })} />
            </View>
            <SwitchControl name="isDateShown" label="Show date" />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.md },
    field: { flexGrow: 1 },
});
