import { spawnSync } from 'node:child_process';
import path from 'node:path';

import LICENSES from '../generated/licenses.json';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../../..');

test('the notices and the privacy screen match package-lock.json and PRIVACY_POLICY.md', () => {
    const options = { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8' };

    const { status, stderr } = spawnSync(process.execPath, ['dev/scripts/buildNotices.mjs', '--check'], options);

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});

test('every licence has its terms', () => {
    expect(LICENSES.filter(license => license.terms === '').map(license => license.licenseId)).toEqual([]);
});
