export async function captureFlow({ page, captureScreen }) {
    await captureScreen('top');

    await page
        .getByRole('heading', { name: 'Tickets & Post' })
        .evaluate(heading => heading.scrollIntoView({ block: 'end' }));
    await captureScreen('middle');

    await page.getByRole('button', { name: 'Video to Live Photo' }).scrollIntoViewIfNeeded();
    await captureScreen('bottom');
}
