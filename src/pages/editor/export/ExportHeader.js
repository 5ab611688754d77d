import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import ScreenHeader from '~/components/layout/ScreenHeader';
import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import { findBlockedItem } from '~/editor/export/exportBatch';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';

import ExportFailureDialog from './ExportFailureDialog';
import ExportSheet from './ExportSheet';
import { useExport } from './useExport';

function showErrorUntilEdit(session, errorMessage) {
    const { document } = session.getState();
    const hideToast = showErrorToast(errorMessage);
    const unsubscribe = session.subscribe(() => {
        if (session.getState().document !== document) {
            unsubscribe();
            hideToast();
        }
    });
}

/** The editor's header with its Export button, which is Done while the keyboard is open, and the sheet that it opens. */
export default function ExportHeader({ autosave, isHidden }) {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const { tool, session, listExportRequests } = useEditor();
    const services = useServices();
    const isKeyboardVisible = useIsKeyboardVisible();
    const isBatch = useEditorState(state => selectItemCount(state) > 1);
    const { failure, clearFailure, ...exportTask } = useExport(autosave);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const [openSheet] = useAsyncAction('openExportSheet', async () => {
        const blockedItem = await findBlockedItem(listExportRequests(), services);
        if (blockedItem) {
            session.showItem(blockedItem.itemIndex);
            showErrorUntilEdit(session, blockedItem.errorMessage);
        } else {
            setIsSheetOpen(true);
        }
    });

    function dismissFailure() {
        setIsSheetOpen(false);
        clearFailure();
    }

    if (isHidden) {
        return null;
    }
    return (
        <>
            <ScreenHeader title={translateText(tool.title)}>
                {isKeyboardVisible ? (
                    <AppButton isInHeader mode="tonal" label={t`Done`} onPress={Keyboard.dismiss} />
                ) : (
                    <AppButton isInHeader label={isBatch ? t`Export all` : t`Export`} onPress={openSheet} />
                )}
            </ScreenHeader>
            {isSheetOpen && !failure && <ExportSheet {...exportTask} onDismiss={() => setIsSheetOpen(false)} />}
            {failure && <ExportFailureDialog failure={failure} onDismiss={dismissFailure} />}
        </>
    );
}
