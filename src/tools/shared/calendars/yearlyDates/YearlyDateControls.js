import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import RecordLoader from '~/components/status/RecordLoader';
import ControlLabel from '~/editor/controls/ControlLabel';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { formatIsoDate } from '~/global/dates';
import { ICON_SIZES, SPACING } from '~/global/theme';
import { yearlyDateCollection } from '~/store/reducers/collections';

import { selectShownPage } from '../calendarPage';
import { describeRecurrence } from './describeRecurrence';
import { listSelectableDates } from './storedDates';
import { useYearlyDateActions } from './useYearlyDateActions';

function YearlyDateRow({ yearlyDate, isIncluded, isStored }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { openDate, setDateIncluded } = useYearlyDateActions();
    const { title } = yearlyDate;
    const details = [describeRecurrence(yearlyDate), ...(isStored ? [] : [t`This calendar only`])];

    return (
        <View style={styles.row}>
            <Touchable
                role="checkbox"
                aria-label={[yearlyDate.title, ...details].join(', ')}
                aria-checked={isIncluded}
                onPress={() => setDateIncluded(yearlyDate, !isIncluded)}
                style={[styles.row, styles.fill]}
            >
                <Icon
                    source={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    size={ICON_SIZES.lg}
                    color={isIncluded ? colors.primary : colors.onSurfaceVariant}
                />
                <View style={styles.fill}>
                    <Text variant="titleSmall">{title}</Text>
                    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                        {details.join(' · ')}
                    </Text>
                </View>
            </Touchable>
            <AppIconButton icon="pencil-outline" label={t`Edit ${title}`} onPress={() => openDate(yearlyDate)} />
        </View>
    );
}

/** Lists the yearly dates, each with a tick that puts it on this calendar. */
export default function YearlyDateControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const { openNewDate } = useYearlyDateActions();
    const params = useEditorState(state => state.params);
    const records = useSelector(yearlyDateCollection.selectAll);

    return (
        <RecordLoader collection={yearlyDateCollection}>
            <View style={styles.row}>
                <ControlLabel text={t`Tap a day to add a birthday or another yearly date.`} />
                <AppButton
                    mode="tonal"
                    icon="plus"
                    label={t`Add date`}
                    onPress={() => openNewDate(formatIsoDate(selectShownPage(session.getState()).monthStart))}
                />
            </View>
            {listSelectableDates(records, params).map(({ yearlyDate, isIncluded, isStored }) => (
                <YearlyDateRow key={yearlyDate.id} yearlyDate={yearlyDate} isIncluded={isIncluded} isStored={isStored} />
            ))}
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    fill: { flex: 1 },
});
