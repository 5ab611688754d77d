import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import AppButton from '~/components/controls/AppButton';
import BottomBar from '~/components/layout/BottomBar';
import LivePhotoPlayer from '~/components/media/LivePhotoPlayer';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import { useServices } from '~/global/ServicesContext';
import {
    hasSparseStartTimes,
    listSegmentFrameTimes,
    MAX_SEGMENT_SECONDS,
    resolveStillTime,
    snapSegment,
} from '~/media/video/timeline';

import Filmstrip from './Filmstrip';
import KeyFrameControl from './KeyFrameControl';
import SegmentControls from './SegmentControls';
import { useLivePhotoSave } from './useLivePhotoSave';

function SaveButton({ selection }) {
    const { t } = useLingui();
    const { startSave, cancelSave, isSaving, progress } = useLivePhotoSave();

    return (
        <>
            <AppButton
                icon="tray-arrow-down"
                label={t`Save live photo`}
                isBusy={isSaving}
                onPress={() => startSave(selection)}
            />
            {isSaving && (
                <ProgressSheet
                    title={t`Saving`}
                    label={t`Making your live photo…`}
                    fraction={progress}
                    onCancel={cancelSave}
                />
            )}
        </>
    );
}

// During a drag the preview shows the frame at the dragged handle.
function getPausedFrame(draggedHandle, frameTimes, stillTime) {
    const framesByHandle = {
        startTime: { time: frameTimes[0], caption: msg`First frame` },
        endTime: { time: frameTimes.at(-1), caption: msg`Last frame` },
    };
    return framesByHandle[draggedHandle] ?? { time: stillTime };
}

/** Lets the user choose a segment and a key frame of an open video, and save them. */
export default function LivePhotoEditor({ video }) {
    const { t } = useLingui();
    const { timeline } = video;
    const { colors } = useTheme();
    const { haptics } = useServices();
    const [segment, setSegment] = useState(() => snapSegment(timeline, { startTime: 0, endTime: MAX_SEGMENT_SECONDS }));
    const [selectedStillTime, setSelectedStillTime] = useState(null);
    const [draggedHandle, setDraggedHandle] = useState(null);
    const [isPaused, setIsPaused] = useState(useReducedMotion());
    const playheadTime = useSharedValue(0);

    const frameTimes = listSegmentFrameTimes(timeline, segment);
    const stillTime = resolveStillTime(timeline, segment, selectedStillTime);
    const pausedFrame = getPausedFrame(draggedHandle, frameTimes, stillTime);
    const isPlaying = !isPaused && draggedHandle === null;

    useEffect(() => {
        if (!isPlaying) {
            playheadTime.set(pausedFrame.time);
        }
    }, [isPlaying, pausedFrame.time, playheadTime]);

    function handleSegmentDrag(nextSegment) {
        if (nextSegment.startTime !== segment.startTime || nextSegment.endTime !== segment.endTime) {
            haptics.playSelection();
            setSegment(nextSegment);
        }
    }

    function selectKeyFrame(time) {
        setSelectedStillTime(time);
        setIsPaused(true);
    }

    return (
        <View style={[styles.editor, { backgroundColor: colors.canvas }]}>
            <LivePhotoPlayer
                uri={video.asset.uri}
                segment={segment}
                isPaused={!isPlaying}
                pausedTime={pausedFrame.time}
                pausedCaption={pausedFrame.caption && t(pausedFrame.caption)}
                onPausedChange={setIsPaused}
                onTimeUpdate={time => isPlaying && playheadTime.set(time)}
            />
            <BottomBar>
                <Filmstrip
                    video={video}
                    segment={segment}
                    stillTime={stillTime}
                    playheadTime={playheadTime}
                    onSegmentChange={handleSegmentDrag}
                    onHandleChange={setDraggedHandle}
                />
                {hasSparseStartTimes(timeline) && (
                    <Text variant="bodySmall" style={[styles.note, { color: colors.onSurfaceVariant }]}>
                        {t`Because of how this video is compressed, a live photo can only start at a mark.`}
                    </Text>
                )}
                <SegmentControls timeline={timeline} segment={segment} onChange={setSegment} />
                <KeyFrameControl frameTimes={frameTimes} stillTime={stillTime} onChange={selectKeyFrame} />
                <SaveButton selection={{ video, segment, stillTime }} />
            </BottomBar>
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { flex: 1 },
    note: { textAlign: 'center' },
});
