import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useRoute } from '@react-navigation/native';
import { Text, useTheme } from 'react-native-paper';
import { shallowEqual, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import TaskProgress from '~/components/status/TaskProgress';
import { isProArtwork } from '~/editor/export/exportChecks';
import { getReplaceChoice } from '~/editor/export/replaceChoice';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { getOutputSize, getPageCount } from '~/graphics/artwork';
import { useProGate } from '~/navigation/useProGate';
import { describeOutput } from '~/pages/shared/creationDetails';
import PrintOptions from '~/pages/shared/PrintOptions';
import { selectIsItemLocked } from '~/store/reducers/account';

import ReplaceChoice from './ReplaceChoice';

function FormatPicker({ artwork, pageIndex, itemCount, onSelect }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { tool, outputFormat } = artwork;
    const options = tool.outputFormats.map(id => ({ id, title: tool.formatTitles?.[id] ?? id.toUpperCase() }));
    const summary = tool.getExportSummary?.({ ...artwork, pageIndex });
    const outputText = describeOutput({
        format: outputFormat,
        pageCount: getPageCount(artwork),
        ...getOutputSize(artwork, pageIndex),
    });

    return (
        <>
            {options.length > 1 && (
                <SegmentedControl label={t`Format`} options={options} selectedId={outputFormat} onSelect={onSelect} />
            )}
            {summary && (
                <Text variant="titleMedium" style={styles.details}>
                    {summary}
                </Text>
            )}
            <Text variant="bodyMedium" style={[styles.details, { color: colors.onSurfaceVariant }]}>
                {itemCount === 1 ? outputText : t`${itemCount} files`}
            </Text>
        </>
    );
}

function ExportProgress({ progress: { itemIndex, itemCount, fraction }, onCancel }) {
    const { t } = useLingui();
    const fileNumber = itemIndex + 1;
    const label = itemCount === 1 ? t`Making your file…` : t`Making file ${fileNumber} of ${itemCount}…`;

    return <TaskProgress label={label} fraction={fraction} onCancel={onCancel} />;
}

/** Chooses the format and the destination, then shows the export's progress. Every export is also saved to the Album. */
export default function ExportSheet({ startExport, cancelExport, progress, onDismiss }) {
    const { t } = useLingui();
    const editor = useEditor();
    const { shouldReturn } = useRoute().params;
    const { tool, session, sourceCreation, selectArtwork, selectPageIndex, listExportRequests } = editor;
    const artwork = useEditorState(selectArtwork, shallowEqual);
    const pageIndex = useEditorState(selectPageIndex);
    const itemCount = useEditorState(selectItemCount);
    const [proItem] = useState(() => ({ isPro: listExportRequests().some(({ item }) => isProArtwork({ tool, ...item })) }));
    const isLocked = useSelector(state => selectIsItemLocked(state, proItem));
    const runIfUnlocked = useProGate();
    const [replaceChoice] = useState(() => sourceCreation && getReplaceChoice(editor));
    const [shouldReplaceSource, setShouldReplaceSource] = useState(Boolean(replaceChoice?.isReplaceDefault));
    const requestExport = destination => runIfUnlocked(proItem, () => startExport({ destination, shouldReplaceSource }));
    const isPdf = artwork.outputFormat === 'pdf';
    // A batch with its own screen is shared from there, so it is not saved to the photo library.
    const isAlbumOnly = isPdf || (itemCount > 1 && Boolean(tool.getBatchRoute));
    const title = itemCount === 1 ? t`Export` : t`Export all ${itemCount}`;

    useViewOverride('isCovered', true);

    if (progress) {
        return (
            <BottomSheet isBusy title={title} onDismiss={cancelExport}>
                <ExportProgress progress={progress} onCancel={cancelExport} />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet title={title} onDismiss={onDismiss}>
            <FormatPicker
                artwork={artwork}
                pageIndex={pageIndex}
                itemCount={itemCount}
                onSelect={outputFormat => session.updateDocument({ outputFormat })}
            />
            {isPdf && (
                <PrintOptions
                    artwork={artwork}
                    batchArtworks={listExportRequests().map(({ item }) => ({ tool, ...item }))}
                    onChange={session.updateParams}
                />
            )}
            {replaceChoice && (
                <ReplaceChoice
                    choice={replaceChoice}
                    shouldReplace={shouldReplaceSource}
                    onChange={setShouldReplaceSource}
                />
            )}
            {isLocked && (
                <Notice icon="lock-outline" message={t`This edit uses a PRO feature, so exporting it needs PRO.`} />
            )}
            <AppButton
                icon="tray-arrow-down"
                label={isAlbumOnly ? t`Save to Album` : t`Save to Photos and Album`}
                onPress={() => requestExport(isAlbumOnly ? 'album' : 'photos')}
            />
            <AppButton
                mode="tonal"
                icon="export-variant"
                label={isPdf ? t`Share or print` : t`Share`}
                onPress={() => requestExport('share')}
            />
            {!isPdf && !shouldReturn && (
                <AppButton mode="tonal" icon="arrow-right" label={t`Continue in…`} onPress={() => requestExport('tool')} />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    details: { textAlign: 'center' },
});
