import { useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ScreenHeader from '~/components/layout/ScreenHeader';
import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import { useEditor } from '~/editor/session/editorContext';

import ExportSheet from './ExportSheet';
import { resolveExportableArtwork } from './useExport';

/** The editor's header with its Export button, which is Done while the keyboard is open, and the sheet that it opens. */
export default function ExportHeader({ autosave }) {
    const editor = useEditor();
    const isKeyboardVisible = useIsKeyboardVisible();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [openSheet] = useAsyncAction('openExportSheet', async () => {
        setIsSheetOpen((await resolveExportableArtwork(editor)) !== null);
    });

    return (
        <>
            <ScreenHeader title={editor.tool.title}>
                {isKeyboardVisible ? (
                    <AppButton isInHeader mode="tonal" label="Done" onPress={Keyboard.dismiss} />
                ) : (
                    <AppButton isInHeader label="Export" onPress={openSheet} />
                )}
            </ScreenHeader>
            {isSheetOpen && <ExportSheet autosave={autosave} onDismiss={() => setIsSheetOpen(false)} />}
        </>
    );
}
