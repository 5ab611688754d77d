import { use, useEffect, useId, useRef, useState } from 'react';
import { View } from 'react-native';
import { NavigationContext, useIsFocused } from '@react-navigation/native';

import { ToastAnchorContext } from './ToastHost';

function AnchorRegistration({ top }) {
    const setAnchors = use(ToastAnchorContext);
    const id = useId();

    useEffect(() => {
        setAnchors(anchors => [...anchors, { id, top }]);
        return () => setAnchors(anchors => anchors.filter(anchor => anchor.id !== id));
    }, [id, top, setAnchors]);

    return null;
}

function ScreenAnchorRegistration({ top }) {
    return useIsFocused() && <AnchorRegistration top={top} />;
}

/** A View of controls near the bottom of the screen. Toasts stay above it while its screen is in front. */
export default function ToastAnchor({ children, ...viewProps }) {
    const viewRef = useRef(null);
    const [top, setTop] = useState(null);
    // Inside an overlay there is no screen, and useIsFocused would throw.
    const Registration = use(NavigationContext) ? ScreenAnchorRegistration : AnchorRegistration;

    function measureTop() {
        viewRef.current?.measure((x, y, width, height, pageX, pageY) => setTop(height > 0 ? pageY : null));
    }

    return (
        <View ref={viewRef} onLayout={measureTop} {...viewProps}>
            {children}
            {top !== null && <Registration top={top} />}
        </View>
    );
}
