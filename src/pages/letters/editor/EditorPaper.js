import { useState } from 'react';
import { AppState, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import ToastAnchor from '~/components/overlays/ToastAnchor';
import { waitForForeground } from '~/global/subscribeToForeground';
import { MIN_TARGET_SIZE } from '~/global/theme';
import { showErrorToast } from '~/global/toast';

import PaperEditor from './dom/PaperEditor';
import { useEditorLabels } from './useEditorLabels';

// The page scrolls inside the document, so the web view itself must neither scroll nor inset its content.
const WEB_VIEW_OPTIONS = {
    automaticallyAdjustContentInsets: false,
    bounces: false,
    contentInsetAdjustmentBehavior: 'never',
    hideKeyboardAccessoryView: true,
    scrollEnabled: false,
};

/** Connects the web view to the letter's form and the app's theme. While `isCovered`, it releases the focus. */
export default function EditorPaper({ letterForm, pages, isCovered }) {
    const translateText = useTranslateText();
    const labels = useEditorLabels(pages.currentPage);
    const { canvas, surface, onSurface, outlineVariant, primary, onPrimary, error, onError } = useTheme().colors;
    const { fontScale } = useWindowDimensions();
    const isScreenFocused = useIsFocused();
    const [webViewKey, setWebViewKey] = useState(0);

    // An Android web view cannot be reloaded once its renderer is gone. The new one loads its text from the form.
    async function replaceWebView() {
        // In the background, the system would kill the new renderer too.
        if (AppState.currentState === 'background') {
            await waitForForeground();
        }
        setWebViewKey(key => key + 1);
    }

    return (
        <View style={[styles.paper, { backgroundColor: canvas }]}>
            <PaperEditor
                key={webViewKey}
                dom={{ ...WEB_VIEW_OPTIONS, onRenderProcessGone: replaceWebView }}
                themeIds={letterForm.themeIds}
                page={pages.currentPage}
                labels={labels}
                titleError={translateText(letterForm.titleError)}
                submitCount={letterForm.submitCount}
                colors={{ canvas, surface, onSurface, outlineVariant, primary, onPrimary, error, onError }}
                // Android's web view applies the system font scale itself.
                textScale={Platform.OS === 'ios' ? fontScale : 1}
                isActive={isScreenFocused && !isCovered}
                loadPage={pages.loadPage}
                onTitleChange={letterForm.setTitle}
                onPageChange={pages.updatePage}
                onSizeLimit={() => showErrorToast(msg`That is more than one letter can hold, so it was not added`)}
                onSelectPage={pages.selectPage}
                onAddPage={pages.addPage}
                onRemovePage={pages.removePage}
            />
            {/* The page buttons keep their position, so a second tap would remove or add another page. */}
            <DoubleTapGuard key={pages.currentPage.count} />
            <ToastAnchor style={styles.formatToolbar} />
        </View>
    );
}

const styles = StyleSheet.create({
    paper: { flex: 1 },
    // The toolbar itself is inside the web view.
    formatToolbar: { position: 'absolute', bottom: 0, width: '100%', height: MIN_TARGET_SIZE, pointerEvents: 'none' },
});
