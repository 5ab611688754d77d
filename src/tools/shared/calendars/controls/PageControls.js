import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlHint from '~/editor/controls/ControlHint';
import SwitchControl from '~/editor/controls/SwitchControl';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';
import { RADII, SPACING } from '~/global/theme';

import CoverTitleControl from './CoverTitleControl';

const PAPER_SIZES = [
    { id: 'a4', title: 'A4' },
    { id: 'a3', title: 'A3' },
    { id: 'letter', title: msg`US Letter` },
];
const SWITCHES = [
    { name: 'hasCover', label: msg({ message: 'Cover', context: 'first page' }) },
    { name: 'hasWeekNumbers', label: msg`Week numbers` },
    { name: 'hasLunarDates', label: msg`Lunar dates` },
    { name: 'hasSolarTerms', label: msg`Solar terms` },
];

/** Chooses the paper and the optional parts of the calendar. */
export default function PageControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const { colors } = useTheme();
    const hasCover = useParam('hasCover');
    const hasChineseDates = useEditorState(({ params }) => params.hasLunarDates || params.hasSolarTerms);

    // A new cover is shown. Without it each month is one page earlier, and the month on screen stays.
    function toggleCover(isOn) {
        session.updateParams({ hasCover: isOn });
        session.updateView({ pageIndex: isOn ? 0 : Math.max(0, session.getState().view.pageIndex - 1) });
    }

    return (
        <>
            <ChoiceControl name="paperSize" label={t`Paper`} options={PAPER_SIZES} />
            <View style={styles.switches}>
                {SWITCHES.map(({ name, label }) => (
                    <View key={name} style={[styles.switchTile, { borderColor: colors.outlineVariant }]}>
                        <SwitchControl name={name} label={label} onChange={name === 'hasCover' ? toggleCover : undefined} />
                    </View>
                ))}
            </View>
            {hasChineseDates && <ControlHint text={t`Lunar dates and solar terms are China’s.`} />}
            {hasCover && <CoverTitleControl />}
        </>
    );
}

const styles = StyleSheet.create({
    switches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    switchTile: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACING.sm, borderWidth: 1, borderRadius: RADII.md },
});
