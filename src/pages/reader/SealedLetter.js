import { useRef, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { THEME_TITLES } from '~/components/letters/themeTitles';
import { useServices } from '~/global/ServicesContext';
import { OPENING_STEPS } from '~/letters/openingAnimation';
import { resolveLetterTheme } from '~/letters/themes';

import EnvelopeCaption from './EnvelopeCaption';
import EnvelopeLayout from './EnvelopeLayout';
import OpeningEnvelope from './OpeningEnvelope';
import PasswordForm from './PasswordForm';
import { getFadeOutStyle, useStepStyle } from './useStepStyle';

const OPENING_DURATION_MS = OPENING_STEPS.fadeOut.endMs;

/**
 * The sealed envelope. Opening it calls `onOpenStart`, plays the animation and then calls `onOpenEnd(content)`. With
 * `unlockLetter(password)`, which resolves to the content, it opens on the right password and not on a press.
 */
export default function SealedLetter({ letter, unlockLetter, onUnlockError, onOpenStart, onOpenEnd }) {
    const { t } = useLingui();
    const { haptics } = useServices();
    const { envelope, palette } = resolveLetterTheme(letter);
    const [cardTitle, setCardTitle] = useState(null);
    // A second tap can arrive before React renders the first.
    const hasStartedRef = useRef(false);
    const passwordFormRef = useRef(null);
    const elapsedMs = useSharedValue(0);
    const textStyle = useStepStyle(elapsedMs, OPENING_STEPS.breakSeal, getFadeOutStyle);
    const { to, from } = letter;
    const [envelopeTitle, paletteTitle] = [envelope, palette].map(({ id }) => t(THEME_TITLES[id]));
    const hintParts = [to && t`To ${to}`, from && t`From ${from}`, t`${envelopeTitle} envelope in ${paletteTitle}`];

    function openEnvelope(content) {
        if (hasStartedRef.current) {
            return;
        }
        hasStartedRef.current = true;
        Keyboard.dismiss();
        setCardTitle(content.title);
        haptics.playSuccess();
        onOpenStart?.();
        // Under Reduce Motion, withTiming jumps to the end.
        const timing = { duration: OPENING_DURATION_MS, easing: Easing.linear };
        const finishOpening = () => onOpenEnd(content);
        elapsedMs.set(withTiming(OPENING_DURATION_MS, timing, () => scheduleOnRN(finishOpening)));
    }

    const renderEnvelope = width => (
        <Pressable
            role="button"
            aria-label={t`Open the letter`}
            accessibilityHint={hintParts.filter(Boolean).join('. ')}
            onPress={() => (unlockLetter ? passwordFormRef.current.submitForm() : openEnvelope(letter))}
        >
            <OpeningEnvelope letter={letter} cardTitle={cardTitle} width={width} elapsedMs={elapsedMs} />
        </Pressable>
    );

    return (
        <EnvelopeLayout renderEnvelope={renderEnvelope} textStyle={textStyle}>
            {unlockLetter ? (
                <PasswordForm
                    ref={passwordFormRef}
                    hint={letter.passwordHint}
                    unlockLetter={unlockLetter}
                    onUnlock={openEnvelope}
                    onError={onUnlockError}
                />
            ) : (
                <EnvelopeCaption>{t`Tap the envelope to open it`}</EnvelopeCaption>
            )}
        </EnvelopeLayout>
    );
}
