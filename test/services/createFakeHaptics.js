/** Creates haptics that record `playedEffects`. */
export function createFakeHaptics() {
    const playedEffects = [];

    function playEffect(effectName) {
        playedEffects.push(effectName);
    }

    return {
        playTap: () => playEffect('tap'),
        playSelection: () => playEffect('selection'),
        playSuccess: () => playEffect('success'),
        playError: () => playEffect('error'),
        playAlarm: () => playEffect('alarm'),

        playedEffects,
    };
}
