import { useLingui } from '@lingui/react/macro';

/** Returns the web view's text for the open `page`. It is passed as a prop, so the web view loads no catalogue. */
export function useEditorLabels(page) {
    const { t } = useLingui();
    const [pageNumber, pageCount] = [page.index + 1, page.count];

    return {
        title: t`Title`,
        body: t`Letter text`,
        bodyPlaceholder: t`Start writing…`,
        pages: t`Pages`,
        pageStatus: t`Page ${pageNumber} of ${pageCount}`,
        previousPage: t`Previous page`,
        nextPage: t`Next page`,
        addPage: t`Add page`,
        removePage: t`Remove page`,
        formatting: t`Formatting`,
        bold: t({ message: 'Bold', context: 'text format' }),
        italic: t({ message: 'Italic', context: 'text format' }),
        highlight: t({ message: 'Highlight', context: 'text format' }),
        undo: t`Undo typing`,
        redo: t`Redo typing`,
        hideKeyboard: t`Hide keyboard`,
    };
}
