import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import Touchable from '~/components/controls/Touchable';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import ToastAnchor from '~/components/overlays/ToastAnchor';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

import { usePanelSizes } from './usePanelSizes';

const FIELD_LABEL_HEIGHT = SPACING.xl;

function TabButton({ tab, isSelected, onPress }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const color = isSelected ? colors.primary : colors.onSurfaceVariant;

    return (
        <Touchable
            role="tab"
            aria-label={translateText(tab.title)}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
        >
            <View style={[styles.tabIcon, isSelected && { backgroundColor: colors.primaryContainer }]}>
                <Icon source={tab.icon} size={ICON_SIZES.md} color={color} />
            </View>
            <Text variant="labelSmall" style={[styles.tabTitle, { color }]}>
                {translateText(tab.title)}
            </Text>
        </Touchable>
    );
}

function TabContent({ isKeyboardVisible, children }) {
    const scrollViewRef = useRef(null);

    // A tall panel shrinks for the keyboard, and iOS then leaves the focused field wherever it was.
    function scrollToFocusedField() {
        const scrollView = scrollViewRef.current;
        TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
            scrollView.scrollTo({ y: Math.max(0, y - FIELD_LABEL_HEIGHT) }),
        );
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            alwaysBounceVertical={false}
            onLayout={() => isKeyboardVisible && scrollToFocusedField()}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

// A Remove button keeps its position after a removal, so a second tap would remove the next item or photo.
function RemovalGuard() {
    const itemCount = useEditorState(selectItemCount);
    const photoCount = useEditorState(state => state.photos.length);
    return <DoubleTapGuard key={`${itemCount} ${photoCount}`} />;
}

/**
 * The panel under the canvas. Each of `tabs` is `{ id, title, icon, content }`, and only one content is mounted. A tab that
 * `isTall` gets the tall panel, and one that `shouldFitContent` gets as much of it as it needs.
 */
export default function ControlTabs({ tabs }) {
    const { session } = useEditor();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useIsKeyboardVisible();
    const { panelHeight, tallPanelHeight } = usePanelSizes();
    const tabId = useEditorState(state => state.view.tabId);
    const selectedTab = tabs.find(({ id }) => id === tabId) ?? tabs[0];
    const height = selectedTab.isTall && !isKeyboardVisible ? tallPanelHeight : panelHeight;
    const heightStyle = selectedTab.shouldFitContent ? { minHeight: panelHeight, maxHeight: tallPanelHeight } : { height };

    return (
        <ToastAnchor style={[styles.section, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <View style={heightStyle}>
                <TabContent key={selectedTab.id} isKeyboardVisible={isKeyboardVisible}>
                    {selectedTab.content}
                </TabContent>
                <RemovalGuard />
            </View>
            {!isKeyboardVisible && (
                <View style={[styles.section, { paddingBottom: insets.bottom, borderColor: colors.surfaceVariant }]}>
                    <ScrollView
                        horizontal
                        role="tablist"
                        showsHorizontalScrollIndicator={false}
                        contentContainerStyle={styles.tabs}
                    >
                        {tabs.map(tab => (
                            <TabButton
                                key={tab.id}
                                tab={tab}
                                isSelected={tab === selectedTab}
                                onPress={() => session.updateView({ tabId: tab.id })}
                            />
                        ))}
                    </ScrollView>
                </View>
            )}
        </ToastAnchor>
    );
}

const styles = StyleSheet.create({
    section: { borderTopWidth: StyleSheet.hairlineWidth },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    tabs: { flexGrow: 1 },
    tab: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.xs },
    // Any wider, and seven tabs would not fit 320 pt.
    tabTitle: { marginHorizontal: SPACING.xs / 2 },
    tabIcon: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADII.full, overflow: 'hidden' },
});
