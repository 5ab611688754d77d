import { i18n } from '~/global/i18n';

const PRO_SUFFIX = 'Pro';

// `npm run build:pictures` renders the files.
const PICTURES = {
    album: require('../../assets/tiles/album.jpg'),
    bubbleStamp: require('../../assets/tiles/bubbleStamp.jpg'),
    colorRelationship: require('../../assets/tiles/colorRelationship.jpg'),
    customSignature: require('../../assets/tiles/customSignature.jpg'),
    flowingLightFan: require('../../assets/tiles/flowingLightFan.jpg'),
    glassArchive: require('../../assets/tiles/glassArchive.jpg'),
    glassCalendar: require('../../assets/tiles/glassCalendar.jpg'),
    instantJournal: require('../../assets/tiles/instantJournal.jpg'),
    instantJournalPro: require('../../assets/tiles/instantJournalPro.jpg'),
    lightAndColor: require('../../assets/tiles/lightAndColor.jpg'),
    livePhoto: require('../../assets/tiles/livePhoto.jpg'),
    motionCard: require('../../assets/tiles/motionCard.jpg'),
    paletteCard: require('../../assets/tiles/paletteCard.jpg'),
    paletteCardPro: require('../../assets/tiles/paletteCardPro.jpg'),
    photoBack: require('../../assets/tiles/photoBack.jpg'),
    photoBackPro: require('../../assets/tiles/photoBackPro.jpg'),
    photoCalendar: require('../../assets/tiles/photoCalendar.jpg'),
    photoCalendarPro: require('../../assets/tiles/photoCalendarPro.jpg'),
    photoPainting: require('../../assets/tiles/photoPainting.jpg'),
    photoPaintingPro: require('../../assets/tiles/photoPaintingPro.jpg'),
    photoSketch: require('../../assets/tiles/photoSketch.jpg'),
    photoSketchPro: require('../../assets/tiles/photoSketchPro.jpg'),
    photoTicket: require('../../assets/tiles/photoTicket.jpg'),
    photoTicketPro: require('../../assets/tiles/photoTicketPro.jpg'),
    postcard: require('../../assets/tiles/postcard.jpg'),
    postcardPro: require('../../assets/tiles/postcardPro.jpg'),
    privacyMosaic: require('../../assets/tiles/privacyMosaic.jpg'),
    scanAndVerify: require('../../assets/tiles/scanAndVerify.jpg'),
    solarTermColors: require('../../assets/tiles/solarTermColors.jpg'),
    spectrumWallpaper: require('../../assets/tiles/spectrumWallpaper.jpg'),
    spectrumWallpaperPro: require('../../assets/tiles/spectrumWallpaperPro.jpg'),
    stampCollection: require('../../assets/tiles/stampCollection.jpg'),
    stampStudio: require('../../assets/tiles/stampStudio.jpg'),
    stampStudioPro: require('../../assets/tiles/stampStudioPro.jpg'),
    ticketReveal: require('../../assets/tiles/ticketReveal.jpg'),
    ticketRevealPro: require('../../assets/tiles/ticketRevealPro.jpg'),
    ticketStubs: require('../../assets/tiles/ticketStubs.jpg'),
};

// The pictures that have words, by language id.
const TRANSLATED_PICTURES = {
    'zh-Hans': {
        colorRelationship: require('../../assets/tiles/zh-Hans/colorRelationship.jpg'),
        glassArchive: require('../../assets/tiles/zh-Hans/glassArchive.jpg'),
        glassCalendar: require('../../assets/tiles/zh-Hans/glassCalendar.jpg'),
        instantJournal: require('../../assets/tiles/zh-Hans/instantJournal.jpg'),
        instantJournalPro: require('../../assets/tiles/zh-Hans/instantJournalPro.jpg'),
        motionCard: require('../../assets/tiles/zh-Hans/motionCard.jpg'),
        paletteCard: require('../../assets/tiles/zh-Hans/paletteCard.jpg'),
        paletteCardPro: require('../../assets/tiles/zh-Hans/paletteCardPro.jpg'),
        photoBack: require('../../assets/tiles/zh-Hans/photoBack.jpg'),
        photoBackPro: require('../../assets/tiles/zh-Hans/photoBackPro.jpg'),
        photoCalendar: require('../../assets/tiles/zh-Hans/photoCalendar.jpg'),
        photoCalendarPro: require('../../assets/tiles/zh-Hans/photoCalendarPro.jpg'),
        photoTicket: require('../../assets/tiles/zh-Hans/photoTicket.jpg'),
        photoTicketPro: require('../../assets/tiles/zh-Hans/photoTicketPro.jpg'),
        postcard: require('../../assets/tiles/zh-Hans/postcard.jpg'),
        postcardPro: require('../../assets/tiles/zh-Hans/postcardPro.jpg'),
        scanAndVerify: require('../../assets/tiles/zh-Hans/scanAndVerify.jpg'),
        solarTermColors: require('../../assets/tiles/zh-Hans/solarTermColors.jpg'),
        stampCollection: require('../../assets/tiles/zh-Hans/stampCollection.jpg'),
        stampStudio: require('../../assets/tiles/zh-Hans/stampStudio.jpg'),
        stampStudioPro: require('../../assets/tiles/zh-Hans/stampStudioPro.jpg'),
        ticketReveal: require('../../assets/tiles/zh-Hans/ticketReveal.jpg'),
        ticketRevealPro: require('../../assets/tiles/zh-Hans/ticketRevealPro.jpg'),
        ticketStubs: require('../../assets/tiles/zh-Hans/ticketStubs.jpg'),
    },
};

/** Returns a picture of what a tool or page makes, in the app's language. */
export function getTilePicture(tileId) {
    return TRANSLATED_PICTURES[i18n.locale]?.[tileId] ?? PICTURES[tileId];
}

/** Returns a picture of one PRO style of a tool that has any. */
export function getProStylePicture(toolId) {
    return getTilePicture(`${toolId}${PRO_SUFFIX}`);
}
