import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import StatusMessage from '~/components/status/StatusMessage';
import { formatDisplayTime } from '~/global/dates';
import { useServices } from '~/global/ServicesContext';
import { RADII } from '~/global/theme';
import { getPhotoStore } from '~/store/actions/unfinishedWork';

/** Offers `unfinishedWork` when its tool opens again. */
export default function ResumePrompt({ unfinishedWork, sourceCreation, onResume, onDiscard }) {
    const services = useServices();
    const [discardWork] = useAsyncAction('discardUnfinishedWork', onDiscard);
    const { photos, missingPhotoCount, updatedAt } = unfinishedWork;
    const fileName = photos[0]?.previewFileName;
    const photoUri = fileName && getPhotoStore(services, sourceCreation, fileName).getFileUri(fileName);
    const editedSentence = `You last changed it on ${formatDisplayTime(updatedAt)}.`;
    const missingSentence =
        'Your phone has since cleared photos from it to free space, so you’ll need to choose them again.';

    return (
        <StatusMessage
            icon="history"
            illustration={photoUri && <Image source={photoUri} alt="" cachePolicy="memory" style={styles.photo} />}
            title="You have an unfinished edit"
            body={missingPhotoCount > 0 ? `${editedSentence} ${missingSentence}` : editedSentence}
        >
            <AppButton label="Carry on editing" onPress={onResume} />
            <AppButton isDestructive mode="text" label="Discard and start again" onPress={discardWork} />
        </StatusMessage>
    );
}

const styles = StyleSheet.create({
    photo: { width: '60%', aspectRatio: 1, borderRadius: RADII.lg },
});
