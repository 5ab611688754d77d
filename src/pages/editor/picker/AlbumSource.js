import { useMemo } from 'react';
import { useLingui } from '@lingui/react/macro';
import { useSelector } from 'react-redux';

import RecordLoader from '~/components/status/RecordLoader';
import StatusMessage from '~/components/status/StatusMessage';
import { useServices } from '~/global/ServicesContext';
import { convertCreationToAsset, getToolTitle, isImageCreation } from '~/pages/shared/creationDetails';
import CreationGrid from '~/pages/shared/CreationGrid';
import { creationCollection } from '~/store/reducers/collections';

import StampGrid, { STAMP_TOOL_ID } from './StampGrid';

function AlbumGrid({ toolId, creations, ...gridProps }) {
    const { t } = useLingui();
    if (creations.length === 0) {
        const toolTitle = getToolTitle(toolId);
        return (
            <StatusMessage
                icon="image-multiple-outline"
                title={t`Nothing to choose yet`}
                body={toolId ? t`What you make with ${toolTitle} appears here.` : t`What you make with Deckle appears here.`}
            />
        );
    }
    return <CreationGrid creations={creations} {...gridProps} />;
}

/** Lists the Album's images as assets: all of them, or those made with `toolId`. */
export default function AlbumSource({ toolId, selectedIds, onPress }) {
    const { mediaStore } = useServices();
    const allCreations = useSelector(creationCollection.selectAll);
    const creations = useMemo(
        () => allCreations.filter(creation => isImageCreation(creation) && (!toolId || creation.tool === toolId)),
        [allCreations, toolId],
    );

    function handlePress(creation) {
        onPress(convertCreationToAsset(mediaStore, creation));
    }

    const gridProps = { creations, selectedIds, onPress: handlePress };
    return (
        <RecordLoader collection={creationCollection}>
            {toolId === STAMP_TOOL_ID ? <StampGrid {...gridProps} /> : <AlbumGrid toolId={toolId} {...gridProps} />}
        </RecordLoader>
    );
}
