import { pressControl } from '../previewActions.mjs';

export async function captureFlow({ page, captureScreen }) {
    await pressControl(page, 'Settings');
    await pressControl(page, /^Device Checks/);
    await pressControl(page, 'Run Crypto');
    await pressControl(page, 'Run Photo import');
    const lastPhotoCheck = page.getByRole('button', { name: /^A text file is rejected, passed/ });
    await lastPhotoCheck.evaluate(row => row.scrollIntoView({ block: 'center' }));
    await captureScreen('photo-import');

    await page.getByText(/\d+ passed/).evaluate(summary => summary.scrollIntoView({ block: 'end' }));
    await captureScreen('crypto');
}
