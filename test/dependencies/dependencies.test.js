import { GifReader } from 'omggif';

import { createMemoryDeviceServices } from '../services/createMemoryDeviceServices';
import { createTestClip, listExpectedFrameIndexes, listStoredFrameIndexes } from '../video/createTestClip';
import { loadWithPhoneGlobals } from './loadWithPhoneGlobals';

// The start marker, a JFIF segment, the frame header of a 3 × 2 px grey image, a scan without data and the end marker.
const JPEG_BYTES = new Uint8Array(
    Buffer.from('ffd8ffe000104a46494600010100000100010000ffc0000b080002000301011100ffda0002ffd9', 'hex'),
);
const FIREBASE_OPTIONS = { apiKey: 'demo', projectId: 'demo-dependencies', appId: 'demo' };

// Every request gets `responseBody`, so nothing leaves the process.
async function loadFirebase(moduleName, responseBody, status = 200) {
    const fetchResponse = async () => ({ ok: status === 200, status, json: async () => responseBody });
    const sdk = await loadWithPhoneGlobals(['firebase/app', moduleName], { fetch: fetchResponse });
    return { sdk, app: sdk.initializeApp(FIREBASE_OPTIONS) };
}

test('a library that needs a browser fails to load', async () => {
    await expect(loadWithPhoneGlobals(['exifr/dist/lite.umd.js'])).rejects.toThrow("reading 'includes'");
});

test('pdf-lib writes a page for a JPEG', async () => {
    const { encodePdf, PDFDocument } = await loadWithPhoneGlobals(['~/graphics/formats/encodePdf', '@cantoo/pdf-lib']);

    const document = await PDFDocument.load(await encodePdf([JPEG_BYTES]));

    expect(document.getPageCount()).toBe(1);
});

test('gifenc encodes a frame', async () => {
    const { applyPalette, GIFEncoder, quantize } = await loadWithPhoneGlobals(['gifenc']);
    const pixels = new Uint8Array([255, 0, 0, 255, 0, 0, 255, 255]);
    const palette = quantize(pixels, 2);
    const encoder = GIFEncoder();

    encoder.writeFrame(applyPalette(pixels, palette), 2, 1, { palette });
    encoder.finish();

    const decodedPixels = new Uint8Array(pixels.length);
    new GifReader(encoder.bytes()).decodeAndBlitFrameRGBA(0, decodedPixels);
    expect(decodedPixels).toEqual(pixels);
});

test('papaparse reads quoted cells', async () => {
    const { parseGuestList } = await loadWithPhoneGlobals(['~/tickets/guestList']);

    expect(parseGuestList('Name,Seat\n"Hopper, Grace",A1')).toEqual([{ name: 'Hopper, Grace', seat: 'A1' }]);
});

test('smartcrop finds a subject without a canvas', async () => {
    const { findSubject } = await loadWithPhoneGlobals(['~/media/findSubject']);

    expect(await findSubject({ data: new Uint8Array(400), width: 10, height: 10 })).toMatchObject({ width: 0.6 });
});

test("image-size reads a JPEG's size", async () => {
    const { imageSize } = await loadWithPhoneGlobals(['image-size']);

    expect(imageSize(JPEG_BYTES)).toMatchObject({ type: 'jpg', width: 3, height: 2 });
});

test.each(['pairedMovie', 'motionPhoto'])('mediabunny trims a video for the format %s', async livePhotoFormat => {
    const { createLivePhotoFiles } = await loadWithPhoneGlobals(['~/media/livePhoto/livePhotoFiles']);
    const services = { ...createMemoryDeviceServices(), photoLibrary: { livePhotoFormat } };
    const segment = { startTime: 2, endTime: 4.5 };
    services.mediaPicker.queueVideo({ bytes: await createTestClip() });
    const asset = await services.mediaPicker.pickVideo();

    const { movie } = await createLivePhotoFiles(services, { asset, segment, jpegBytes: JPEG_BYTES, stillTime: 0.5 });

    expect(listStoredFrameIndexes(movie.bytes)).toEqual(listExpectedFrameIndexes(segment));
});

test('qrcode encodes text as it does in Node', async () => {
    const { create } = await loadWithPhoneGlobals(['qrcode']);
    const text = 'https://example.com/l/春';

    expect([...create(text).modules.data]).toEqual([...require('qrcode').create(text).modules.data]);
});

test('perfect-freehand outlines a stroke', async () => {
    const { getStroke } = await loadWithPhoneGlobals(['perfect-freehand']);
    const points = [0, 50, 100].map(x => ({ x, y: 0 }));

    const outline = getStroke(points, { size: 10, thinning: 0 });

    expect(Math.max(...outline.map(([, y]) => y))).toBeCloseTo(5);
});

