import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import { useTranslateText } from '~/components/hooks/useTranslateText';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import Notice from '~/components/status/Notice';
import ZoomableArea from '~/components/zoom/ZoomableArea';
import CropOverlay from '~/editor/crop/CropOverlay';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';

import { createCanvasInteraction } from './createCanvasInteraction';
import PictureView from './PictureView';
import { usePreview } from './usePreview';

function useCanvasInteraction(session) {
    const [interaction] = useState(() => createCanvasInteraction(session));
    const gestureTarget = useEditorState(state => state.view.gestureTarget);

    return useMemo(() => ({ ...interaction, ...gestureTarget }), [interaction, gestureTarget]);
}

function Overlays({ artworkRect }) {
    const { Overlay } = useEditor().tool;
    const isCropping = useEditorState(state => state.view.isCropping);
    const isComparing = useEditorState(state => state.view.isComparing);

    return (
        <View style={[StyleSheet.absoluteFill, isComparing && styles.hidden]}>
            {isCropping ? <CropOverlay artworkRect={artworkRect} /> : Overlay && <Overlay artworkRect={artworkRect} />}
        </View>
    );
}

/** The zoomable preview of the artwork, under the tool's Overlay. */
export default function ArtworkCanvas() {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const editor = useEditor();
    const { session, tool } = editor;
    const toolTitle = translateText(tool.title);
    const interaction = useCanvasInteraction(session);
    const { outputSize, error, ...sharedFrame } = usePreview(editor);
    const zoom = useEditorState(state => state.view.zoom);
    const changeZoom = useCallback(nextZoom => session.updateView({ zoom: nextZoom }), [session]);

    function renderArtwork(area) {
        return (
            <View accessible role="img" aria-label={t`${toolTitle} preview`} style={styles.fill}>
                <PictureView {...sharedFrame} {...area} />
            </View>
        );
    }

    return (
        <View style={styles.fill}>
            <ZoomableArea
                testID="artwork-canvas"
                contentSize={outputSize}
                zoom={zoom}
                onZoomChange={changeZoom}
                interaction={interaction}
                renderContent={renderArtwork}
                renderOverlay={artworkRect => <Overlays artworkRect={artworkRect} />}
            />
            {!outputSize && (
                <View style={[StyleSheet.absoluteFill, styles.status]}>
                    {error ? (
                        <Notice
                            icon="alert-circle-outline"
                            message={t`The preview couldn’t be drawn. Undo your last change, or replace the photo.`}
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
