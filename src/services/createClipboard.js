import Clipboard from '@react-native-clipboard/clipboard';

/** Creates the clipboard. `readText` resolves with '' when it holds no text. */
export function createClipboard() {
    return {
        copyText: async text => Clipboard.setString(text),
        async readText() {
            const text = await Clipboard.getString();
            // For a copied image, the Android module converts Java's null to a string.
            return text === 'null' ? '' : text;
        },
    };
}
