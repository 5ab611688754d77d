import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import AppIconButton from '~/components/controls/AppIconButton';
import TimeField from '~/components/forms/TimeField';
import { useEditor, useParam } from '~/editor/session/editorContext';
import { formatClockTime } from '~/global/dates';

const INITIAL_PICKER_TIME = '19:00';

/** The optional start time of the event. */
export default function StartTimeField() {
    const { t } = useLingui();
    const { session } = useEditor();
    const time = useParam('time');
    const changeTime = nextTime => session.updateParams({ time: nextTime });

    return (
        <View style={styles.row}>
            <TimeField
                label={t`Starts`}
                isoTime={time ?? INITIAL_PICKER_TIME}
                valueText={time ? formatClockTime(`2000-01-01T${time}`) : t`No time`}
                onChange={changeTime}
                style={styles.field}
            />
            {time && <AppIconButton icon="close" label={t`Remove the start time`} onPress={() => changeTime(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    field: { flex: 1 },
});
