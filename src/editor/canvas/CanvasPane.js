import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import ToastAnchor from '~/components/overlays/ToastAnchor';
import StepperControl from '~/editor/controls/StepperControl';
import { formatPagePosition } from '~/editor/controls/valueFormats';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { RADII, SPACING } from '~/global/theme';
import { getPageCount } from '~/graphics/artwork';

import ArtworkCanvas from './ArtworkCanvas';
import CanvasToolbar from './CanvasToolbar';

function PageStepper({ pageCount }) {
    const { t } = useLingui();
    const { tool, session, selectArtwork, selectPageIndex } = useEditor();
    const pageTitle = useEditorState(state =>
        tool.getPageTitle?.({ ...selectArtwork(state), pageIndex: selectPageIndex(state) }),
    );

    return (
        <View style={styles.pageStepper}>
            <StepperControl
                label={t`Page`}
                min={0}
                max={pageCount - 1}
                formatValue={pageIndex => pageTitle ?? formatPagePosition(pageIndex, pageCount)}
                selectValue={selectPageIndex}
                onChange={pageIndex => session.updateView({ pageIndex })}
            />
        </View>
    );
}

function OriginalBadge() {
    const { t } = useLingui();
    const { colors } = useTheme();
    const isComparing = useEditorState(state => state.view.isComparing);

    if (!isComparing) {
        return null;
    }
    return (
        <Text
            variant="labelMedium"
            style={[styles.badge, { backgroundColor: colors.inverseSurface, color: colors.inverseOnSurface }]}
        >
            {t({ message: 'Original', context: 'unedited photo' })}
        </Text>
    );
}

/** The canvas with its page stepper and toolbar. While the keyboard is open, the canvas has their space. */
export default function CanvasPane() {
    const { selectArtwork } = useEditor();
    const { colors } = useTheme();
    const isKeyboardVisible = useIsKeyboardVisible();
    const pageCount = useEditorState(state => getPageCount(selectArtwork(state)));

    return (
        <View style={[styles.pane, { backgroundColor: colors.canvas }]}>
            {pageCount > 1 && !isKeyboardVisible && <PageStepper pageCount={pageCount} />}
            <View style={styles.pane}>
                <ArtworkCanvas />
                <OriginalBadge />
            </View>
            <ToastAnchor style={isKeyboardVisible && styles.hidden}>
                <CanvasToolbar />
            </ToastAnchor>
        </View>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
    hidden: { display: 'none' },
    pageStepper: { zIndex: 1, marginBottom: -SPACING.md, paddingHorizontal: SPACING.sm },
    badge: {
        position: 'absolute',
        top: SPACING.md,
        left: SPACING.md,
        overflow: 'hidden',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.md,
    },
});
