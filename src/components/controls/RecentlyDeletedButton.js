import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '~/navigation/routes';

import AppIconButton from './AppIconButton';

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
