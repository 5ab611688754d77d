import { StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';

const STEP_FRACTION = 1 / 3;
const MIN_HIDDEN_LENGTH_PT = 1;
const LABELS_BY_DIRECTION = { left: msg`Look left`, right: msg`Look right`, up: msg`Look up`, down: msg`Look down` };

function listDirections(bounds, contentRect) {
    const stepX = bounds.width * STEP_FRACTION;
    const stepY = bounds.height * STEP_FRACTION;
    const overflowX = contentRect.width - bounds.width;
    const overflowY = contentRect.height - bounds.height;
    const hiddenLeft = bounds.x - contentRect.x;
    const hiddenTop = bounds.y - contentRect.y;

    return [
        { name: 'left', offset: { x: stepX, y: 0 }, overflow: overflowX, hiddenLength: hiddenLeft },
        { name: 'right', offset: { x: -stepX, y: 0 }, overflow: overflowX, hiddenLength: overflowX - hiddenLeft },
        { name: 'up', offset: { x: 0, y: stepY }, overflow: overflowY, hiddenLength: hiddenTop },
        { name: 'down', offset: { x: 0, y: -stepY }, overflow: overflowY, hiddenLength: overflowY - hiddenTop },
    ];
}

/** Buttons at the edges of `bounds` that pan content without a drag. `onPan` receives the content's offset in points. */
export default function PanButtons({ bounds, contentRect, onPan }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const directions = listDirections(bounds, contentRect).filter(({ overflow }) => overflow >= MIN_HIDDEN_LENGTH_PT);
    // A screenshot that only scrolls has its title and its text in the middle, which the buttons must not hide.
    const isScrollOnly = contentRect.width - bounds.width < MIN_HIDDEN_LENGTH_PT;

    return directions.map(({ name, offset, hiddenLength }) => (
        <AppIconButton
            key={name}
            icon={`arrow-${name}`}
            label={t(LABELS_BY_DIRECTION[name])}
            isDisabled={hiddenLength < MIN_HIDDEN_LENGTH_PT}
            onPress={() => onPan(offset)}
            style={[
                styles.button,
                isScrollOnly ? scrollStyles[name] : styles[name],
                { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
        />
    ));
}

const styles = StyleSheet.create({
    button: { position: 'absolute', borderWidth: 1 },
    left: { left: SPACING.xs, top: '50%', marginTop: -MIN_TARGET_SIZE / 2 },
    right: { right: SPACING.xs, top: '50%', marginTop: -MIN_TARGET_SIZE / 2 },
    up: { top: SPACING.xs, left: '50%', marginLeft: -MIN_TARGET_SIZE / 2 },
    down: { bottom: SPACING.xs, left: '50%', marginLeft: -MIN_TARGET_SIZE / 2 },
});

const scrollStyles = StyleSheet.create({
    up: { right: 0, top: '50%', marginTop: -MIN_TARGET_SIZE - SPACING.xs },
    down: { right: 0, top: '50%', marginTop: SPACING.xs },
});
