import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { Text, useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import DiscardDraftDialog from '~/components/overlays/DiscardDraftDialog';
import DraftThumbnail from '~/editor/session/DraftThumbnail';
import { formatDisplayTime } from '~/global/dates';
import { translateText } from '~/global/locale';
import { RADII, SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { useProGate } from '~/navigation/useProGate';
import { listRecords } from '~/store/actions/collections';
import { creationCollection } from '~/store/reducers/collections';

import { useDraftEdits } from './useDraftEdits';

const THUMBNAIL_SIZE = 56;
const COLLAPSED_ROW_COUNT = 2;

function getDraftTitle({ tool, edit: { document, sourceCreation } }) {
    const toolTitle = translateText(tool.title);
    const itemCount = document.items.length;
    if (itemCount > 1) {
        return msg`${toolTitle}, batch of ${itemCount}`;
    }
    return sourceCreation ? msg`${toolTitle}, new version` : toolTitle;
}

function DraftRow({ entry, onDiscard }) {
    const { t } = useLingui();
    const { tool, edit } = entry;
    const { updatedAt, expiresAt } = edit.draft;
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const runIfUnlocked = useProGate();
    const { colors } = useTheme();
    const title = translateText(getDraftTitle(entry));
    const time = formatDisplayTime(expiresAt ?? updatedAt);

    const [resumeDraft] = useAsyncAction('resumeDraft', async () => {
        // The editor takes the creation that it edits again from the store.
        if (edit.sourceCreation) {
            await dispatch(listRecords(creationCollection));
        }
        navigation.navigate(ROUTES.toolEditor, { toolId: tool.id, creationId: edit.sourceCreation?.id, shouldResume: true });
    });

    return (
        <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Touchable
                aria-label={t`Carry on with ${title}`}
                onPress={() => runIfUnlocked(tool, resumeDraft)}
                style={styles.row}
            >
                <DraftThumbnail tool={tool} edit={edit} size={THUMBNAIL_SIZE} />
                <View aria-hidden style={styles.fill}>
                    <Text variant="titleSmall">{title}</Text>
                    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                        {expiresAt ? t`Kept until ${time}` : time}
                    </Text>
                </View>
            </Touchable>
            <AppIconButton
                icon="trash-can-outline"
                label={t`Discard ${title}`}
                color={colors.onSurfaceVariant}
                onPress={onDiscard}
            />
        </View>
    );
}

/** The editor drafts. It renders nothing until they are read, so Home's first frame does not wait for them. */
export default function DraftList() {
    const { t } = useLingui();
    const { entries, discardEntry } = useDraftEdits();
    const [isExpanded, setIsExpanded] = useState(false);
    const [entryToDiscard, setEntryToDiscard] = useState(null);
    const draftCount = entries.length;

    async function confirmDiscard() {
        await discardEntry(entryToDiscard);
        setEntryToDiscard(null);
    }

    if (draftCount === 0) {
        return null;
    }
    return (
        <View style={styles.list}>
            <View style={styles.header}>
                <Text variant="titleLarge" role="heading" style={styles.fill}>
                    {t`Unfinished`}
                </Text>
                {draftCount > COLLAPSED_ROW_COUNT && (
                    <AppButton
                        mode="text"
                        label={isExpanded ? t`Show fewer` : t`Show all ${draftCount}`}
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </View>
            {(isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT)).map(entry => (
                <DraftRow key={entry.edit.draftId} entry={entry} onDiscard={() => setEntryToDiscard(entry)} />
            ))}
            {entryToDiscard && <DiscardDraftDialog onConfirm={confirmDiscard} onDismiss={() => setEntryToDiscard(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.sm },
    header: { flexDirection: 'row', alignItems: 'center' },
    card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs, borderWidth: 1, borderRadius: RADII.md },
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
    fill: { flex: 1 },
});
