import { useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import Animated, {
    clamp,
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';

import AppIconButton from '~/components/controls/AppIconButton';
import { RADII, SPACING } from '~/global/theme';
import { selectLetterTextScale } from '~/store/reducers/settings';

import LetterPage from './LetterPage';
import TextSizeButtons from './TextSizeButtons';

const MAX_PAGE_WIDTH = 640;
const TURN_TILT_DEGREES = 3;
const TURN_SHRINK_FRACTION = 0.12;

function TurningPage({ pageIndex, scrollPosition, width, isCurrent, children }) {
    const shouldReduceMotion = useReducedMotion();
    const turnStyle = useAnimatedStyle(() => {
        const offset = shouldReduceMotion ? 0 : clamp(pageIndex - scrollPosition.get(), -1, 1);
        return {
            transform: [
                { rotate: `${offset * TURN_TILT_DEGREES}deg` },
                { scale: 1 - Math.abs(offset) * TURN_SHRINK_FRACTION },
            ],
        };
    });

    return (
        <Animated.View aria-hidden={!isCurrent} style={[styles.page, { width }, turnStyle]}>
            {children}
        </Animated.View>
    );
}

/** Fills a screen with the read-only pages of `letter`, which turn by a swipe or by the buttons under them. */
export default function LetterPages({ letter }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { width } = useWindowDimensions();
    const shouldReduceMotion = useReducedMotion();
    const textScale = useSelector(selectLetterTextScale);
    const scrollViewRef = useRef(null);
    const scrollPosition = useSharedValue(0);
    const [currentIndex, setCurrentIndex] = useState(0);
    const pageCount = letter.pages.length;
    const pageWidth = Math.min(width - 2 * SPACING.md, MAX_PAGE_WIDTH);
    const formatPageLabel = pageNumber => t`Page ${pageNumber} of ${pageCount}`;

    const handleScroll = useAnimatedScrollHandler(event => {
        const position = clamp(event.contentOffset.x / width, 0, pageCount - 1);
        if (Math.round(position) !== Math.round(scrollPosition.get())) {
            scheduleOnRN(setCurrentIndex, Math.round(position));
        }
        scrollPosition.set(position);
    });

    function turnToPage(pageIndex) {
        setCurrentIndex(pageIndex);
        scrollViewRef.current.scrollTo({ x: pageIndex * width, animated: !shouldReduceMotion });
        AccessibilityInfo.announceForAccessibility(formatPageLabel(pageIndex + 1));
    }

    return (
        <View style={styles.container}>
            <Animated.ScrollView
                ref={scrollViewRef}
                horizontal
                pagingEnabled
                scrollEnabled={pageCount > 1}
                showsHorizontalScrollIndicator={false}
                onScroll={handleScroll}
                style={styles.container}
            >
                {letter.pages.map((_, pageIndex) => (
                    <TurningPage
                        key={pageIndex}
                        pageIndex={pageIndex}
                        scrollPosition={scrollPosition}
                        width={width}
                        isCurrent={pageIndex === currentIndex}
                    >
                        {Math.abs(pageIndex - currentIndex) <= 1 && (
                            <LetterPage letter={letter} pageIndex={pageIndex} width={pageWidth} textScale={textScale} />
                        )}
                    </TurningPage>
                ))}
            </Animated.ScrollView>
            <View style={[styles.toolbar, { backgroundColor: colors.surface }]}>
                {pageCount > 1 && (
                    <View style={[styles.pager, { borderColor: colors.outlineVariant }]}>
                        <AppIconButton
                            icon="chevron-left"
                            label={t`Previous page`}
                            isDisabled={currentIndex === 0}
                            onPress={() => turnToPage(currentIndex - 1)}
                        />
                        <Text variant="labelLarge" style={styles.pageLabel}>
                            {formatPageLabel(currentIndex + 1)}
                        </Text>
                        <AppIconButton
                            icon="chevron-right"
                            label={t`Next page`}
                            isDisabled={currentIndex === pageCount - 1}
                            onPress={() => turnToPage(currentIndex + 1)}
                        />
                    </View>
                )}
                <TextSizeButtons />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    page: { height: '100%', alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
    toolbar: {
        flexDirection: 'row',
        alignSelf: 'center',
        maxWidth: '100%',
        marginBottom: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.full,
    },
    pager: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', borderRightWidth: 1 },
    pageLabel: { flexShrink: 1, textAlign: 'center' },
});
