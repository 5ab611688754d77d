import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import DateControl from '~/editor/controls/DateControl';
import SwitchControl from '~/editor/controls/SwitchControl';
import { useEditor } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';

export const DATE_TAB = { id: 'date', title: msg`Date`, icon: 'calendar-blank-outline', content: <PrintDateControls /> };

function PrintDateControls() {
    const { t } = useLingui();
    const { session } = useEditor();

    return (
        <View style={styles.row}>
            <View style={styles.field}>
                <DateControl
                    name="date"
                    label={t`Date`}
                    onChange={date => session.updateParams({ date, isDateShown: true })}
                />
            </View>
            <SwitchControl name="isDateShown" label={t`Show date`} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.md },
    field: { flexGrow: 1 },
});
