const DEFAULT_LANGUAGE_ID = 'en';
// Browsers usually name Chinese by its region, which implies the script.
const TRADITIONAL_CHINESE_PATTERN = /^zh-(hant|hk|mo|tw)\b/i;

function getLanguageCode(languageTag) {
    return languageTag.split('-')[0].toLowerCase();
}

function findLanguage(languageTag, languageIds) {
    if (TRADITIONAL_CHINESE_PATTERN.test(languageTag) && languageIds.includes('zh-Hant')) {
        return 'zh-Hant';
    }
    return languageIds.find(id => id !== 'zh-Hant' && getLanguageCode(id) === getLanguageCode(languageTag));
}

/** Returns the one of `languageIds` that best suits `acceptedTags`, which are in the browser's order of preference. */
function chooseLanguage(acceptedTags, languageIds) {
    return acceptedTags.map(tag => findLanguage(tag, languageIds)).find(Boolean) ?? DEFAULT_LANGUAGE_ID;
}

module.exports = { chooseLanguage };
