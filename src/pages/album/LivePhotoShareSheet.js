import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import BottomSheet from '~/components/overlays/BottomSheet';
import { useServices } from '~/global/ServicesContext';

const TEXTS_BY_FORMAT = {
    pairedMovie: {
        photoLabel: msg`Share as still photo`,
        hint: msg`A video plays anywhere. To send the Live Photo itself, share it from Photos.`,
    },
    motionPhoto: {
        photoLabel: msg`Share as motion photo`,
        hint: msg`A video plays anywhere. A motion photo holds the video and its sound too, but some apps show it as a still.`,
    },
};

/** Lists the two files of a live photo, because the system's share sheet takes one. */
export default function LivePhotoShareSheet({ onShareVideo, onSharePhoto, onDismiss }) {
    const { t } = useLingui();
    const { photoLabel, hint } = TEXTS_BY_FORMAT[useServices().photoLibrary.livePhotoFormat];

    function closeAndShare(shareFile) {
        onDismiss();
        shareFile();
    }

    return (
        <BottomSheet title={t`Share`} onDismiss={onDismiss}>
            <Text variant="bodyLarge">{t(hint)}</Text>
            <AppButton icon="movie-open-outline" label={t`Share as video`} onPress={() => closeAndShare(onShareVideo)} />
            <AppButton mode="tonal" icon="image-outline" label={t(photoLabel)} onPress={() => closeAndShare(onSharePhoto)} />
        </BottomSheet>
    );
}
