import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppButton from '~/components/controls/AppButton';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';

import { listUncovered, selectSearch } from './suggestionSelectors';
import { useSuggestionActions } from './useSuggestionActions';

const APPEARANCES_BY_KIND = {
    faces: {
        icon: 'face-recognition',
        labels: { searching: 'Finding faces', failed: 'Retry faces', empty: 'No faces found', batch: 'Cover faces' },
        getCoverLabel: count => (count === 1 ? 'Cover 1 face' : `Cover ${count} faces`),
        getCoveredLabel: count => (count === 1 ? '1 face covered' : `${count} faces covered`),
    },
    lines: {
        icon: 'text-recognition',
        labels: { searching: 'Finding text', failed: 'Retry text', empty: 'No text found', batch: 'Cover text' },
        getCoverLabel: count => (count === 1 ? 'Cover 1 line' : `Cover ${count} lines`),
        getCoveredLabel: count => (count === 1 ? '1 line covered' : `${count} lines covered`),
    },
};

function getOutcomeLabel(kind, foundCount) {
    const { labels, getCoveredLabel } = APPEARANCES_BY_KIND[kind];
    return foundCount === 0 ? labels.empty : getCoveredLabel(foundCount);
}

function CompactButton(props) {
    return <AppButton mode="tonal" style={styles.button} {...props} />;
}

/** Shows the search for `kind` in the photo on screen, and covers what it found. */
export function PhotoCoverButton({ kind }) {
    const { icon, labels, getCoverLabel } = APPEARANCES_BY_KIND[kind];
    const { session } = useEditor();
    const { searchPhoto } = useSuggestionActions();
    const photo = useEditorState(state => state.photos[0]);
    const search = useEditorState(state => selectSearch(state, kind));
    const selectUncovered = state => (search?.regions ? listUncovered(search.regions, state.params.regions) : []);
    const uncoveredCount = useEditorState(state => selectUncovered(state).length);

    function coverSuggestions() {
        const state = session.getState();
        session.updateParams({ regions: [...state.params.regions, ...selectUncovered(state)] });
    }

    if (search?.error) {
        return <CompactButton icon="refresh" label={labels.failed} onPress={() => searchPhoto(kind, photo)} />;
    }
    if (uncoveredCount > 0) {
        return <CompactButton icon={icon} label={getCoverLabel(uncoveredCount)} onPress={coverSuggestions} />;
    }
    return search?.isComplete ? (
        <CompactButton isDisabled label={getOutcomeLabel(kind, search.regions.length)} />
    ) : (
        <CompactButton isBusy label={labels.searching} />
    );
}

/** Searches every photo of the batch for `kind`, and covers what it finds. */
export function BatchCoverButton({ kind }) {
    const { icon, labels } = APPEARANCES_BY_KIND[kind];
    const { coverBatch } = useSuggestionActions();
    const { createSignal, abortTask } = useAbortableTask();
    const itemCount = useEditorState(selectItemCount);
    const [searchedCount, setSearchedCount] = useState(0);

    const [startCovering, isRunning] = useAsyncAction('coverBatch', async () => {
        const signal = createSignal();
        try {
            const foundCount = await coverBatch(kind, {
                onProgress: setSearchedCount,
                signal,
            });
            showToast(getOutcomeLabel(kind, foundCount));
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        }
    });

    return (
        <>
            <CompactButton icon={icon} label={labels.batch} onPress={startCovering} />
            {isRunning && (
                <ProgressSheet
                    title={labels.searching}
                    label={`Photo ${searchedCount + 1} of ${itemCount}…`}
                    fraction={searchedCount / itemCount}
                    onCancel={abortTask}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: SPACING.xs },
});
