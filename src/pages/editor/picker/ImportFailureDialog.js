import { View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';
import { formatPhotoNumber } from '~/editor/controls/valueFormats';
import { formatDisplayDate } from '~/global/dates';
import { getPhotoErrorMessage } from '~/media/photoErrors';

// The system's picker on iOS gives no file name, so the position and the date identify the photo too.
function getAssetLabel({ index, asset: { fileName, capturedOn } }, assetCount) {
    const parts = [assetCount > 1 && formatPhotoNumber(index), fileName, capturedOn && formatDisplayDate(capturedOn)];
    return parts.filter(Boolean).join(' · ');
}

function FailureRow({ label, error }) {
    return (
        <View>
            {label !== '' && <Text variant="titleSmall">{label}</Text>}
            <Text variant="bodyMedium">{getPhotoErrorMessage(error)}</Text>
        </View>
    );
}

/** Names each of the `failures` of importAssets, with its reason. */
export default function ImportFailureDialog({ failures, assetCount, hasMinPhotoCount, onResult }) {
    const { t } = useLingui();
    const failureCount = failures.length;
    const title = assetCount === 1 ? t`That didn’t open` : t`${failureCount} of ${assetCount} photos didn’t open`;
    const actions = <AppButton label={hasMinPhotoCount ? t`Continue with the rest` : t`OK`} onPress={onResult} />;

    return (
        <AppDialog title={title} actions={actions} onDismiss={onResult}>
            {failures.map(failure => (
                <FailureRow key={failure.index} label={getAssetLabel(failure, assetCount)} error={failure.error} />
            ))}
        </AppDialog>
    );
}
