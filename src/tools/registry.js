import { bubbleStampTool } from './bubbleStamp';
import { colorRelationshipTool } from './colorRelationship';
import { customSignatureTool } from './customSignature';
import { flowingLightFanTool } from './flowingLightFan';
import { glassArchiveTool } from './glassArchive';
import { glassCalendarTool } from './glassCalendar';
import { instantJournalTool } from './instantJournal';
import { lightAndColorTool } from './lightAndColor';
import { motionCardTool } from './motionCard';
import { paletteCardTool } from './paletteCard';
import { photoBackTool } from './photoBack';
import { photoCalendarTool } from './photoCalendar';
import { photoPaintingTool } from './photoPainting';
import { photoSketchTool } from './photoSketch';
import { photoTicketTool } from './photoTicket';
import { postcardTool } from './postcard';
import { privacyMosaicTool } from './privacyMosaic';
import { solarTermColorsTool } from './solarTermColors';
import { spectrumWallpaperTool } from './spectrumWallpaper';
import { stampStudioTool } from './stampStudio';
import { ticketRevealTool } from './ticketReveal';

/** Every creative tool, in the order of Home. */
export const TOOLS = [
    motionCardTool,
    instantJournalTool,
    bubbleStampTool,
    customSignatureTool,
    spectrumWallpaperTool,
    privacyMosaicTool,
    photoSketchTool,
    photoPaintingTool,
    photoBackTool,
    lightAndColorTool,
    glassArchiveTool,
    paletteCardTool,
    glassCalendarTool,
    photoCalendarTool,
    flowingLightFanTool,
    colorRelationshipTool,
    solarTermColorsTool,
    photoTicketTool,
    ticketRevealTool,
    stampStudioTool,
    postcardTool,
];

/** Returns the tool with `toolId`, or undefined. */
export function findTool(toolId) {
    return TOOLS.find(tool => tool.id === toolId);
}
