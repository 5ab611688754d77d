import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AppIconButton from '~/components/controls/AppIconButton';
import RecentlyDeletedButton from '~/components/controls/RecentlyDeletedButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import RenderErrorBoundary from '~/components/status/RenderErrorBoundary';
import { logError } from '~/global/logger';
import { SPACING } from '~/global/theme';
import { dismissToast } from '~/global/toast';
import { ROUTES } from '~/navigation/routes';
import { updateSettings } from '~/store/actions/settings';
import { selectSettings } from '~/store/reducers/settings';

import ToolGrid from './ToolGrid';

const HOME_MODES = [
    { id: 'creative', title: msg`Creative`, icon: 'palette-outline' },
    { id: 'letters', title: msg`Letters`, icon: 'email-outline' },
];

/** The mode switch over the tool grid or over `LettersMode`, the component that the letters area supplies. */
export default function Home({ navigation, LettersMode }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { homeMode } = useSelector(selectSettings);
    const headerStyle = { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    const openSettings = () => navigation.navigate(ROUTES.settings);

    function selectMode(modeId) {
        dismissToast();
        dispatch(updateSettings({ homeMode: modeId })).catch(error => logError('updateSettings', error));
    }

    return (
        <View style={styles.screen}>
            <View style={[styles.header, headerStyle]}>
                <View style={styles.titleRow}>
                    <Text variant="headlineMedium" role="heading" allowFontScaling={false} style={styles.title}>
                        Deckle
                    </Text>
                    {homeMode === 'letters' && <RecentlyDeletedButton />}
                    <AppIconButton
                        icon="image-multiple-outline"
                        label={t`Your creations`}
                        onPress={() => navigation.navigate(ROUTES.album)}
                    />
                    <AppIconButton icon="cog-outline" label={t`Settings`} onPress={openSettings} />
                </View>
                <SegmentedControl
                    label={t`Mode`}
                    options={HOME_MODES}
                    selectedId={homeMode}
                    onSelect={selectMode}
                    style={styles.modeSwitch}
                />
            </View>
            {/* The mode is stored, so the switch has to outlive a mode that fails to render. */}
            <RenderErrorBoundary key={homeMode} onOpenSettings={openSettings}>
                {homeMode === 'letters' ? <LettersMode /> : <ToolGrid />}
            </RenderErrorBoundary>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: { borderBottomWidth: StyleSheet.hairlineWidth },
    titleRow: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
    title: { flex: 1 },
    modeSwitch: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
