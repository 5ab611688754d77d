const WIDTH = 1600;
const HEIGHT = 1200;
const RIDGE_STEP_PX = 8;

const LANDSCAPES = [
    { sky: ['#35507F', '#F6B27A'], sun: '#FFF1CF', ridges: ['#B9818A', '#7C5878', '#46395C', '#221F38'] },
    { sky: ['#5FA4D0', '#EAF3E4'], sun: '#FFFBE6', ridges: ['#9DBFB4', '#69A084', '#3D7A55', '#1F4D37'] },
    { sky: ['#D9713F', '#FBE0A2'], sun: '#FFFFFF', ridges: ['#E2A263', '#C4713C', '#8F4426', '#54261A'] },
    { sky: ['#0D1533', '#45608F'], sun: '#F1EEDC', ridges: ['#3B4F7C', '#2A3A60', '#1A2543', '#0C1226'] },
];

function createRidgeSvg(color, ridgeIndex, seed) {
    const baseY = HEIGHT * (0.5 + 0.12 * ridgeIndex);
    const phase = seed * 2.3 + ridgeIndex * 1.7;
    const points = Array.from({ length: WIDTH / RIDGE_STEP_PX + 1 }, (_, pointIndex) => {
        const x = pointIndex * RIDGE_STEP_PX;
        const octaves = [1, 2.3, 5.1, 11.7].map(frequency => Math.sin((x / 260 + phase) * frequency) / frequency);
        return `${x},${baseY + 60 * octaves.reduce((sum, octave) => sum + octave)}`;
    });
    return `<polygon fill="${color}" points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}"/>`;
}

function createLandscapeSvg({ sky, sun, ridges }, seed) {
    return `<svg width="${WIDTH}" height="${HEIGHT}">
        <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
        <rect width="100%" height="100%" fill="url(#sky)"/>
        <circle cx="${1000 - seed * 140}" cy="400" r="110" fill="${sun}"/>
        ${ridges.map((color, ridgeIndex) => createRidgeSvg(color, ridgeIndex, seed)).join('')}
    </svg>`;
}

/** Draws landscapes in `browser` and returns their JPEG bytes, for a run that is given no photos. */
export async function drawPhotos(browser) {
    const page = await browser.newPage();
    const photos = [];
    for (const [seed, landscape] of LANDSCAPES.entries()) {
        await page.setContent(createLandscapeSvg(landscape, seed));
        photos.push(await page.locator('svg').screenshot({ type: 'jpeg', quality: 92 }));
    }
    await page.close();
    return photos;
}
