import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import ScreenHeader from '~/components/layout/ScreenHeader';
import StatusMessage from '~/components/status/StatusMessage';
import { showErrorToast } from '~/global/toast';
import { MAX_VIDEO_SECONDS } from '~/media/video/inspectVideo';

import FrameStack from './FrameStack';
import LivePhotoEditor from './LivePhotoEditor';
import { usePickedVideo } from './usePickedVideo';

const INTRODUCTION = {
    illustration: <FrameStack />,
    title: msg`Make a photo that moves`,
    body: msg`Choose a video of up to ${MAX_VIDEO_SECONDS} seconds and keep its best moment, with its sound and without its location.`,
};

export default function LivePhoto() {
    const { t } = useLingui();
    const [errorMessage, setErrorMessage] = useState(null);
    const { video, isPicking, pickVideo } = usePickedVideo(showError);
    const status = errorMessage ?? INTRODUCTION;

    function showError(message) {
        if (video) {
            const [title, body] = [t(message.title), t(message.body)];
            showErrorToast(msg`${title}. ${body}`);
        } else {
            setErrorMessage({ icon: 'video-off-outline', ...message });
        }
    }

    return (
        <>
            <ScreenHeader title={t`Live Photo`}>
                {video && (
                    <AppIconButton
                        icon="movie-open-plus-outline"
                        label={t`Choose another video`}
                        isBusy={isPicking}
                        onPress={pickVideo}
                    />
                )}
            </ScreenHeader>
            {video ? (
                <LivePhotoEditor key={video.asset.uri} video={video} />
            ) : (
                <StatusMessage {...status} title={t(status.title)} body={t(status.body)}>
                    <AppButton
                        icon="movie-open-outline"
                        label={errorMessage ? t`Choose another video` : t`Choose a video`}
                        isBusy={isPicking}
                        onPress={pickVideo}
                    />
                </StatusMessage>
            )}
        </>
    );
}
