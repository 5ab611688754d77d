import { CRYPTO_CHECKS } from './groups/cryptoChecks';
import { FACE_CHECKS } from './groups/faceChecks';
import { FONT_CHECKS } from './groups/fontChecks';
import { INTERACTIVE_CHECKS } from './groups/interactiveChecks';
import { LOCALE_CHECKS } from './groups/localeChecks';
import { NETWORK_CHECKS } from './groups/networkChecks';
import { PHOTO_CHECKS } from './groups/photoChecks';
import { STORAGE_CHECKS } from './groups/storageChecks';
import { TOOL_CHECKS } from './groups/toolChecks';
import { VIDEO_CHECKS } from './groups/videoChecks';

/**
 * A check is `{ title, run(services, showDialog) }`, with a unique title. It fails by throwing, returns null when the tester
 * cancels it, and may return `{ detail, durationMs, imageUri }`. `showDialog(onResult => element)` resolves with the result.
 */
export const CHECK_GROUPS = [
    { title: 'Crypto', checks: CRYPTO_CHECKS },
    { title: 'Storage', checks: STORAGE_CHECKS },
    { title: 'Photo import', checks: PHOTO_CHECKS },
    { title: 'Face detection', checks: FACE_CHECKS },
    { title: 'Video', checks: VIDEO_CHECKS },
    { title: 'Language', checks: LOCALE_CHECKS },
    { title: 'System fonts', checks: FONT_CHECKS },
    { title: 'Network', checks: NETWORK_CHECKS },
    { title: 'Export at 12 MP', checks: TOOL_CHECKS },
    { title: 'Interactive', checks: INTERACTIVE_CHECKS, isInteractive: true },
];
