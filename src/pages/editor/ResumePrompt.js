import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';

import AppButton from '~/components/controls/AppButton';
import DiscardDraftDialog from '~/components/overlays/DiscardDraftDialog';
import StatusMessage from '~/components/status/StatusMessage';
import { useDraftThumbnail } from '~/editor/session/DraftThumbnail';
import { formatDisplayTime } from '~/global/dates';

const THUMBNAIL_EDGE_PX = 640;

function describeDraft({ missingPhotoCount, updatedAt, expiresAt }) {
    const time = formatDisplayTime(updatedAt);
    if (missingPhotoCount > 0) {
        return msg`You last changed it on ${time}. Your phone has since cleared photos from it to free space, so you’ll need to choose them again.`;
    }
    const expiryTime = expiresAt && formatDisplayTime(expiresAt);
    return expiryTime
        ? msg`You last changed it on ${time}. It will be deleted on ${expiryTime}.`
        : msg`You last changed it on ${time}.`;
}

/** Offers the draft of `edit` when its tool opens again. */
export default function ResumePrompt({ tool, edit, onResume, onDiscard }) {
    const { t } = useLingui();
    const thumbnailUri = useDraftThumbnail(tool, edit, THUMBNAIL_EDGE_PX);
    const [isConfirming, setIsConfirming] = useState(false);
    const itemCount = edit.document.items.length;
    const thumbnail = (
        <Image
            source={thumbnailUri}
            alt={t`Your unfinished edit`}
            contentFit="contain"
            cachePolicy="none"
            style={styles.thumbnail}
        />
    );

    return (
        <StatusMessage
            icon="history"
            illustration={thumbnailUri === null ? undefined : thumbnail}
            title={itemCount > 1 ? t`You have an unfinished batch of ${itemCount}` : t`You have an unfinished edit`}
            body={t(describeDraft(edit.draft))}
        >
            <AppButton label={t`Carry on editing`} onPress={onResume} />
            <AppButton isDestructive mode="text" label={t`Discard and start again`} onPress={() => setIsConfirming(true)} />
            {isConfirming && <DiscardDraftDialog onConfirm={onDiscard} onDismiss={() => setIsConfirming(false)} />}
        </StatusMessage>
    );
}

const styles = StyleSheet.create({
    thumbnail: { width: '75%', aspectRatio: 1 },
});
