import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import { usePermission } from '~/components/hooks/usePermission';
import StatusMessage from '~/components/status/StatusMessage';
import { useServices } from '~/global/ServicesContext';

import LibraryGrid from './LibraryGrid';

/** Asks for access to the photo library and shows its grid. The system's picker works without that access. */
export default function LibrarySource({ onBrowse, ...gridProps }) {
    const { t } = useLingui();
    const { links, photoLibrary } = useServices();
    const permission = usePermission(photoLibrary);
    const browseButton = <AppButton mode="tonal" label={t`Browse for a photo`} onPress={onBrowse} />;

    if (permission === null) {
        return null;
    }
    if (permission === 'undetermined') {
        return (
            <StatusMessage
                icon="image-lock-outline"
                title={t`Allow access to your photos`}
                body={t`Deckle shows them here for you to choose from. They never leave this phone.`}
            >
                {browseButton}
            </StatusMessage>
        );
    }
    if (permission === 'denied') {
        return (
            <StatusMessage
                icon="image-lock-outline"
                title={t`Deckle can’t see your photos`}
                body={t`Allow access in Settings to choose from them here, or browse for one without it. Your photos never leave this phone.`}
            >
                <AppButton label={t`Open Settings`} onPress={() => links.openSettings()} />
                {browseButton}
            </StatusMessage>
        );
    }
    return <LibraryGrid key={permission} isLimited={permission === 'limited'} browseButton={browseButton} {...gridProps} />;
}
