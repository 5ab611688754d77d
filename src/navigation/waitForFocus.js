/** Resolves once the screen of `navigation` is in front. An incoming link or share can cover it during a long task. */
export async function waitForFocus(navigation) {
    if (navigation.isFocused()) {
        return;
    }
    await new Promise(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
            unsubscribe();
            resolve();
        });
    });
}
