import AppIconButton from '~/components/controls/AppIconButton';

/** The header button that opens PrintSheet. */
export default function PrintButton({ onPress }) {
    return <AppIconButton icon="printer-outline" label="Save or print" onPress={onPress} />;
}
