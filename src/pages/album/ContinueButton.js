import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import { isImageCreation } from '~/pages/shared/creationDetails';
import { useToolChooser } from '~/pages/shared/useToolChooser';

/** Takes the images among `creations` to another tool. */
export default function ContinueButton({ creations }) {
    const { t } = useLingui();
    const openToolChooser = useToolChooser();
    const imageCreations = creations.filter(isImageCreation);

    return (
        <AppButton
            mode="tonal"
            icon="arrow-right"
            label={t`Continue in…`}
            isDisabled={imageCreations.length === 0}
            onPress={() => openToolChooser(imageCreations)}
        />
    );
}
