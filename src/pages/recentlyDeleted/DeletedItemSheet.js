import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import BottomSheet from '~/components/overlays/BottomSheet';
import ControlRow from '~/editor/controls/ControlRow';
import { RADII, SPACING } from '~/global/theme';
import CreationThumbnail from '~/pages/shared/CreationThumbnail';

import { describeItem } from './describeItem';
import ItemStatus from './ItemStatus';

const PREVIEW_HEIGHT = 200;
const MAX_SUMMARY_LINE_COUNT = 8;

/** Shows enough of a deleted item to decide between Restore and Delete now. */
export default function DeletedItemSheet({ item, remainingDayCount, onRestore, onDelete, onDismiss }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { title, summary, kindLabel, restoreHint } = describeItem(item);
    const { creation } = item.recordsByKind;

    return (
        <BottomSheet title={title} onDismiss={onDismiss}>
            <View style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>
                {creation && <CreationThumbnail creation={creation} style={styles.picture} />}
                <Text variant="bodyMedium" numberOfLines={MAX_SUMMARY_LINE_COUNT} style={creation && styles.caption}>
                    {summary}
                </Text>
            </View>
            <ItemStatus kindLabel={kindLabel} remainingDayCount={remainingDayCount} />
            {restoreHint && <Text variant="bodyMedium">{restoreHint}</Text>}
            <ControlRow>
                <AppButton mode="text" isDestructive label={t`Delete now`} onPress={onDelete} />
                <AppButton icon="restore" label={t`Restore`} onPress={onRestore} />
            </ControlRow>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    preview: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.md },
    picture: { height: PREVIEW_HEIGHT },
    caption: { textAlign: 'center' },
});
