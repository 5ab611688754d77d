/** Creates a clipboard that records `copiedTexts` and reads back the last one. */
export function createFakeClipboard() {
    const copiedTexts = [];

    return {
        async copyText(text) {
            copiedTexts.push(text);
        },
        readText: async () => copiedTexts.at(-1) ?? '',

        copiedTexts,
    };
}
