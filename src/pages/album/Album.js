import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import RecentlyDeletedButton from '~/components/controls/RecentlyDeletedButton';
import { useSelection } from '~/components/hooks/useSelection';
import ScreenHeader from '~/components/layout/ScreenHeader';
import RecordLoader from '~/components/status/RecordLoader';
import StatusMessage from '~/components/status/StatusMessage';
import { logError } from '~/global/logger';
import { ROUTES } from '~/navigation/routes';
import CreationGrid from '~/pages/shared/CreationGrid';
import { recoverLostCreations } from '~/store/actions/fileCleanup';
import { updateSettings } from '~/store/actions/settings';
import { creationCollection } from '~/store/reducers/collections';

import SelectionActions from './SelectionActions';
import ToolFilter from './ToolFilter';

function CreationBrowser({ creations }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const [filterToolId, setFilterToolId] = useState(null);
    const { selectedItems, selectedIds, toggleItem, setSelectedItems } = useSelection(null);
    const toolIds = useMemo(() => [...new Set(creations.map(creation => creation.tool))], [creations]);
    const toolId = toolIds.includes(filterToolId) ? filterToolId : null;
    const shownCreations = useMemo(
        () => (toolId ? creations.filter(({ tool }) => tool === toolId) : creations),
        [creations, toolId],
    );

    function selectTool(nextToolId) {
        setFilterToolId(nextToolId);
        // A delete must not include creations that the filter hides.
        setSelectedItems(items => items && []);
    }

    function handlePress(creation) {
        if (selectedIds) {
            toggleItem(creation);
        } else {
            navigation.navigate(ROUTES.creationViewer, { creationId: creation.id });
        }
    }

    return (
        <>
            {toolIds.length > 1 && <ToolFilter toolIds={toolIds} selectedToolId={toolId} onSelect={selectTool} />}
            <CreationGrid
                key={toolId}
                creations={shownCreations}
                selectedIds={selectedIds}
                onPress={handlePress}
                onLongPress={selectedIds ? undefined : creation => setSelectedItems([creation])}
            />
            {selectedIds ? (
                <SelectionActions
                    creations={selectedItems}
                    onSelectAll={() => setSelectedItems(shownCreations)}
                    onEnd={() => setSelectedItems(null)}
                />
            ) : (
                <ScreenHeader title={t`Album`}>
                    <View style={styles.headerActions}>
                        <RecentlyDeletedButton />
                        <AppButton isInHeader mode="text" label={t`Select`} onPress={() => setSelectedItems([])} />
                    </View>
                </ScreenHeader>
            )}
        </>
    );
}

function EmptyAlbum() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const navigation = useNavigation();

    function openTools() {
        dispatch(updateSettings({ homeMode: 'creative' })).catch(error => logError('updateSettings', error));
        navigation.popTo(ROUTES.home);
    }

    return (
        <StatusMessage
            icon="image-multiple-outline"
            title={t`Nothing here yet`}
            body={t`Everything you make is kept here, on this phone.`}
        >
            <ScreenHeader title={t`Album`}>
                <RecentlyDeletedButton />
            </ScreenHeader>
            <AppButton label={t`Make something`} onPress={openTools} />
        </StatusMessage>
    );
}

export default function Album() {
    const dispatch = useDispatch();
    const creations = useSelector(creationCollection.selectAll);

    useEffect(() => {
        dispatch(recoverLostCreations()).catch(error => logError('recoverLostCreations', error));
    }, [dispatch]);

    return (
        <RecordLoader collection={creationCollection}>
            {creations.length > 0 ? <CreationBrowser creations={creations} /> : <EmptyAlbum />}
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    headerActions: { flexDirection: 'row', alignItems: 'center' },
});
