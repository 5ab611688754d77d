import { useState } from 'react';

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
    title: 'Make a photo that moves',
    body: `Choose a video of up to ${MAX_VIDEO_SECONDS} seconds and keep its best moment, with its sound and without its location.`,
};

export default function LivePhoto() {
    const [errorMessage, setErrorMessage] = useState(null);
    const { video, isPicking, pickVideo } = usePickedVideo(showError);

    function showError({ title, body }) {
        if (video) {
            showErrorToast(`${title}. ${body}`);
        } else {
            setErrorMessage({ icon: 'video-off-outline', title, body });
        }
    }

    return (
        <>
            <ScreenHeader title="Live Photo">
                {video && (
                    <AppIconButton
                        icon="movie-open-plus-outline"
                        label="Choose another video"
                        isBusy={isPicking}
                        onPress={pickVideo}
                    />
                )}
            </ScreenHeader>
            {video ? (
                <LivePhotoEditor key={video.asset.uri} video={video} />
            ) : (
                <StatusMessage {...(errorMessage ?? INTRODUCTION)}>
                    <AppButton
                        icon="movie-open-outline"
                        label={errorMessage ? 'Choose another video' : 'Choose a video'}
                        isBusy={isPicking}
                        onPress={pickVideo}
                    />
                </StatusMessage>
            )}
        </>
    );
}
