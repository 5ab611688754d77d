import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { Easing } from 'react-native-reanimated';

import AddressLabel from '~/components/letters/AddressLabel';
import LetterSpans from '~/components/letters/LetterSpans';
import Paper from '~/components/letters/Paper';
import { getPaperShadow } from '~/components/letters/shadows';
import VectorDrawing from '~/components/letters/VectorDrawing';
import { FONT_FAMILIES } from '~/global/fonts';
import { createEnvelopeLayers, ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';
import { OPENING_GEOMETRY, OPENING_STEPS } from '~/letters/openingAnimation';
import { resolveLetterTheme } from '~/letters/themes';

import { getFadeOutStyle, useStepStyle } from './useStepStyle';

const { cardScale, cardRiseFraction, cardFontFraction, envelopeDropFraction } = OPENING_GEOMETRY;
const PERSPECTIVE = 960;
const MAX_TITLE_LINE_COUNT = 4;
const easeIn = Easing.quad;
const easeInOut = Easing.inOut(Easing.quad);

function getClosedFlapStyle(progress) {
    'worklet';
    return {
        opacity: progress < 1 ? 1 : 0,
        transform: [{ perspective: PERSPECTIVE }, { rotateX: `${90 * easeIn(progress)}deg` }],
    };
}

function getOpenFlapStyle(progress) {
    'worklet';
    return {
        opacity: progress > 0 ? 1 : 0,
        transform: [{ perspective: PERSPECTIVE }, { rotateX: `${-90 * easeIn(1 - progress)}deg` }],
    };
}

/** The envelope of `letter` at the time `elapsedMs`, a shared value, of its opening animation. `cardTitle` is optional. */
export default function OpeningEnvelope({ letter, cardTitle, width, elapsedMs }) {
    const layers = useMemo(() => createEnvelopeLayers(letter), [letter]);
    const height = width / ENVELOPE_ASPECT_RATIO;
    const titleStyle = { color: resolveLetterTheme(letter).palette.colors.accent, fontSize: width * cardFontFraction };

    const sealStyle = useStepStyle(elapsedMs, OPENING_STEPS.breakSeal, getFadeOutStyle);
    const closedFlapStyle = useStepStyle(elapsedMs, OPENING_STEPS.liftFlap, getClosedFlapStyle);
    const openFlapStyle = useStepStyle(elapsedMs, OPENING_STEPS.unfoldFlap, getOpenFlapStyle);
    const fadeStyle = useStepStyle(elapsedMs, OPENING_STEPS.fadeOut, getFadeOutStyle);
    const dropStyle = useStepStyle(elapsedMs, OPENING_STEPS.lowerEnvelope, progress => {
        'worklet';
        return { transform: [{ translateY: height * envelopeDropFraction * easeInOut(progress) }] };
    });
    const cardStyle = useStepStyle(elapsedMs, OPENING_STEPS.slideCard, progress => {
        'worklet';
        return { transform: [{ translateY: -height * cardRiseFraction * easeInOut(progress) }, { scale: cardScale }] };
    });

    return (
        <Animated.View aria-hidden style={[{ width, height }, dropStyle, fadeStyle]}>
            <Animated.View
                style={[styles.openFlap, { width, height, top: StyleSheet.hairlineWidth - height }, openFlapStyle]}
            >
                <VectorDrawing drawing={layers.openFlap} />
            </Animated.View>
            <View style={[styles.layer, { boxShadow: getPaperShadow(width) }]}>
                <VectorDrawing drawing={layers.interior} />
            </View>
            <Animated.View style={[styles.layer, cardStyle]}>
                <Paper themeIds={letter} width={width} style={styles.card}>
                    <Text allowFontScaling={false} numberOfLines={MAX_TITLE_LINE_COUNT} style={[styles.title, titleStyle]}>
                        {cardTitle && <LetterSpans nodes={[{ text: cardTitle }]} />}
                    </Text>
                </Paper>
            </Animated.View>
            <VectorDrawing drawing={layers.pocket} />
            <Animated.View style={[styles.layer, styles.closedFlap, closedFlapStyle]}>
                <VectorDrawing drawing={layers.closedFlap} />
                <Animated.View style={[styles.layer, sealStyle]}>
                    <VectorDrawing drawing={layers.seal} />
                </Animated.View>
            </Animated.View>
            <AddressLabel letter={letter} width={width} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0 },
    closedFlap: { transformOrigin: 'top' },
    openFlap: { position: 'absolute', transformOrigin: 'bottom' },
    card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    title: { maxWidth: '76%', fontFamily: FONT_FAMILIES.letterItalic, textAlign: 'center' },
});
