import { useLingui } from '@lingui/react/macro';

import AppIconButton from '~/components/controls/AppIconButton';

/** The header button that opens PrintSheet. */
export default function PrintButton({ onPress }) {
    const { t } = useLingui();
    return <AppIconButton icon="printer-outline" label={t`Save or print`} onPress={onPress} />;
}
