/** Returns `remainingMs` as `{ day, hour, minute, second }`. It rounds up, so all are 0 only when no time remains. */
export function splitCountdown(remainingMs) {
    const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
    return {
        day: Math.floor(secondCount / 86_400),
        hour: Math.floor(secondCount / 3600) % 24,
        minute: Math.floor(secondCount / 60) % 60,
        second: secondCount % 60,
    };
}