test('culori measures contrast', async () => {
    const { wcagContrast } = await loadWithPhoneGlobals(['culori/require']);

    expect(wcagContrast('#000000', '#FFFFFF')).toBe(21);
});

test("astronomy-engine finds the Sun's longitude at a solstice", async () => {
    const { getSolarTermIndex, getSolarTermLongitude } = await loadWithPhoneGlobals(['~/color/solarTerms']);

    expect(getSolarTermLongitude(getSolarTermIndex('2026-06-22'))).toBe(90);
});

test('tyme4ts finds a leap month', async () => {
    const { getLunarDate } = await loadWithPhoneGlobals(['~/color/lunarDates']);

    expect(getLunarDate('2028-07-01')).toEqual({ month: 5, day: 9, isLeapMonth: true });
});

test('date-fns formats a date', async () => {
    const { formatDate } = await loadWithPhoneGlobals(['~/global/dates']);

    expect(formatDate('zh-Hans-CN', '2026-03-20', 'EEEE')).toBe('星期五');
});

test('Lingui selects a plural form', async () => {
    const { getI18n } = await loadWithPhoneGlobals(['~/global/locale']);
    const formatPageCount = count => getI18n('en-GB')._('{count, plural, one {# page} other {# pages}}', { count });

    expect([1, 2].map(formatPageCount)).toEqual(['1 page', '2 pages']);
});

test('unicode-segmenter counts a joined emoji as one character', async () => {
    const { countGraphemes } = await loadWithPhoneGlobals(['unicode-segmenter/grapheme']);

    expect(countGraphemes('👩‍👩‍👧春')).toBe(2);
});

test('zxcvbn finds a common password in its dictionary', async () => {
    const { NEW_PASSPHRASE_SCHEMA, is } = await loadWithPhoneGlobals(['~/pages/backup/passphraseSchema', 'valibot']);

    expect(is(NEW_PASSPHRASE_SCHEMA, { passphrase: 'basketball', confirmation: 'basketball' })).toBe(false);
});

test("valibot's form resolver reports an invalid field", async () => {
    const { object, pipe, rfcEmail, string, valibotResolver } = await loadWithPhoneGlobals([
        'valibot',
        '@hookform/resolvers/valibot',
    ]);
    const validateValues = valibotResolver(object({ email: pipe(string(), rfcEmail('invalid')) }));

    const { errors } = await validateValues({ email: 'name@' }, undefined, { fields: {} });

    expect(errors.email.message).toBe('invalid');
});

test('Redux Toolkit runs a thunk and a slice reducer', async () => {
    const { configureStore, createSlice } = await loadWithPhoneGlobals(['@reduxjs/toolkit']);
    const { reducer, actions } = createSlice({
        name: 'counter',
        initialState: { count: 0 },
        reducers: {
            incremented(state) {
                state.count += 1;
            },
        },
    });
    const store = configureStore({ reducer });

    await store.dispatch(async dispatch => dispatch(actions.incremented()));

    expect(store.getState().count).toBe(1);
});

test('Firebase Auth reports a rejected password', async () => {
    const { sdk, app } = await loadFirebase('firebase/auth', { error: { message: 'INVALID_LOGIN_CREDENTIALS' } }, 400);
    const storage = { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} };
    const auth = sdk.initializeAuth(app, { persistence: sdk.getReactNativePersistence(storage) });

    const request = sdk.signInWithEmailAndPassword(auth, 'writer@example.com', 'password');

    await expect(request).rejects.toMatchObject({ code: 'auth/invalid-credential' });
});

test('Firestore reads a document', async () => {
    const name = `projects/${FIREBASE_OPTIONS.projectId}/databases/(default)/documents/letters/first`;
    const found = { name, fields: { revoked: { booleanValue: true } }, updateTime: '2026-03-20T12:00:00Z' };
    const { sdk, app } = await loadFirebase('firebase/firestore/lite', [{ found }]);

    const snapshot = await sdk.getDoc(sdk.doc(sdk.getFirestore(app), 'letters', 'first'));

    expect(snapshot.get('revoked')).toBe(true);
});

test('Firebase Functions returns the result of a call', async () => {
    const { sdk, app } = await loadFirebase('firebase/functions', { result: 'deleted' });

    const { data } = await sdk.httpsCallable(sdk.getFunctions(app), 'deleteAccount')();

    expect(data).toBe('deleted');
});
