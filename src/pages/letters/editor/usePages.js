import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';
import { encodePlaintext, MAX_PLAINTEXT_SIZE_BYTES } from '~/letters/cipher';
import { createEmptyPage, isPageEmpty, MAX_PAGE_COUNT } from '~/letters/document';
import { purgeLetters } from '~/store/actions/letterDeletion';
import { saveRemovedPage } from '~/store/actions/letters';

import { getDisplayTitle } from '../letterLabels';

function replacePage(pages, pageKey, document) {
    return pages.map(page => (page.key === pageKey ? { ...document, key: pageKey } : page));
}

function describePage(pages, pageIndex) {
    const index = Math.min(pageIndex, pages.length - 1);
    return { key: pages[index].key, index, count: pages.length };
}

/** The page that is open in a letter's form, and the operations on its pages. */
export function usePages(letterId, { autosave, getValues, setField }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { crypto } = useServices();
    const [currentPage, setCurrentPage] = useState(() => describePage(getValues('pages'), 0));
    const [removal, setRemoval] = useState(null);

    function selectPage(pageIndex) {
        setCurrentPage(describePage(getValues('pages'), pageIndex));
    }

    async function loadPage(pageKey) {
        const values = getValues();
        const document = values.pages.find(page => page.key === pageKey);
        if (!document) {
            return null;
        }
        const otherContent = encodePlaintext({ ...values, pages: replacePage(values.pages, pageKey, createEmptyPage()) });
        const maxSizeBytes = MAX_PLAINTEXT_SIZE_BYTES - otherContent.length;
        return { document, title: values.title, isFirst: document === values.pages[0], maxSizeBytes };
    }

    function insertPage(page, pageIndex) {
        const pages = getValues('pages');
        if (pages.length === MAX_PAGE_COUNT) {
            showErrorToast(msg`A letter can have up to ${MAX_PAGE_COUNT} pages`);
            return false;
        }
        setField('pages', [...pages.slice(0, pageIndex), page, ...pages.slice(pageIndex)]);
        selectPage(pageIndex);
        return true;
    }

    // A page with text is stored in Recently Deleted first, so leaving the editor or a kill cannot lose it.
    async function removePage() {
        const values = getValues();
        const page = values.pages.find(({ key }) => key === currentPage.key);
        if (!page || values.pages.length === 1) {
            return;
        }
        if (!isPageEmpty(page)) {
            const [pageNumber, letterTitle] = [currentPage.index + 1, getDisplayTitle(values)];
            const title = t`Page ${pageNumber} of “${letterTitle}”`;
            const deletedLetterId = await dispatch(saveRemovedPage(letterId, { ...values, title, pages: [page] }));
            setRemoval({ page, pageIndex: currentPage.index, deletedLetterId, previousRemoval: removal });
        }
        setField(
            'pages',
            getValues('pages').filter(({ key }) => key !== page.key),
        );
        selectPage(currentPage.index);
    }

    async function undoRemoval() {
        const isRestored = getValues('pages').some(page => page.key === removal.page.key);
        if (isRestored || insertPage(removal.page, removal.pageIndex)) {
            setRemoval(removal.previousRemoval);
            if (await autosave.flushChanges()) {
                await dispatch(purgeLetters([removal.deletedLetterId]));
            }
        }
    }

    const [runRemovePage] = useAsyncAction('removePage', removePage);
    const [runUndoRemoval] = useAsyncAction('undoRemoval', undoRemoval);

    return {
        currentPage,
        removedPageIndex: removal?.pageIndex ?? null,
        selectPage,
        loadPage,
        updatePage: (pageKey, document) => setField('pages', replacePage(getValues('pages'), pageKey, document)),
        addPage: () => insertPage({ ...createEmptyPage(), key: crypto.createUuid() }, currentPage.index + 1),
        removePage: runRemovePage,
        undoRemoval: runUndoRemoval,
        clearRemovals: () => setRemoval(null),
    };
}
