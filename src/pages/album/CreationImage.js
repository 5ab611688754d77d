import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { useReducedMotion } from 'react-native-reanimated';

import PlaybackButton from '~/components/PlaybackButton';
import ZoomableArea from '~/components/zoom/ZoomableArea';
import { INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';
import { useServices } from '~/global/ServicesContext';

import { getCreationFormat, getToolTitle } from './creationDetails';

/** A creation's output, zoomable. A GIF plays, and a PDF shows its first page. */
export default function CreationImage({ creation }) {
    const { mediaStore } = useServices();
    const [zoom, setZoom] = useState(INITIAL_ZOOM);
    const shouldReduceMotion = useReducedMotion();
    const [isPaused, setIsPaused] = useState(shouldReduceMotion);
    const format = getCreationFormat(creation);
    const shouldShowThumbnail = format === 'pdf' || (format === 'gif' && isPaused);

    // The view keeps its unzoomed size, because expo-image decodes the file again whenever that size changes.
    function renderImage({ x, y, width, height }) {
        const transform = [{ translateX: x }, { translateY: y }, { scale: zoom.scale }];
        return (
            <Image
                accessible
                alt={getToolTitle(creation.tool)}
                source={mediaStore.getFileUri(shouldShowThumbnail ? creation.thumbnailUri : creation.outputUri)}
                cachePolicy="none"
                allowDownscaling={false}
                style={[
                    styles.image,
                    { width: Math.round(width / zoom.scale), height: Math.round(height / zoom.scale), transform },
                ]}
            />
        );
    }

    return (
        <>
            <ZoomableArea
                testID="creation-image"
                contentSize={creation}
                zoom={zoom}
                onZoomChange={setZoom}
                renderContent={renderImage}
            />
            {format === 'gif' && <PlaybackButton isPaused={isPaused} onChange={setIsPaused} style={styles.playback} />}
        </>
    );
}

const styles = StyleSheet.create({
    image: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', transformOrigin: 'top left' },
    playback: { alignSelf: 'center' },
});
