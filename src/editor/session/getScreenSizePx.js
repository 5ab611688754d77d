import { Dimensions } from 'react-native';

import { scaleSize } from '~/graphics/geometry';

/** Returns the size of the screen in physical pixels. */
export function getScreenSizePx() {
    const screen = Dimensions.get('screen');
    return scaleSize(screen, screen.scale);
}
