import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import AppDialog from '~/components/overlays/AppDialog';
import DraftThumbnail from '~/editor/session/DraftThumbnail';
import { formatDisplayTime } from '~/global/dates';

const THUMBNAIL_SIZE = 140;

/** Shows the draft of `edit`, and asks whether new photos may replace it. */
export default function ReplaceDraftDialog({ tool, edit, onReplace, onDismiss }) {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const toolTitle = translateText(tool.title);
    const time = formatDisplayTime(edit.draft.updatedAt);
    const actions = (
        <>
            <AppButton isDestructive mode="text" label={t`Discard it`} onPress={onReplace} />
            <AppButton label={t`Keep it`} onPress={onDismiss} />
        </>
    );

    return (
        <AppDialog title={t`Discard your unfinished edit?`} actions={actions} onDismiss={onDismiss}>
            <DraftThumbnail tool={tool} edit={edit} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
            <Text variant="bodyLarge">
                {t`${toolTitle} still holds this edit from ${time}. Starting a new one discards it, and that can’t be undone.`}
            </Text>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    thumbnail: { alignSelf: 'center' },
});
