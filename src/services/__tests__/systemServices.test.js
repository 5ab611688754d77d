import { DeviceEventEmitter, NativeModules, Platform, Vibration } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';

import { subscribeToLog } from '~/global/logger';

import { createClipboard } from '../createClipboard';
import { createConnectivity } from '../createConnectivity';
import { createCrypto } from '../createCrypto';
import { createDocumentPicker } from '../createDocumentPicker';
import { createHaptics } from '../createHaptics';
import { createSharing } from '../createSharing';
import { addFile, CachesDirectoryPath, disk, resetDisk } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));
// NetInfo's own JavaScript runs, because the polling is there. Only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
    require('react-native').NativeModules.RNCNetInfo = {
        configure: jest.fn(),
        getCurrentState: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    };
    return jest.requireActual('@react-native-community/netinfo');
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-share', () => {
    require('react-native').NativeModules.RNShare = { getConstants: () => ({}), open: jest.fn() };
    return jest.requireActual('react-native-share');
});

beforeEach(() => {
    jest.clearAllMocks();
    resetDisk();
});

describe('crypto', () => {
    test('byte arrays of different lengths are unequal, not an error', () => {
        expect(createCrypto().areBytesEqual(Uint8Array.of(1), Uint8Array.of(1, 2))).toBe(false);
    });

    test('base64url has its own alphabet and no padding', () => {
        expect(createCrypto().encodeBase64Url(Uint8Array.of(0xfb, 0xff))).toBe('-_8');
    });
});

describe('connectivity', () => {
    const WIFI_STATE = { type: 'wifi', isConnected: true };
    const OFFLINE_STATE = { type: 'none', isConnected: false };

    test.each([
        [WIFI_STATE, true],
        [OFFLINE_STATE, false],
        [{ type: 'unknown', isConnected: false }, true],
    ])('the state %j gives isOnline %s', async (state, expectedIsOnline) => {
        NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);

        expect(await createConnectivity().getIsOnline()).toBe(expectedIsOnline);
    });

    test('no reachability request is made', async () => {
        const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
        NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);

        await createConnectivity().getIsOnline();

        expect(fetchSpy).not.toHaveBeenCalled();
    });

    test('a listener is called only when the phone goes offline or online', async () => {
        NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);
        const connectivity = createConnectivity();
        const listener = jest.fn();
        connectivity.subscribeToConnectivity(listener);
        await connectivity.getIsOnline();

        for (const state of [{ type: 'cellular', isConnected: true }, OFFLINE_STATE, OFFLINE_STATE, WIFI_STATE]) {
            DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
        }

        expect(listener.mock.calls).toEqual([[false], [true]]);
    });
});

describe('document picker', () => {
    function pickDocument(contents) {
        const uri = addFile(`${CachesDirectoryPath}/DocumentPicker/copy 1.json`, contents);
        getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Letters.json', size: null }] });
        return createDocumentPicker().pickDocument({ maxSizeBytes: 3 });
    }

    test('a document of exactly maxSizeBytes is returned with its name', async () => {
        expect(await pickDocument([1, 2, 3])).toEqual({ fileName: 'Letters.json', bytes: Uint8Array.of(1, 2, 3) });
    });

    test('a larger document is rejected and its copy is deleted', async () => {
        await expect(pickDocument([1, 2, 3, 4])).rejects.toMatchObject({ code: 'file-too-large' });

        expect(disk.files.size).toBe(0);
    });

    describe('on Android', () => {
        const uri = 'content://documents/1';

        afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

        function pickContentUri(size) {
            jest.replaceProperty(Platform, 'OS', 'android');
            disk.files.set(uri, Buffer.alloc(size));
            getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Letters.json', size }] });
            return createDocumentPicker().pickDocument({ maxSizeBytes: 3 });
        }

        test("the user's file is read through a copy, and only the copy is deleted", async () => {
            expect((await pickContentUri(3)).bytes).toHaveLength(3);
            expect([...disk.files.keys()]).toEqual([uri]);
        });

        test('a larger document is rejected before it is copied', async () => {
            disk.freeBytes = 0;

            await expect(pickContentUri(4)).rejects.toMatchObject({ code: 'file-too-large' });
        });
    });

    test('cancelling returns null', async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

        expect(await createDocumentPicker().pickDocument({ maxSizeBytes: 3 })).toBeNull();
    });

    test('the second tap of a double tap returns null', async () => {
        getDocumentAsync.mockRejectedValue({ code: 'ERR_PICKING_IN_PROGRESS' });

        expect(await createDocumentPicker().pickDocument({ maxSizeBytes: 3 })).toBeNull();
    });
});

describe('sharing', () => {
    test('the second tap of a double tap is not an error', async () => {
        shareAsync.mockRejectedValue({ code: 'ERR_SHARING_IN_PROGRESS' });

        await expect(createSharing().shareFile('file:///a.pdf', 'application/pdf')).resolves.toBeUndefined();
    });

    test('shareFiles passes every file in one native call', async () => {
        const fileUris = ['file:///a.jpg', 'file:///b.pdf'];
        NativeModules.RNShare.open.mockResolvedValue({ success: true });

        await createSharing().shareFiles(fileUris);

        expect(NativeModules.RNShare.open.mock.calls).toMatchObject([[{ urls: fileUris }]]);
    });

    test('shareFiles resolves with false when the share sheet is dismissed', async () => {
        NativeModules.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

        expect(await createSharing().shareFiles(['file:///a.jpg'])).toBe(false);
    });

    test('an unreadable file is an error', async () => {
        shareAsync.mockRejectedValue({ code: 'ERR_FILE_PERMISSION' });

        await expect(createSharing().shareFile('file:///a.pdf', 'application/pdf')).rejects.toMatchObject({
            code: 'ERR_FILE_PERMISSION',
        });
    });
});

test('the clipboard reads as empty when Android holds an image', async () => {
    Clipboard.getString.mockResolvedValue('null');

    expect(await createClipboard().readText()).toBe('');
});

test('a failed haptic effect is logged and does not reject', async () => {
    impactAsync.mockRejectedValue(new Error('No haptic engine'));
    const logEntry = new Promise(subscribeToLog);

    createHaptics().playTap();

    expect((await logEntry).message).toContain('No haptic engine');
});

test.each([
    ['ios', 3],
    ['android', 6],
])('on %s, the alarm is a vibration pattern of %i durations', (platform, expectedLength) => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
    const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);

    createHaptics().playAlarm();
    replacedProperty.restore();

    expect(vibrate.mock.lastCall[0]).toHaveLength(expectedLength);
});
