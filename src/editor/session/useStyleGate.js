import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { translateText } from '~/global/locale';
import { logError } from '~/global/logger';
import { useProGate } from '~/navigation/useProGate';
import { selectIsItemLocked } from '~/store/reducers/account';

import { useEditor } from './editorContext';
import { renderThumbnailUri } from './renderThumbnailUri';

const PREVIEW_EDGE_PX = 900;

/**
 * Returns `applyStyle(toolStyle)`. A locked style opens Support, which shows the open artwork in that style with
 * `previewParams`, and applies after a purchase.
 */
export function useStyleGate(previewParams) {
    const editor = useEditor();
    const navigation = useNavigation();
    const store = useStore();
    const runIfUnlocked = useProGate();
    const setStyle = ({ id }) => editor.session.updateParams({ styleId: id });

    const [previewLockedStyle] = useAsyncAction('previewLockedStyle', async toolStyle => {
        const preview = await renderThumbnailUri(editor, PREVIEW_EDGE_PX, { ...previewParams, styleId: toolStyle.id }).then(
            uri => ({ uri, title: translateText(toolStyle.title) }),
            error => logError('renderStylePreview', error),
        );
        if (navigation.isFocused()) {
            runIfUnlocked(toolStyle, () => setStyle(toolStyle), { preview });
        }
    });

    return toolStyle =>
        selectIsItemLocked(store.getState(), toolStyle) ? previewLockedStyle(toolStyle) : setStyle(toolStyle);
}
