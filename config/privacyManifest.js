// Apple's reason codes. The app lists those of its libraries too, because a statically linked manifest can be missed.
const API_REASONS_BY_CATEGORY = {
    UserDefaults: ['CA92.1', '1C8F.1'], // The app's own preferences, and the data from its share extension.
    FileTimestamp: ['C617.1', '3B52.1'], // Files in the app's container, and files that the user picked.
    SystemBootTime: ['35F9.1'], // Elapsed time within the app.
    DiskSpace: ['E174.1'], // Whether a failed write lacked space.
};

// The account (Google sign-in adds a name to it), its PRO purchase, and a sent letter's ciphertext and theme ids.
const COLLECTED_DATA_TYPES = ['EmailAddress', 'Name', 'UserID', 'PurchaseHistory', 'OtherUserContent'];

/** The contents of PrivacyInfo.xcprivacy. */
const PRIVACY_MANIFEST = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS_BY_CATEGORY).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(dataType => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
};

module.exports = { PRIVACY_MANIFEST };
