import { StyleSheet } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { getFailureMessage } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';
import { useEditor } from '~/editor/session/editorContext';
import { RADII } from '~/global/theme';

import { EXPORT_MESSAGES_BY_CODE } from './useExport';

const PHOTO_SIZE = 96;

function describeExportedItems(exportedCount) {
    return msg`${plural(exportedCount, {
        one: 'The one before it is saved in your Album. The rest are still here.',
        other: 'The # before it are saved in your Album. The rest are still here.',
    })}`;
}

/** Names the item at which a batch stopped, which is the first that remains in the editor. */
export default function ExportFailureDialog({ failure: { error, itemIndex, itemCount }, onDismiss }) {
    const { t } = useLingui();
    const { tool, session, listExportRequests, getPhotoUri } = useEditor();
    const [{ item }] = listExportRequests();
    const itemTitle = tool.getItemTitle?.({ ...item, itemIndex });
    const itemNumber = itemIndex + 1;

    function showFailedItem() {
        session.showItem(0);
        onDismiss();
    }

    return (
        <AppDialog
            title={itemTitle ? t`“${itemTitle}” wasn’t exported` : t`Photo ${itemNumber} of ${itemCount} wasn’t exported`}
            actions={<AppButton label={t`OK`} onPress={showFailedItem} />}
            onDismiss={showFailedItem}
        >
            {!itemTitle && <Image source={getPhotoUri(item.photos[0])} alt="" cachePolicy="none" style={styles.photo} />}
            <Text variant="bodyLarge">{getFailureMessage(error, EXPORT_MESSAGES_BY_CODE)}</Text>
            {itemIndex > 0 && <Text variant="bodyLarge">{t(describeExportedItems(itemIndex))}</Text>}
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.md },
});
