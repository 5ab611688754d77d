/** Capacity of Android's AsyncStorage database. The library's default, 6 MB, holds about 20 long letters. */
const ANDROID_DATABASE_SIZE_MB = 512;

module.exports = { ANDROID_DATABASE_SIZE_MB };
