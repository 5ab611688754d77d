import { useNavigation } from '@react-navigation/native';

import { useServices } from '~/global/ServicesContext';
import { ROUTES } from '~/navigation/routes';

import { convertCreationToAsset } from './creationDetails';

/** Returns `openToolChooser(creations)`, which lists the tools in which those images can be continued. */
export function useToolChooser() {
    const navigation = useNavigation();
    const { mediaStore } = useServices();

    return creations =>
        navigation.navigate(ROUTES.toolChooser, {
            assets: creations.map(creation => convertCreationToAsset(mediaStore, creation)),
        });
}
