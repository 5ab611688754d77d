import { useNavigation } from '@react-navigation/native';

import AppButton from '~/components/controls/AppButton';
import { ROUTES } from '~/navigation/routes';

/** A button that opens the tool with `toolId`. */
export default function NewCreationButton({ toolId, ...buttonProps }) {
    const navigation = useNavigation();

    return <AppButton {...buttonProps} onPress={() => navigation.navigate(ROUTES.toolEditor, { toolId })} />;
}
