import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import LockBadge, { getLockableLabel } from '~/components/controls/LockBadge';
import Touchable from '~/components/controls/Touchable';
import Envelope from '~/components/letters/Envelope';
import PaperPreview from '~/components/letters/PaperPreview';
import StationerySet from '~/components/letters/StationerySet';
import { THEME_TITLES } from '~/components/letters/themeTitles';
import { RADII, SPACING } from '~/global/theme';
import { selectIsItemLocked } from '~/store/reducers/account';

const BORDER_WIDTH = 2;
const PREVIEWS_BY_FIELD_NAME = { envelopeId: Envelope, paletteId: StationerySet, stationeryId: PaperPreview };

/** One choice in a picker, previewed together with the letter's other `themeIds`. */
export default function ThemeOption({ fieldName, theme, themeIds, width, onPress }) {
    const { t } = useLingui();
    const title = t(THEME_TITLES[theme.id]);
    const { colors } = useTheme();
    const isLocked = useSelector(state => selectIsItemLocked(state, theme));
    const isSelected = themeIds[fieldName] === theme.id;
    const Preview = PREVIEWS_BY_FIELD_NAME[fieldName];

    return (
        <Touchable
            role="radio"
            aria-label={getLockableLabel(title, isLocked)}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, { width, borderColor: isSelected ? colors.primary : 'transparent' }]}
        >
            <View>
                <Preview themeIds={{ ...themeIds, [fieldName]: theme.id }} width={width - 2 * (SPACING.sm + BORDER_WIDTH)} />
                {isLocked && <LockBadge isCompact style={styles.badge} />}
            </View>
            <Text variant="labelMedium" style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: { gap: SPACING.sm, padding: SPACING.sm, borderWidth: BORDER_WIDTH, borderRadius: RADII.md },
    badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
    title: { textAlign: 'center' },
});
