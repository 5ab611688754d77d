import { StyleSheet, View } from 'react-native';

import AppIconButton from '~/components/controls/AppIconButton';
import TimeField from '~/components/forms/TimeField';
import { useEditor, useParam } from '~/editor/session/editorContext';

const INITIAL_PICKER_TIME = '19:00';

/** The optional start time of the event. */
export default function StartTimeField() {
    const { session } = useEditor();
    const time = useParam('time');
    const changeTime = nextTime => session.updateParams({ time: nextTime });

    return (
        <View style={styles.row}>
            <TimeField
                label="Starts"
                isoTime={time ?? INITIAL_PICKER_TIME}
                valueText={time ?? 'No time'}
                onChange={changeTime}
                style={styles.field}
            />
            {time && <AppIconButton icon="close" label="Remove the start time" onPress={() => changeTime(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    field: { flex: 1 },
});
