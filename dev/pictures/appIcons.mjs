import path from 'node:path';

const ICON_SIZE_PX = 1024;
const WAX_RED = '#A8322A';

const DEFINITIONS = `<defs>
    <filter id="deckle" x="-10%" y="-10%" width="120%" height="120%">
        <feTurbulence type="fractalNoise" baseFrequency="0.022" numOctaves="4" seed="7"/>
        <feDisplacementMap in="SourceGraphic" scale="30" xChannelSelector="A" yChannelSelector="A"/>
        <feGaussianBlur stdDeviation="0.8"/>
    </filter>
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
        <feDropShadow dy="12" stdDeviation="14" flood-color="#30100A" flood-opacity="0.4"/>
    </filter>
    <linearGradient id="background" x2="0.4" y2="1"><stop stop-color="#BF4134"/><stop offset="1" stop-color="#8F2620"/></linearGradient>
    <linearGradient id="wax" x2="0.7" y2="1"><stop stop-color="#D5503F"/><stop offset="1" stop-color="#92261F"/></linearGradient>
    <linearGradient id="rim" x2="0.7" y2="1"><stop stop-color="#7C1C17"/><stop offset="1" stop-color="#E46F5D"/></linearGradient>
</defs>`;

const PAPER_RECT = 'x="192" y="192" width="640" height="640"';
const FAR_RIDGE = 'M430 768 L640 548 L768 676 V768 Z';
const NEAR_RIDGE = 'M256 768 V628 L414 462 L706 768 Z';
const SEAL_CENTER = { x: 628, y: 384 };

function createSealPath() {
    const pointCount = 120;
    const points = Array.from({ length: pointCount }, (_, pointIndex) => {
        const angle = (2 * Math.PI * pointIndex) / pointCount;
        const radius = 100 + 3.5 * Math.sin(7 * angle) + 3 * Math.sin(3 * angle + 1);
        return `${SEAL_CENTER.x + radius * Math.cos(angle)} ${SEAL_CENTER.y + radius * Math.sin(angle)}`;
    });
    return `M${points.join(' L')} Z`;
}

// Deckled paper with a landscape whose sun is a wax seal: a photo and a letter in one.
const COLOR_MARK = `
    <g filter="url(#shadow)"><rect ${PAPER_RECT} fill="#FBF4E4" filter="url(#deckle)"/></g>
    <path d="${FAR_RIDGE}" fill="#C9A77C"/>
    <path d="${NEAR_RIDGE}" fill="#33282A"/>
    <path d="${createSealPath()}" fill="url(#wax)"/>
    <circle cx="${SEAL_CENTER.x}" cy="${SEAL_CENTER.y}" r="64" fill="${WAX_RED}" stroke="url(#rim)" stroke-width="11"/>`;

const MONOCHROME_MARK = `
    <mask id="cutouts">
        <rect width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" fill="white"/>
        <path d="${FAR_RIDGE}"/><path d="${NEAR_RIDGE}"/><path d="${createSealPath()}"/>
    </mask>
    <g mask="url(#cutouts)"><rect ${PAPER_RECT} fill="white" filter="url(#deckle)"/></g>`;

// Android crops an adaptive icon to a circle of 61 % of its width.
const ICONS = [
    { fileName: 'icon.png', mark: COLOR_MARK, scale: 1.04, hasBackground: true },
    { fileName: 'adaptive-icon.png', mark: COLOR_MARK, scale: 0.66 },
    { fileName: 'adaptive-icon-monochrome.png', mark: MONOCHROME_MARK, scale: 0.66 },
    { fileName: 'splash-icon.png', mark: COLOR_MARK, scale: 1 },
];

function createIconSvg({ mark, scale, hasBackground }) {
    return `<svg width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">
        ${DEFINITIONS}
        ${hasBackground ? '<rect width="100%" height="100%" fill="url(#background)"/>' : ''}
        <g transform-origin="center" transform="rotate(-5) scale(${scale})">${mark}</g>
    </svg>`;
}

/** Draws the app icon, the adaptive icon and the splash image into `outputDirectory`. */
export async function buildAppIcons(browser, outputDirectory) {
    const page = await browser.newPage();
    for (const icon of ICONS) {
        await page.setContent(createIconSvg(icon));
        await page
            .locator('svg')
            .screenshot({ path: path.join(outputDirectory, icon.fileName), omitBackground: !icon.hasBackground });
    }
    await page.close();
}
