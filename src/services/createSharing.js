import { Share } from 'react-native';
import { shareAsync } from 'expo-sharing';
import RNShare from 'react-native-share';

async function shareFile(fileUri, mimeType) {
    try {
        await shareAsync(fileUri, { mimeType });
    } catch (error) {
        // Android rejects the second tap of a double tap. The first has opened the sheet.
        if (error.code !== 'ERR_SHARING_IN_PROGRESS') {
            throw error;
        }
    }
}

// expo-sharing takes one file.
async function shareFiles(fileUris) {
    const { success } = await RNShare.open({ urls: fileUris, failOnCancel: false });
    return success;
}

async function shareText(text) {
    // Android ignores `url`, and an app that receives a URL object can drop its fragment, which holds a letter's key.
    await Share.share({ message: text });
}

/** Creates the share sheet. Each function also resolves when the user dismisses it, `shareFiles` then with false. */
export function createSharing() {
    return { shareFile, shareFiles, shareText };
}
