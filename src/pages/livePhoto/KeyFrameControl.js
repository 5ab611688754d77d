import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import SliderRow from '~/components/controls/SliderRow';

/** Chooses `stillTime` among a segment's `frameTimes`, by slider or frame by frame. */
export default function KeyFrameControl({ frameTimes, stillTime, onChange }) {
    const { t } = useLingui();
    const frameNumber = frameTimes.indexOf(stillTime) + 1;
    const frameCount = frameTimes.length;
    const valueText = t`${frameNumber} of ${frameCount}`;
    const selectFrame = number => onChange(frameTimes[Math.round(number) - 1]);

    return (
        <SliderRow
            label={t`Key frame`}
            value={frameNumber}
            valueText={valueText}
            minimumValue={1}
            maximumValue={frameCount}
            step={1}
            decreaseButton={{
                icon: 'chevron-left',
                label: t`Previous frame`,
                isDisabled: frameNumber === 1,
                onPress: () => selectFrame(frameNumber - 1),
            }}
            increaseButton={{
                icon: 'chevron-right',
                label: t`Next frame`,
                isDisabled: frameNumber === frameCount,
                onPress: () => selectFrame(frameNumber + 1),
            }}
            onValueChange={selectFrame}
        >
            <Text aria-hidden variant="titleSmall">
                {valueText}
            </Text>
        </SliderRow>
    );
}
