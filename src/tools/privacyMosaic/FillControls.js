import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlHint from '~/editor/controls/ControlHint';
import SliderControl from '~/editor/controls/SliderControl';
import { useParam } from '~/editor/session/editorContext';
import { getOption } from '~/tools/shared/getOption';

import { EMOJI_OPTIONS, MAX_BLOCK_SIZE_PX, MIN_BLOCK_SIZE_PX, MOSAIC_STYLES } from './mosaicOptions';

/** Chooses what the covers look like. */
export default function FillControls() {
    const { t } = useLingui();
    const styleId = useParam('styleId');

    return (
        <>
            <ChoiceControl name="styleId" label={msg({ message: 'Fill', context: 'mosaic' })} options={MOSAIC_STYLES} />
            <ControlHint text={getOption(MOSAIC_STYLES, styleId).description} />
            {styleId === 'emoji' && <ChoiceControl name="emojiId" label={t`Emoji`} options={EMOJI_OPTIONS} />}
            {(styleId === 'secure' || styleId === 'classic') && (
                <SliderControl
                    name="blockSizePx"
                    label={t`Block size`}
                    min={MIN_BLOCK_SIZE_PX}
                    max={MAX_BLOCK_SIZE_PX}
                    formatValue={sizePx => `${sizePx} px`}
                />
            )}
        </>
    );
}
