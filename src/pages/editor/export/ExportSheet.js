import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { shallowEqual, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import TaskProgress from '~/components/status/TaskProgress';
import { isProArtwork } from '~/editor/export/exportChecks';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { showToast } from '~/global/toast';
import { getOutputSize, getPageCount } from '~/graphics/artwork';
import { useProGate } from '~/navigation/useProGate';
import { describeOutput } from '~/pages/shared/creationDetails';
import { useCreationActions } from '~/pages/shared/useCreationActions';
import { selectIsItemLocked } from '~/store/reducers/account';

import { useExport } from './useExport';

function FormatPicker({ artwork, pageIndex, onSelect }) {
    const { colors } = useTheme();
    const { tool, outputFormat } = artwork;
    const options = tool.outputFormats.map(id => ({ id, title: tool.formatTitles?.[id] ?? id.toUpperCase() }));

    return (
        <>
            {options.length > 1 && (
                <SegmentedControl label="Format" options={options} selectedId={outputFormat} onSelect={onSelect} />
            )}
            <Text variant="bodyMedium" style={[styles.details, { color: colors.onSurfaceVariant }]}>
                {describeOutput({
                    format: outputFormat,
                    pageCount: getPageCount(artwork),
                    ...getOutputSize(artwork, pageIndex),
                })}
            </Text>
        </>
    );
}

/** Chooses the format and the destination, then shows the export's progress. Every export is also saved to the Album. */
export default function ExportSheet({ autosave, onDismiss }) {
    const { session, selectArtwork, selectPageIndex } = useEditor();
    const artwork = useEditorState(selectArtwork, shallowEqual);
    const pageIndex = useEditorState(selectPageIndex);
    const proItem = { isPro: isProArtwork(artwork) };
    const isLocked = useSelector(state => selectIsItemLocked(state, proItem));
    const runIfUnlocked = useProGate();
    const { saveToPhotos, shareCreation } = useCreationActions();
    const { startExport, cancelExport, isExporting, progress } = useExport(autosave);
    const requestExport = deliverCreation => runIfUnlocked(proItem, () => startExport(deliverCreation));

    useViewOverride('isCovered', true);

    if (isExporting) {
        return (
            <BottomSheet title="Export" onDismiss={cancelExport}>
                <TaskProgress label="Making your file…" fraction={progress} onCancel={cancelExport} />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet title="Export" onDismiss={onDismiss}>
            <FormatPicker
                artwork={artwork}
                pageIndex={pageIndex}
                onSelect={outputFormat => session.updateView({ outputFormat })}
            />
            {isLocked && <Notice icon="lock-outline" message="This edit uses a PRO feature, so exporting it needs PRO." />}
            {artwork.outputFormat === 'pdf' ? (
                <AppButton
                    icon="tray-arrow-down"
                    label="Save to Album"
                    onPress={() => requestExport(() => showToast('Saved to your Album'))}
                />
            ) : (
                <AppButton
                    icon="tray-arrow-down"
                    label="Save to Photos and Album"
                    onPress={() => requestExport(saveToPhotos)}
                />
            )}
            <AppButton
                mode="tonal"
                icon="export-variant"
                label={artwork.outputFormat === 'pdf' ? 'Share or print' : 'Share'}
                onPress={() => requestExport(shareCreation)}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    details: { textAlign: 'center' },
});
