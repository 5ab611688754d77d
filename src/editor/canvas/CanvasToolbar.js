import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import AppIconButton from '~/components/controls/AppIconButton';
import PlaybackButton from '~/components/controls/PlaybackButton';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';

import { selectIsAnimated } from './createPreviewLoop';

const BUTTON_ZOOM_SCALE = 2;

function PreviewPlayback() {
    const { session } = useEditor();
    const isScreenFocused = useIsFocused();
    const [isPaused, setIsPaused] = useState(useReducedMotion());

    useEffect(() => {
        session.updateView({ isPlaying: isScreenFocused && !isPaused });
    }, [session, isScreenFocused, isPaused]);

    return <PlaybackButton isPaused={isPaused} onChange={setIsPaused} />;
}

function ZoomButton() {
    const { t } = useLingui();
    const { session } = useEditor();
    const isZoomed = useEditorState(state => state.view.zoom.scale > 1);

    function toggleZoom() {
        session.updateView({ zoom: { ...session.getState().view.zoom, scale: isZoomed ? 1 : BUTTON_ZOOM_SCALE } });
    }

    return (
        <AppIconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={isZoomed ? t`Zoom out` : t`Zoom in`}
            onPress={toggleZoom}
        />
    );
}

function CompareButton() {
    const { t } = useLingui();
    const { session } = useEditor();
    const showOriginal = () => session.updateView({ isComparing: true });
    const showArtwork = () => session.updateView({ isComparing: false });

    return (
        <AppIconButton
            icon="compare"
            label={t`Hold to compare`}
            onPressIn={showOriginal}
            onPressOut={showArtwork}
            onPress={showArtwork}
        />
    );
}

/** History controls on the left, and view controls on the right. The Crop tab has its own Reset instead. */
export default function CanvasToolbar() {
    const { t } = useLingui();
    const editor = useEditor();
    const { session } = editor;
    const hasUndoStep = useEditorState(state => state.undoStack.length > 0);
    const hasRedoStep = useEditorState(state => state.redoStack.length > 0);
    const isEdited = useEditorState(state => state.isEdited);
    const isCropping = useEditorState(state => state.view.isCropping);
    const hasPhoto = useEditorState(state => state.photos.length > 0);
    const isAnimated = useEditorState(state => selectIsAnimated(editor, state));

    return (
        <View style={styles.toolbar}>
            <AppIconButton icon="undo" label={t`Undo`} isDisabled={!hasUndoStep} onPress={session.undo} />
            <AppIconButton icon="redo" label={t`Redo`} isDisabled={!hasRedoStep} onPress={session.redo} />
            {!isCropping && (
                <AppIconButton icon="restore" label={t`Reset`} isDisabled={!isEdited} onPress={session.resetDocument} />
            )}
            <View style={styles.spacer} />
            {isAnimated && <PreviewPlayback />}
            <ZoomButton />
            {hasPhoto && <CompareButton />}
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
    spacer: { flex: 1 },
});
