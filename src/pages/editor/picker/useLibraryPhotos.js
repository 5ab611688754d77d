import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';

const PAGE_SIZE = 120;

async function loadNextPage(photoLibrary, loadedAssets) {
    try {
        const page = await photoLibrary.listPhotos({ offset: loadedAssets.length, limit: PAGE_SIZE });
        return { assets: [...loadedAssets, ...page], hasMore: page.length === PAGE_SIZE };
    } catch (error) {
        logError('listPhotos', error);
        return { assets: loadedAssets, error };
    }
}

/** Returns the library's `assets` (null while loading) a page at a time, and lists them again when the library changes. */
export function useLibraryPhotos() {
    const { photoLibrary } = useServices();
    const [request, setRequest] = useState({ loadedAssets: [] });
    const [{ assets, hasMore, error }, setResult] = useState({ assets: null });

    useEffect(() => photoLibrary.subscribeToPhotoChanges(() => setRequest({ loadedAssets: [] })), [photoLibrary]);

    useEffect(() => {
        let isCurrent = true;
        loadNextPage(photoLibrary, request.loadedAssets).then(result => isCurrent && setResult(result));
        return () => {
            isCurrent = false;
        };
    }, [photoLibrary, request]);

    return {
        assets,
        error,
        loadMore: () => hasMore && setRequest({ loadedAssets: assets }),
        reloadPhotos: () => setRequest({ loadedAssets: [] }),
    };
}
