import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import CodeScanner from '~/components/media/CodeScanner';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';
import { parseLetterLink } from '~/letters/link';
import { ROUTES } from '~/navigation/routes';

/** Scans a letter's QR code and replaces itself with the reader. */
export default function LetterScanner({ navigation }) {
    const { t } = useLingui();
    const { haptics } = useServices();

    function handleCodeScanned(text) {
        if (parseLetterLink(text)) {
            haptics.playSuccess();
            navigation.replace(ROUTES.letterReader, { link: text });
        } else {
            haptics.playError();
            showErrorToast(msg`That code isn’t a Deckle letter`);
        }
    }

    return (
        <CodeScanner hint={t`Point the camera at the letter’s QR code.`} onCodeScanned={handleCodeScanned}>
            <AppButton
                mode="tonal"
                icon="link-variant"
                label={t`Use a link instead`}
                onPress={() => navigation.popTo(ROUTES.received)}
            />
        </CodeScanner>
    );
}
