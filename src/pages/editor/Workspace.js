import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import KeyboardScreen from '~/components/layout/KeyboardScreen';
import CoverableView from '~/components/overlays/CoverableView';
import CanvasPane from '~/editor/canvas/CanvasPane';
import Filmstrip from '~/editor/controls/Filmstrip';
import { createDraftAutosave } from '~/editor/session/createDraftAutosave';
import { createEditor } from '~/editor/session/createEditor';
import { EditorProvider, useEditor } from '~/editor/session/editorContext';
import { getScreenSizePx } from '~/editor/session/getScreenSizePx';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { useServices } from '~/global/ServicesContext';
import { releaseImportedImages } from '~/graphics/importedImages';
import { useBackListener } from '~/navigation/useBackListener';

import ExitGuard from './ExitGuard';
import ExportHeader from './export/ExportHeader';
import PhotoPicker from './picker/PhotoPicker';

// The picker covers the editor instead of replacing it, so the control that asked for photos is still mounted to get them.
function PhotoPickerOverlay({ request: { options, resolve }, onClose }) {
    const { tool } = useEditor();

    function closePicker(photos) {
        onClose();
        resolve(photos);
    }

    useViewOverride('isCovered', true);
    useBackListener(event => {
        event.preventDefault();
        closePicker([]);
    });

    return (
        <View style={StyleSheet.absoluteFill}>
            <PhotoPicker {...options} tool={tool} onPick={closePicker} />
        </View>
    );
}

/** The editor itself: the canvas over the tool's Controls, with export, autosave and the picker that Controls can open. */
export default function Workspace({ tool, edit }) {
    const dispatch = useDispatch();
    const services = useServices();
    const [pickRequest, setPickRequest] = useState(null);
    const [editor] = useState(() => {
        const pickPhotos = options => new Promise(resolve => setPickRequest({ options, resolve }));
        return createEditor({ tool, edit, services, screenSize: getScreenSizePx(), pickPhotos });
    });
    const [autosave] = useState(() => createDraftAutosave({ editor, draftId: edit.draftId, dispatch }));

    useEffect(() => {
        const stopAutosave = autosave.startSaving();
        return () => {
            stopAutosave();
            editor.renderer.dispose();
            releaseImportedImages();
        };
    }, [autosave, editor]);

    return (
        <EditorProvider editor={editor}>
            <CoverableView isCovered={pickRequest !== null} style={styles.workspace}>
                <KeyboardScreen>
                    <CanvasPane />
                    <Filmstrip />
                    <tool.Controls />
                </KeyboardScreen>
            </CoverableView>
            <ExportHeader autosave={autosave} isHidden={pickRequest !== null} />
            {pickRequest ? (
                <PhotoPickerOverlay request={pickRequest} onClose={() => setPickRequest(null)} />
            ) : (
                <ExitGuard autosave={autosave} isResumed={edit.draft !== null} />
            )}
        </EditorProvider>
    );
}

const styles = StyleSheet.create({
    workspace: { flex: 1 },
});
