import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LoadingIndicator from '~/components/status/LoadingIndicator';
import Notice from '~/components/status/Notice';
import ZoomableArea from '~/components/zoom/ZoomableArea';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';

import { createCanvasInteraction } from './createCanvasInteraction';
import { createPreviewLoop } from './createPreviewLoop';
import CropGrid from './CropGrid';
import PictureView from './PictureView';

function usePreviewFrame(editor) {
    const [previewLoop] = useState(() => createPreviewLoop(editor));
    const [frame, setFrame] = useState({});

    useEffect(() => previewLoop.startRendering(setFrame), [previewLoop]);

    useEffect(() => {
        if (frame.picture) {
            previewLoop.disposePictures(frame.picture);
        }
    }, [previewLoop, frame]);

    return frame;
}

function Overlays({ artworkRect }) {
    const { Overlay } = useEditor().tool;
    const isCropping = useEditorState(state => state.view.isCropping);
    const isComparing = useEditorState(state => state.view.isComparing);

    return (
        <View style={[StyleSheet.absoluteFill, isComparing && styles.hidden]}>
            {Overlay && <Overlay artworkRect={artworkRect} />}
            {isCropping && <CropGrid artworkRect={artworkRect} />}
        </View>
    );
}

/** The zoomable preview of the artwork, under the tool's Overlay. */
export default function ArtworkCanvas() {
    const editor = useEditor();
    const { session, tool } = editor;
    const [interaction] = useState(() => createCanvasInteraction(editor));
    const { picture, outputSize, error } = usePreviewFrame(editor);
    const zoom = useEditorState(state => state.view.zoom);

    function renderArtwork(artworkRect) {
        return (
            <>
                <View accessible role="img" aria-label={`${tool.title} preview`} style={styles.fill}>
                    <PictureView picture={picture} pictureSize={outputSize} rect={artworkRect} />
                </View>
                <Overlays artworkRect={artworkRect} />
            </>
        );
    }

    return (
        <View style={styles.fill}>
            <ZoomableArea
                testID="artwork-canvas"
                contentSize={outputSize}
                zoom={zoom}
                onZoomChange={getNextZoom => session.updateView({ zoom: getNextZoom(session.getState().view.zoom) })}
                interaction={interaction}
                renderContent={renderArtwork}
            />
            {!picture && (
                <View style={[StyleSheet.absoluteFill, styles.status]}>
                    {error ? (
                        <Notice
                            icon="alert-circle-outline"
                            message="The preview couldn’t be drawn. Undo your last change, or replace the photo."
                        />
                    ) : (
                        <LoadingIndicator />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: { opacity: 0 },
    status: { justifyContent: 'center', padding: SPACING.xl },
});
