/** Creates an app switcher whose `getIsPreviewHidden` reports the last call. */
export function createFakeAppSwitcher() {
    let isPreviewHidden = false;

    return {
        async hidePreview() {
            isPreviewHidden = true;
        },
        async showPreview() {
            isPreviewHidden = false;
        },

        getIsPreviewHidden: () => isPreviewHidden,
    };
}
