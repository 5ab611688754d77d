import { useCallback, useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from '@react-navigation/native';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { countQuarantinedRecords } from '~/storage/quarantine';

import SettingsRow from './SettingsRow';

const BYTES_PER_KB = 1e3;
const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

function formatSize(sizeBytes) {
    if (sizeBytes >= BYTES_PER_GB) {
        return `${(sizeBytes / BYTES_PER_GB).toFixed(1)} GB`;
    }
    return sizeBytes >= BYTES_PER_MB
        ? `${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB`
        : `${Math.ceil(sizeBytes / BYTES_PER_KB)} kB`;
}

async function measureFileBytes(fileStore) {
    const files = await fileStore.listFiles();
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

async function measureRecordBytes(keyValueStore) {
    const encoder = new TextEncoder();
    const entries = await keyValueStore.getItems(await keyValueStore.listKeys());
    return entries.reduce((totalBytes, [, value]) => totalBytes + encoder.encode(value).length, 0);
}

async function describeStorageUsage({ mediaStore, cacheStore, keyValueStore }) {
    const quarantinedCount = await countQuarantinedRecords(keyValueStore);
    const mediaSize = formatSize(await measureFileBytes(mediaStore));
    const recordSize = formatSize(await measureRecordBytes(keyValueStore));
    const cacheSize = formatSize(await measureFileBytes(cacheStore));
    return [
        msg`Creations: ${mediaSize}`,
        msg`Letters and other data: ${recordSize}`,
        msg`Temporary files: ${cacheSize}`,
        quarantinedCount > 0 && msg`Unreadable items kept: ${quarantinedCount}`,
    ].filter(Boolean);
}

export default function StorageUsageRow() {
    const { t } = useLingui();
    const services = useServices();
    const [lines, setLines] = useState([msg`Measuring…`]);

    useFocusEffect(
        useCallback(() => {
            describeStorageUsage(services).then(setLines, error => {
                logError('describeStorageUsage', error);
                setLines([msg`Couldn’t be measured just now`]);
            });
        }, [services]),
    );

    return <SettingsRow icon="chart-donut" title={t`Storage used`} description={lines.map(line => t(line)).join('\n')} />;
}
