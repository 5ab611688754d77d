import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import PlaybackButton from '~/components/controls/PlaybackButton';
import { useServices } from '~/global/ServicesContext';
import { getCreationFormat, getToolTitle } from '~/pages/shared/creationDetails';

import PdfPages from './PdfPages';
import ZoomableImage from './ZoomableImage';

/** A creation's output, zoomable. A GIF plays, and the pages of a PDF turn. */
export default function CreationImage({ creation }) {
    const { mediaStore } = useServices();
    const shouldReduceMotion = useReducedMotion();
    const [isPaused, setIsPaused] = useState(shouldReduceMotion);
    const format = getCreationFormat(creation);

    if (format === 'pdf') {
        return <PdfPages creation={creation} />;
    }
    const fileName = format === 'gif' && isPaused ? creation.thumbnailUri : creation.outputUri;

    return (
        <>
            <ZoomableImage uri={mediaStore.getFileUri(fileName)} size={creation} label={getToolTitle(creation.tool)} />
            {format === 'gif' && <PlaybackButton isPaused={isPaused} onChange={setIsPaused} style={styles.playback} />}
        </>
    );
}

const styles = StyleSheet.create({
    playback: { alignSelf: 'center' },
});
