import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { setLightness } from '~/color/tones';
import { ICON_SIZES } from '~/global/theme';
import { getPhotoAccent } from '~/graphics/photoColors';
import CreationThumbnail from '~/pages/shared/CreationThumbnail';
import { getTicketFaceRect } from '~/tools/photoTicket/drawPhotoTicket';

import { useLinkedCreation } from './useLinkedCreation';

const BACKDROP_LIGHTNESS = { light: 0.76, dark: 0.58 };
const MAX_BACKDROP_CHROMA = 0.11;
const FACE_SHADOW = '0 1px 6px rgba(0, 0, 0, 0.45)';
// From back to front. `offset` is across the ticket, in multiples of its short edge.
const SINGLE_LAYOUT = { sizeRatio: 0.86, layers: [{ offset: 0, degrees: 0 }] };
const STACK_LAYOUT = {
    sizeRatio: 0.78,
    layers: [
        { offset: -0.5, degrees: -10 },
        { offset: 0.5, degrees: 10 },
        { offset: 0, degrees: 0 },
    ],
};

// The file's margin is cut off, because it is white in a JPEG.
function TicketFace({ creation, maxWidth, maxHeight, offset, degrees }) {
    const face = getTicketFaceRect(creation);
    const scale = Math.min(maxWidth / face.width, maxHeight / face.height);
    const [width, height] = [face.width * scale, face.height * scale];
    const translation = width > height ? { translateY: offset * height } : { translateX: offset * width };

    return (
        <View style={[styles.face, { width, height, transform: [translation, { rotate: `${degrees}deg` }] }]}>
            <CreationThumbnail
                creation={creation}
                style={{ width: creation.width * scale, height: creation.height * scale, margin: -face.x * scale }}
            />
        </View>
    );
}

/** The ticket of `stub`, alone or as a stack, on its photo's colour. Without a stub it shows the symbol of a door list. */
export default function TicketArtwork({ stub, isStack, width, height }) {
    const { colors, dark } = useTheme();
    const creation = useLinkedCreation(stub ?? {});
    const photo = creation?.photos?.[0];
    const { sizeRatio, layers } = isStack ? STACK_LAYOUT : SINGLE_LAYOUT;
    const backgroundColor = photo
        ? setLightness(getPhotoAccent(photo), BACKDROP_LIGHTNESS[dark ? 'dark' : 'light'], MAX_BACKDROP_CHROMA)
        : colors.primaryContainer;

    return (
        <View aria-hidden style={[styles.backdrop, { minWidth: width, minHeight: height, backgroundColor }]}>
            {creation ? (
                layers.map(layer => (
                    <TicketFace
                        key={layer.offset}
                        creation={creation}
                        maxWidth={width * sizeRatio}
                        maxHeight={Math.min(width, height) * sizeRatio}
                        {...layer}
                    />
                ))
            ) : (
                <Icon
                    source={stub ? 'ticket-outline' : 'clipboard-list-outline'}
                    size={ICON_SIZES.xl}
                    color={colors.primary}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    face: { position: 'absolute', borderRadius: 2, overflow: 'hidden', boxShadow: FACE_SHADOW },
});
