import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import BottomBar from '~/components/layout/BottomBar';
import ScreenHeader from '~/components/layout/ScreenHeader';
import RecordLoader from '~/components/status/RecordLoader';
import StatusMessage from '~/components/status/StatusMessage';
import ControlButton from '~/editor/controls/ControlButton';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import { formatDisplayDate } from '~/global/dates';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { ROUTES } from '~/navigation/routes';
import { useProGate } from '~/navigation/useProGate';
import {
    describeOutput,
    getCreationFormat,
    getToolTitle,
    getVideoFileName,
    isImageCreation,
} from '~/pages/shared/creationDetails';
import { useCreationActions } from '~/pages/shared/useCreationActions';
import { useCreationDeletion } from '~/pages/shared/useCreationDeletion';
import { creationCollection } from '~/store/reducers/collections';
import { findTool } from '~/tools/registry';

import ContinueButton from './ContinueButton';
import CreationImage from './CreationImage';
import LivePhotoShareSheet from './LivePhotoShareSheet';
import LivePhotoView from './LivePhotoView';

function useIsFileMissing(fileName) {
    const { mediaStore } = useServices();
    const [isMissing, setIsMissing] = useState(false);

    useEffect(() => {
        mediaStore.hasFile(fileName).then(
            hasFile => setIsMissing(!hasFile),
            error => logError('hasFile', error),
        );
    }, [mediaStore, fileName]);

    return isMissing;
}

function ShareButton({ creation, isDisabled }) {
    const { t } = useLingui();
    const { shareCreation, shareVideo } = useCreationActions();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <ControlButton
                icon="export-variant"
                label={t`Share`}
                isDisabled={isDisabled}
                onPress={() => (getVideoFileName(creation) ? setIsSheetOpen(true) : shareCreation(creation))}
            />
            {isSheetOpen && (
                <LivePhotoShareSheet
                    onShareVideo={() => shareVideo(creation)}
                    onSharePhoto={() => shareCreation(creation)}
                    onDismiss={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

function CreationActions({ creation, isFileMissing }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const runIfUnlocked = useProGate();
    const { saveToPhotos } = useCreationActions();
    const { startDelete, deleteDialog } = useCreationDeletion([creation.id], navigation.goBack);
    const tool = findTool(creation.tool);

    function editAgain() {
        runIfUnlocked(tool, () => navigation.navigate(ROUTES.toolEditor, { toolId: tool.id, creationId: creation.id }));
    }

    return (
        <>
            <ControlRow>
                <ShareButton creation={creation} isDisabled={isFileMissing} />
                {getCreationFormat(creation) !== 'pdf' && (
                    <ControlButton
                        icon="tray-arrow-down"
                        label={t`Save`}
                        aria-label={t`Save to Photos`}
                        isDisabled={isFileMissing}
                        onPress={() => saveToPhotos(creation)}
                    />
                )}
                {tool && <ControlButton icon="pencil-outline" label={t`Edit again`} onPress={editAgain} />}
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Delete`}
                    aria-label={t`Delete creation`}
                    onPress={startDelete}
                />
            </ControlRow>
            {isImageCreation(creation) && !isFileMissing && <ContinueButton creations={[creation]} />}
            {deleteDialog}
        </>
    );
}

function CreationPage({ creation }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const isFileMissing = useIsFileMissing(getVideoFileName(creation) ?? creation.outputUri);
    const OutputView = getVideoFileName(creation) ? LivePhotoView : CreationImage;
    const outputText = describeOutput({ ...creation, format: getCreationFormat(creation) });

    return (
        <View style={[styles.page, { backgroundColor: colors.canvas }]}>
            <ScreenHeader title={getToolTitle(creation.tool)} />
            {isFileMissing ? (
                <StatusMessage
                    icon="image-off-outline"
                    title={t`This file is missing`}
                    body={t`It isn’t on this phone. That can happen after a restore from a backup that leaves pictures out.`}
                />
            ) : (
                <OutputView creation={creation} />
            )}
            <BottomBar>
                <ControlHint text={`${formatDisplayDate(creation.createdAt)} · ${outputText}`} />
                <CreationActions creation={creation} isFileMissing={isFileMissing} />
            </BottomBar>
        </View>
    );
}

export default function CreationViewer({ route }) {
    const creation = useSelector(state => creationCollection.selectById(state, route.params.creationId));

    return (
        <RecordLoader collection={creationCollection}>
            {creation && <CreationPage key={creation.id} creation={creation} />}
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
});
