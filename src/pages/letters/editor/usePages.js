import { useState } from 'react';

import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';
import { encodePlaintext, MAX_PLAINTEXT_SIZE_BYTES } from '~/letters/cipher';
import { createEmptyPage, isPageEmpty, MAX_PAGE_COUNT } from '~/letters/document';

function replacePage(pages, pageKey, document) {
    return pages.map(page => (page.key === pageKey ? { ...document, key: pageKey } : page));
}

function describePage(pages, pageIndex) {
    const index = Math.min(pageIndex, pages.length - 1);
    return { key: pages[index].key, index, count: pages.length };
}

/** The page that is open in a letter's form, and the operations on its pages. */
export function usePages({ getValues, setField }) {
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
            showErrorToast(`A letter can have up to ${MAX_PAGE_COUNT} pages`);
            return false;
        }
        setField('pages', [...pages.slice(0, pageIndex), page, ...pages.slice(pageIndex)]);
        selectPage(pageIndex);
        return true;
    }

    function removePage() {
        const pages = getValues('pages');
        const page = pages.find(({ key }) => key === currentPage.key);
        if (!page || pages.length === 1) {
            return;
        }
        setField(
            'pages',
            pages.filter(({ key }) => key !== page.key),
        );
        selectPage(currentPage.index);
        if (!isPageEmpty(page)) {
            setRemoval({ page, pageIndex: currentPage.index, previousRemoval: removal });
        }
    }

    function undoRemoval() {
        const isRestored = getValues('pages').some(page => page.key === removal.page.key);
        if (isRestored || insertPage(removal.page, removal.pageIndex)) {
            setRemoval(removal.previousRemoval);
        }
    }

    return {
        currentPage,
        removedPageIndex: removal?.pageIndex ?? null,
        selectPage,
        loadPage,
        updatePage: (pageKey, document) => setField('pages', replacePage(getValues('pages'), pageKey, document)),
        addPage: () => insertPage({ ...createEmptyPage(), key: crypto.createUuid() }, currentPage.index + 1),
        removePage,
        undoRemoval,
        clearRemovals: () => setRemoval(null),
    };
}
