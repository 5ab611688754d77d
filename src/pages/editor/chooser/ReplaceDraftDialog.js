import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import AppDialog from '~/components/overlays/AppDialog';
import DraftThumbnail from '~/editor/session/DraftThumbnail';
import { formatDisplayTime } from '~/global/dates';

const THUMBNAIL_SIZE = 140;

/** Shows the draft of `edit`, and asks whether new photos may replace it. */
export default function ReplaceDraftDialog({ tool, edit, onReplace, onDismiss }) {
    const translateText = useTranslateText();
    const actions = (
        <>
            <AppButton isDestructive mode="text" label="Discard it" onPress={onReplace} />
            <AppButton label="Keep it" onPress={onDismiss} />
        </>
    );

    return (
        <AppDialog title="Discard your unfinished edit?" actions={actions} onDismiss={onDismiss}>
            <DraftThumbnail tool={tool} edit={edit} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
            <Text variant="bodyLarge">
                {`${translateText(tool.title)} still holds this edit from ${formatDisplayTime(edit.draft.updatedAt)}. Starting a new one discards it, and that can’t be undone.`}
            </Text>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    thumbnail: { alignSelf: 'center' },
});
