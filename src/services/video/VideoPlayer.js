import { useEffect } from 'react';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

import { subscribeToForeground } from '~/global/subscribeToForeground';

import { getSeekTime } from './getSeekTime';

const TIME_UPDATE_INTERVAL_SECONDS = 1 / 30;

function configurePlayer(player) {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    // The default on iOS stops the user's music, also for a muted video.
    player.audioMixingMode = 'auto';
}

function setMuted(player, isMuted) {
    player.muted = isMuted;
}

function playFrom(player, time) {
    player.currentTime = getSeekTime(time);
    player.play();
}

function pauseAt(player, time) {
    player.pause();
    player.currentTime = getSeekTime(time);
}

/** Loops `segment` of the video at `uri`, or shows the frame at `pausedTime` unless that is null. Times are in seconds. */
export default function VideoPlayer({ uri, segment: { startTime, endTime }, pausedTime, isMuted, onTimeUpdate, style }) {
    const player = useVideoPlayer(uri, configurePlayer);
    const isPlaying = pausedTime === null;

    useEffect(() => setMuted(player, isMuted), [player, isMuted]);

    useEffect(() => {
        if (pausedTime !== null) {
            pauseAt(player, pausedTime);
            return undefined;
        }
        playFrom(player, startTime);
        // The player pauses itself in the background and does not resume.
        return subscribeToForeground(() => player.play());
    }, [player, pausedTime, startTime]);

    useEventListener(player, 'playToEnd', () => isPlaying && playFrom(player, startTime));
    useEventListener(player, 'timeUpdate', ({ currentTime }) => {
        if (isPlaying && currentTime >= endTime - TIME_UPDATE_INTERVAL_SECONDS) {
            playFrom(player, startTime);
        }
        onTimeUpdate?.(currentTime);
    });

    return (
        <VideoView
            player={player}
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            // Android's default SurfaceView ignores the opacity and clipping of screen transitions.
            surfaceType="textureView"
            style={style}
        />
    );
}
