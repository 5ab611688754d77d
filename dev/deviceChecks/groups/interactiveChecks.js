import { runWithTimeout } from '~/errors/runWithTimeout';
import { createCalendarEvent } from '~/letters/calendarEvent';
import { createPrintDocument } from '~/media/letterPrint/createPrintDocument';
import { exportLivePhoto } from '~/media/livePhoto/exportLivePhoto';
import { MAX_SEGMENT_SECONDS, resolveStillTime, snapSegment } from '~/media/video/timeline';

import SAMPLE_LETTER from '../../samples/letter.json';
import { assertEqual } from '../assertions';
import PHOTO_FILES from '../fixtures/photos.json';
import QuestionDialog from '../QuestionDialog';
import ScannerDialog from '../ScannerDialog';
import { runWithFile, runWithPhoto, runWithVideo } from '../temporaryFiles';

const CHECK_LINK = 'deckle://deviceCheck#k=fragment';
const LINK_TIMEOUT_MS = 10_000;

// A check returns null when the tester cancels it.

async function confirmWithTester(showDialog, question) {
    const isConfirmed = await showDialog(onResult => <QuestionDialog question={question} onResult={onResult} />);
    if (isConfirmed === false) {
        throw new Error(`The answer to "${question}" was no`);
    }
    return isConfirmed && { detail: 'Confirmed' };
}

function runWithSampleFile(services, task) {
    return runWithFile(services, services.crypto.decodeBase64(PHOTO_FILES.displayP3Jpeg), task);
}

function describePhoto({ width, height, capturedOn }) {
    return { detail: `${width} × ${height}, ${capturedOn ?? 'no date'}` };
}

async function checkLibraryPhoto(services) {
    const permission = await services.photoLibrary.requestPermission();
    const [asset] = permission === 'denied' ? [] : await services.photoLibrary.listPhotos({ offset: 0, limit: 1 });
    if (!asset) {
        throw new Error(`the library lists no photo with permission ${permission}`);
    }
    return runWithPhoto(services, asset, describePhoto);
}

async function checkLibrarySave(services, showDialog) {
    await runWithSampleFile(services, services.photoLibrary.saveImage);
    return confirmWithTester(showDialog, 'Is a small red square now in the photo library?');
}

async function checkPhotoPicker(services) {
    const [asset] = await services.mediaPicker.pickPhotos({ maxCount: 1 });
    return asset ? runWithPhoto(services, asset, describePhoto) : null;
}

async function saveFirstSegment(services, video) {
    const { livePhotoFormat, saveImage, saveLivePhoto } = services.photoLibrary;
    const segment = snapSegment(video.timeline, { startTime: 0, endTime: MAX_SEGMENT_SECONDS });
    const stillTime = resolveStillTime(video.timeline, segment, null);
    const { output, movie } = await exportLivePhoto(services, { video, segment, stillTime });

    function savePair(photoUri) {
        return runWithFile(services, movie.bytes, movieUri => saveLivePhoto(photoUri, movieUri), movie.extension);
    }
    await runWithFile(services, output.bytes, livePhotoFormat === 'pairedMovie' ? savePair : saveImage, 'MP.jpg');
}

async function checkLivePhotoSave(services, showDialog) {
    const asset = await services.mediaPicker.pickVideo();
    if (!asset) {
        return null;
    }
    await runWithVideo(services, asset, video => saveFirstSegment(services, video));
    return confirmWithTester(showDialog, 'Does the newest photo in the library move, upright and with its sound?');
}

async function checkDocumentPicker({ documentPicker }) {
    const document = await documentPicker.pickDocument({ maxSizeBytes: 50_000_000 });
    return document && { detail: `${document.fileName}, ${document.bytes.length} bytes` };
}

function checkFileSharing(services, showDialog) {
    return runWithSampleFile(services, async fileUri => {
        await services.sharing.shareFile(fileUri, 'image/jpeg');
        return confirmWithTester(showDialog, 'Did a small red square arrive?');
    });
}

// The file is in the media store, which Android's file provider serves only through the app's own paths resource.
function checkMultipleFileSharing(services, showDialog) {
    return runWithSampleFile({ ...services, cacheStore: services.mediaStore }, async fileUri => {
        await services.sharing.shareFiles([fileUri, fileUri]);
        return confirmWithTester(showDialog, 'Did two small red squares arrive?');
    });
}

async function checkTextSharing({ sharing }, showDialog) {
    await sharing.shareText(CHECK_LINK);
    return confirmWithTester(showDialog, `Did ${CHECK_LINK} arrive whole?`);
}

async function checkPrinting({ printer }, showDialog) {
    await printer.printFile(await printer.createPdf(await createPrintDocument(printer, SAMPLE_LETTER)));
    return confirmWithTester(showDialog, 'Did the preview show one whole sheet of stationery, with text, on each page?');
}

