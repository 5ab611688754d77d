import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import BottomBar from '~/components/layout/BottomBar';
import RecordLoader from '~/components/status/RecordLoader';
import StatusMessage from '~/components/status/StatusMessage';
import { ROUTES } from '~/navigation/routes';
import CreationGrid from '~/pages/shared/CreationGrid';
import { getStampName } from '~/pages/shared/recordDescriptions';
import { stampCollection } from '~/store/reducers/collections';

export const STAMP_TOOL_ID = 'stampStudio';

/** A CreationGrid of stamps, each over its name in the collection, with a link to Stamp Studio. */
export default function StampGrid({ creations, ...gridProps }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const stamps = useSelector(stampCollection.selectAll);
    const getCaption = creation => getStampName(stamps.find(stamp => stamp.creationId === creation.id) ?? {});
    // navigate would reuse the editor that is open under the picker, and a double tap must not push twice.
    const openStampStudio = () =>
        navigation.isFocused() && navigation.push(ROUTES.toolEditor, { toolId: STAMP_TOOL_ID, shouldReturn: true });

    if (creations.length === 0) {
        return (
            <StatusMessage
                icon="postage-stamp"
                title={t`No stamps yet`}
                body={t`Make one from a photo. Your postcard will wait here.`}
            >
                <AppButton label={t`Make a stamp`} onPress={openStampStudio} />
            </StatusMessage>
        );
    }
    return (
        <RecordLoader collection={stampCollection}>
            <CreationGrid creations={creations} getCaption={getCaption} {...gridProps} />
            <BottomBar>
                <AppButton mode="tonal" icon="plus" label={t`Make a stamp`} onPress={openStampStudio} />
            </BottomBar>
        </RecordLoader>
    );
}
