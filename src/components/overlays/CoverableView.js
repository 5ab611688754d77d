import { use } from 'react';
import { View } from 'react-native';

import { ToastAnchorContext } from './ToastHost';

function ignoreAnchors() {}

/** A View that stays mounted while `isCovered`, when screen readers skip it and its ToastAnchors do not position toasts. */
export default function CoverableView({ isCovered, ...viewProps }) {
    const setAnchors = use(ToastAnchorContext);

    return (
        <ToastAnchorContext value={isCovered ? ignoreAnchors : setAnchors}>
            <View aria-hidden={isCovered} collapsable={false} {...viewProps} />
        </ToastAnchorContext>
    );
}