async function checkCalendarEvent({ cacheStore, documentViewer }, showDialog) {
    const calendarEvent = createCalendarEvent({
        title: 'Device check',
        opensAt: new Date().toISOString(),
        link: CHECK_LINK,
    });
    await cacheStore.saveFile('check.ics', new TextEncoder().encode(calendarEvent));
    await documentViewer.openFile(cacheStore.getFileUri('check.ics'), 'text/calendar');
    return confirmWithTester(showDialog, 'Could you add the event “Device check” to a calendar, with no permission prompt?');
}

async function checkScanner({ camera }, showDialog) {
    assertEqual('permission', await camera.requestPermission(), 'granted');
    const text = await showDialog(onResult => <ScannerDialog onResult={onResult} />);
    return text && { detail: text };
}

async function checkDatePicker({ datePicker: { DatePickerDialog } }, showDialog) {
    const isoDate = await showDialog(onResult => (
        <DatePickerDialog isoDate="2028-02-29" onConfirm={onResult} onDismiss={() => onResult(null)} />
    ));
    return isoDate && { detail: isoDate };
}

async function checkTimePicker({ datePicker: { TimePickerDialog } }, showDialog) {
    const isoTime = await showDialog(onResult => (
        <TimePickerDialog isoTime="21:45" onConfirm={onResult} onDismiss={() => onResult(null)} />
    ));
    return isoTime && { detail: isoTime };
}

async function checkClipboard({ clipboard }) {
    await clipboard.copyText(CHECK_LINK);
    assertEqual('text', await clipboard.readText(), CHECK_LINK);
}

function checkHaptics({ haptics }, showDialog) {
    haptics.playError();
    return confirmWithTester(showDialog, 'Did the phone vibrate several times?');
}

function checkAlarm({ haptics }, showDialog) {
    haptics.playAlarm();
    return confirmWithTester(showDialog, 'Did the phone give three long vibrations?');
}

async function checkIncomingLink({ links }) {
    let unsubscribe;
    const incomingUrl = new Promise(resolve => {
        unsubscribe = links.subscribeToUrls(resolve);
    });
    try {
        await links.openUrl(CHECK_LINK);
        assertEqual('url', await runWithTimeout(() => incomingUrl, LINK_TIMEOUT_MS), CHECK_LINK);
    } finally {
        unsubscribe();
    }
}

async function checkSignInPrompts({ federatedSignIn: { providerIds, requestCredential } }) {
    for (const providerId of providerIds) {
        const credential = await requestCredential(providerId);
        if (!credential) {
            return null;
        }
        assertEqual('type of idToken', typeof credential.idToken, 'string');
    }
    return { detail: providerIds.join(', ') || 'No provider is configured' };
}

async function checkLocalAuthentication({ localAuthentication }) {
    assertEqual('hasPasscode', await localAuthentication.getHasPasscode(), true);
    await localAuthentication.authenticateUser('Device check');
}

async function checkAppSwitcher({ appSwitcher }, showDialog) {
    await appSwitcher.hidePreview();
    return confirmWithTester(showDialog, 'Open the app switcher. Is this text unreadable there?').finally(
        appSwitcher.showPreview,
    );
}

function checkIncomingShare(services, showDialog) {
    return confirmWithTester(
        showDialog,
        'Share two photos from Photos, then go back here. Was Deckle listed by name, and did both appear?',
    );
}

export const INTERACTIVE_CHECKS = [
    { title: 'Open the newest library photo', run: checkLibraryPhoto },
    { title: 'Save to the photo library', run: checkLibrarySave },
    { title: 'Pick a photo', run: checkPhotoPicker },
    { title: 'Save a picked video as a live photo', run: checkLivePhotoSave },
    { title: 'Pick a document', run: checkDocumentPicker },
    { title: 'Share a file', run: checkFileSharing },
    { title: 'Share two files', run: checkMultipleFileSharing },
    { title: 'Share a link', run: checkTextSharing },
    { title: 'Print a letter', run: checkPrinting },
    { title: 'Add to Calendar', run: checkCalendarEvent },
    { title: 'Scan a QR code', run: checkScanner },
    { title: 'Pick a date', run: checkDatePicker },
    { title: 'Pick a time', run: checkTimePicker },
    { title: 'Copy and paste', run: checkClipboard },
    { title: 'Haptics', run: checkHaptics },
    { title: 'Used-ticket alarm', run: checkAlarm },
    { title: 'Receive shared photos', run: checkIncomingShare },
    { title: 'Receive a link', run: checkIncomingLink },
    { title: 'Apple and Google prompts', run: checkSignInPrompts },
    { title: 'Face ID, fingerprint or passcode', run: checkLocalAuthentication },
    { title: 'Hide the app switcher preview', run: checkAppSwitcher },
];
