import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Skia, SkiaPictureView } from '@shopify/react-native-skia';

function recordPlacedPicture(picture, { x, y, scale }) {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
    const placedPicture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return placedPicture;
}

/** Shows `picture`, of `pictureSize`, at `rect`. Unlike a Canvas it reads the picture at once, so it can be disposed next. */
export default function PictureView({ picture, pictureSize, rect: { x, y, width } }) {
    const scale = width / pictureSize.width;
    const placedPicture = useMemo(() => recordPlacedPicture(picture, { x, y, scale }), [picture, x, y, scale]);

    useEffect(() => () => placedPicture.dispose(), [placedPicture]);

    // In Display P3, which iOS can use, a shader's colours would differ from the export's.
    return <SkiaPictureView picture={placedPicture} colorSpace="srgb" style={styles.view} />;
}

const styles = StyleSheet.create({
    view: { flex: 1 },
});
