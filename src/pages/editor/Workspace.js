import { useEffect, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import KeyboardScreen from '~/components/layout/KeyboardScreen';
import CanvasPane from '~/editor/canvas/CanvasPane';
import { createEditor } from '~/editor/session/createEditor';
import { createWorkAutosave } from '~/editor/session/createWorkAutosave';
import { EditorProvider } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { useServices } from '~/global/ServicesContext';
import { scaleSize } from '~/graphics/geometry';
import { useBackListener } from '~/navigation/useBackListener';

import ExportHeader from './export/ExportHeader';
import LeaveGuard from './LeaveGuard';
import PhotoPicker from './picker/PhotoPicker';

function getScreenSizePx() {
    const screen = Dimensions.get('screen');
    return scaleSize(screen, screen.scale);
}

// The picker covers the editor instead of replacing it, so the control that asked for photos is still mounted to get them.
function CoveringPicker({ request: { options, resolve }, onClose }) {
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
            <PhotoPicker {...options} onPick={closePicker} />
        </View>
    );
}

/** The editor itself: the canvas over the tool's Controls, with export, autosave and the picker that Controls can open. */
export default function Workspace({ tool, work }) {
    const dispatch = useDispatch();
    const services = useServices();
    const [pickRequest, setPickRequest] = useState(null);
    const [editor] = useState(() => {
        const pickPhotos = options => new Promise(resolve => setPickRequest({ options, resolve }));
        return createEditor({ tool, work, services, screenSize: getScreenSizePx(), pickPhotos });
    });
    const [autosave] = useState(() => createWorkAutosave({ editor, workId: work.id, dispatch }));

    useEffect(() => {
        const stopAutosave = autosave.startSaving();
        return () => {
            stopAutosave();
            editor.renderer.dispose();
        };
    }, [autosave, editor]);

    return (
        <EditorProvider editor={editor}>
            <View aria-hidden={pickRequest !== null} style={styles.workspace}>
                <KeyboardScreen>
                    <CanvasPane />
                    <tool.Controls />
                </KeyboardScreen>
            </View>
            {pickRequest ? (
                <CoveringPicker request={pickRequest} onClose={() => setPickRequest(null)} />
            ) : (
                <>
                    <ExportHeader autosave={autosave} />
                    <LeaveGuard autosave={autosave} isRestored={work.isRestored} />
                </>
            )}
        </EditorProvider>
    );
}

const styles = StyleSheet.create({
    workspace: { flex: 1 },
});
