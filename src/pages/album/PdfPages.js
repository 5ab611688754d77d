import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import Stepper from '~/components/controls/Stepper';
import { formatPagePosition } from '~/editor/controls/valueFormats';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { decodePdf } from '~/graphics/formats/decodePdf';
import { getToolTitle } from '~/pages/shared/creationDetails';

import ZoomableImage from './ZoomableImage';

function usePdfPages(fileName) {
    const { mediaStore } = useServices();
    const [pages, setPages] = useState([]);

    useEffect(() => {
        mediaStore
            .readFile(fileName)
            .then(decodePdf)
            .then(setPages, error => logError('decodePdf', error));
    }, [mediaStore, fileName]);

    return pages;
}

/** The pages of a PDF creation at their print resolution. The thumbnail stands in until the file has been read. */
export default function PdfPages({ creation }) {
    const { t } = useLingui();
    const { crypto, mediaStore } = useServices();
    const [pageIndex, setPageIndex] = useState(0);
    const pages = usePdfPages(creation.outputUri);
    const page = pages[pageIndex];
    const { pageCount = pages.length } = creation;
    // A data URI, unlike a cache file, leaves no copy behind when the creation is deleted.
    const pageUri = useMemo(() => page && `data:image/jpeg;base64,${crypto.encodeBase64(page.jpegBytes)}`, [crypto, page]);

    return (
        <>
            <ZoomableImage
                uri={pageUri ?? mediaStore.getFileUri(creation.thumbnailUri)}
                size={page ?? creation}
                label={getToolTitle(creation.tool)}
            />
            {pageCount > 1 && (
                <Stepper
                    label={t`Page`}
                    value={pageIndex}
                    min={0}
                    max={pages.length - 1}
                    formatValue={index => formatPagePosition(index, pageCount)}
                    onChange={setPageIndex}
                    style={styles.stepper}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    stepper: { paddingHorizontal: SPACING.sm },
});
