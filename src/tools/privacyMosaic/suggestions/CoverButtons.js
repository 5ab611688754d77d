import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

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
        labels: {
            searching: msg`Finding faces`,
            failed: msg`Retry faces`,
            empty: msg`No faces found`,
            batch: msg`Cover faces`,
        },
        getCoverLabel: count => msg`${plural(count, { one: 'Cover # face', other: 'Cover # faces' })}`,
        getCoveredLabel: count => msg`${plural(count, { one: '# face covered', other: '# faces covered' })}`,
    },
    lines: {
        icon: 'text-recognition',
        labels: {
            searching: msg`Finding text`,
            failed: msg`Retry text`,
            empty: msg`No text found`,
            batch: msg({ message: 'Cover text', context: 'mosaic' }),
        },
        getCoverLabel: count => msg`${plural(count, { one: 'Cover # line', other: 'Cover # lines' })}`,
        getCoveredLabel: count => msg`${plural(count, { one: '# line covered', other: '# lines covered' })}`,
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
    const { t } = useLingui();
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
        return <CompactButton icon="refresh" label={t(labels.failed)} onPress={() => searchPhoto(kind, photo)} />;
    }
    if (uncoveredCount > 0) {
        return <CompactButton icon={icon} label={t(getCoverLabel(uncoveredCount))} onPress={coverSuggestions} />;
    }
    return search?.isComplete ? (
        <CompactButton isDisabled label={t(getOutcomeLabel(kind, search.regions.length))} />
    ) : (
        <CompactButton isBusy label={t(labels.searching)} />
    );
}

/** Searches every photo of the batch for `kind`, and covers what it finds. */
export function BatchCoverButton({ kind }) {
    const { t } = useLingui();
    const { icon, labels } = APPEARANCES_BY_KIND[kind];
    const { coverBatch } = useSuggestionActions();
    const { createSignal, abortTask } = useAbortableTask();
    const itemCount = useEditorState(selectItemCount);
    const [searchedCount, setSearchedCount] = useState(0);
    const photoNumber = searchedCount + 1;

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
            <CompactButton icon={icon} label={t(labels.batch)} onPress={startCovering} />
            {isRunning && (
                <ProgressSheet
                    title={t(labels.searching)}
                    label={t`Photo ${photoNumber} of ${itemCount}…`}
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
