import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import AppIconButton from '~/components/controls/AppIconButton';
import { ROUTES } from '~/navigation/routes';

export default function RecentlyDeletedButton() {
    const { t } = useLingui();
    const navigation = useNavigation();

    return (
        <AppIconButton
            icon="delete-clock-outline"
            label={t`Recently Deleted`}
            onPress={() => navigation.navigate(ROUTES.recentlyDeleted)}
        />
    );
}
