import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import Envelope from '~/components/letters/Envelope';
import { FONT_FAMILIES } from '~/global/fonts';
import { ICON_SIZES, LARGE_FONT_SCALE, RADII, SPACING } from '~/global/theme';
import CreationThumbnail from '~/pages/shared/CreationThumbnail';

import { describeItem } from './describeItem';
import ItemStatus, { formatItemStatus } from './ItemStatus';

const THUMBNAIL_SIZE = 60;

function ItemThumbnail({ recordsByKind: { letter, keptLetter, creation, doorList } }) {
    const { colors } = useTheme();
    const themeIds = letter ?? keptLetter;

    return (
        <View aria-hidden style={[styles.thumbnailFrame, { backgroundColor: colors.surfaceVariant }]}>
            {themeIds && <Envelope themeIds={themeIds} width={THUMBNAIL_SIZE} />}
            {creation && <CreationThumbnail creation={creation} style={styles.thumbnail} />}
            {doorList && <Icon source="clipboard-list-outline" size={ICON_SIZES.xl} color={colors.onSurfaceVariant} />}
        </View>
    );
}

export default function DeletedItemRow({ item, remainingDayCount, onOpen, onRestore }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const { title, summary, kindLabel } = describeItem(item);

    return (
        <View style={styles.row}>
            <Touchable
                aria-label={title}
                accessibilityHint={formatItemStatus(kindLabel, remainingDayCount)}
                onPress={onOpen}
                style={styles.details}
            >
                {fontScale <= LARGE_FONT_SCALE && <ItemThumbnail recordsByKind={item.recordsByKind} />}
                <View style={styles.text}>
                    <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    <Text variant="bodyMedium" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
                        {summary.split('\n', 1)[0]}
                    </Text>
                    <ItemStatus kindLabel={kindLabel} remainingDayCount={remainingDayCount} />
                </View>
            </Touchable>
            <AppIconButton icon="restore" label={t`Restore ${title}`} color={colors.primary} onPress={onRestore} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
    details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
    thumbnailFrame: {
        width: THUMBNAIL_SIZE + SPACING.md,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.md,
    },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
    text: { flex: 1, gap: SPACING.xs / 2 },
    title: { fontFamily: FONT_FAMILIES.heading, fontWeight: 'normal' },
});
