import { useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '~/components/AppButton';
import { useEditor } from '~/components/editor/editorContext';
import ScreenHeader from '~/components/ScreenHeader';
import { useAsyncAction } from '~/components/useAsyncAction';
import { useIsKeyboardVisible } from '~/components/useIsKeyboardVisible';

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
