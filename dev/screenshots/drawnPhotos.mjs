const WIDTH = 1600;
const HEIGHT = 1200;
const HORIZON_Y = 800;
const RIDGE_STEP_PX = 5;
const RIDGE_FREQUENCIES = [1, 2.3, 5.1, 11.7, 24.3];
const TREE_COUNT = 150;

const LANDSCAPES = {
    dusk: {
        sky: ['#2F4B84', '#F0907A', '#FFD08A'],
        cloud: '#FFC9B0',
        ridges: ['#8A6692', '#5B4878', '#373057'],
        trees: '#17162B',
    },
    noon: {
        sky: ['#2F86CF', '#9AD0EE', '#F0F6E6'],
        cloud: '#FFFFFF',
        ridges: ['#6D93B3', '#4F8A78', '#3B7A45'],
        trees: '#17402A',
    },
    autumn: {
        sky: ['#D4572F', '#F5A652', '#FDE7AE'],
        cloud: '#FFE9C4',
        ridges: ['#C5703F', '#A04B2B', '#73301F'],
        trees: '#3A1712',
    },
    night: {
        sky: ['#081033', '#1D4673', '#57A6A8'],
        cloud: '#6F95BF',
        ridges: ['#2F5683', '#1F3B63', '#142645'],
        trees: '#060C1C',
    },
};

export const LANDSCAPE_NAMES = Object.keys(LANDSCAPES);

function createRidgeSvg(color, ridgeIndex, { seed, mistColor }) {
    const peakY = 230 + 190 * ridgeIndex;
    const amplitude = 230 / (1 + 0.55 * ridgeIndex);
    const phase = seed * 2.3 + ridgeIndex * 1.9 + 1;
    const points = Array.from({ length: WIDTH / RIDGE_STEP_PX + 1 }, (_, pointIndex) => {
        const x = pointIndex * RIDGE_STEP_PX;
        const octaves = RIDGE_FREQUENCIES.map(
            frequency => Math.abs(Math.sin((x / 300 + phase) * frequency)) / frequency ** 1.15,
        );
        return `${x},${Math.min(HORIZON_Y, peakY + amplitude * octaves.reduce((sum, octave) => sum + octave))}`;
    });
    return `<linearGradient id="ridge${ridgeIndex}" x2="0" y2="1">
            <stop offset="0.2" stop-color="${color}"/><stop offset="1" stop-color="color-mix(in oklab, ${color} 55%, ${mistColor})"/>
        </linearGradient>
        <polygon fill="url(#ridge${ridgeIndex})" filter="url(#relief)" points="0,${HORIZON_Y} ${points.join(' ')} ${WIDTH},${HORIZON_Y}"/>`;
}

function createTreesSvg(color) {
    const trees = Array.from({ length: TREE_COUNT }, (_, treeIndex) => {
        const x = (treeIndex / TREE_COUNT) * WIDTH + 5 * Math.sin(treeIndex * 7.7);
        const scale = (0.25 + 5 * (x / WIDTH - 0.55) ** 2) * (1 + 0.3 * Math.sin(treeIndex ** 2));
        return `<path transform="translate(${x} ${HORIZON_Y}) scale(${scale})"
            d="M-24 0 -12-26-19-24-8-50-14-48-4-74-8-73 0-104 8-73 4-74 14-48 8-50 19-24 12-26 24 0Z"/>`;
    });
    return `<g fill="${color}">${trees.join('')}</g>`;
}

function createLandscapeSvg({ sky, cloud, ridges, trees }, seed) {
    const skyStops = sky.map((color, stopIndex) => `<stop offset="${stopIndex * 0.4}" stop-color="${color}"/>`);
    return `<svg width="${WIDTH}" height="${HEIGHT}" style="background: ${sky[1]}" color-interpolation-filters="sRGB">
        <linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>
        <radialGradient id="sun">
            <stop offset="0.16" stop-color="#FFFDF2"/><stop offset="0.18" stop-color="#FFF1CF" stop-opacity="0.5"/>
            <stop offset="1" stop-color="#FFF1CF" stop-opacity="0"/>
        </radialGradient>
        <filter id="clouds">
            <feTurbulence type="fractalNoise" baseFrequency="0.0016 0.008" numOctaves="6" seed="${seed + 3}"/>
            <feComponentTransfer><feFuncA type="linear" slope="2.8" intercept="-1.4"/></feComponentTransfer>
            <feComposite in="SourceGraphic" operator="in"/>
        </filter>
        <filter id="relief">
            <feTurbulence baseFrequency="0.007 0.005" numOctaves="5" seed="${seed}"/>
            <feDiffuseLighting surfaceScale="36"><feDistantLight azimuth="-30" elevation="38"/></feDiffuseLighting>
            <feComposite in2="SourceGraphic" operator="arithmetic" k1="0.4" k3="0.78"/>
        </filter>
        <filter id="ripples">
            <feTurbulence type="fractalNoise" baseFrequency="0.003 0.09" numOctaves="2"/>
            <feDisplacementMap in="SourceGraphic" scale="34" xChannelSelector="R" yChannelSelector="G"/>
        </filter>
        <use href="#land" transform="translate(0 ${2 * HORIZON_Y - 12}) scale(1 -1)" filter="url(#ripples)"/>
        <rect y="${HORIZON_Y}" width="100%" height="100%" fill="${sky[0]}" opacity="0.25"/>
        <g id="land">
            <rect width="100%" height="${HORIZON_Y}" fill="url(#sky)"/>
            <rect width="100%" height="${HORIZON_Y}" fill="${cloud}" filter="url(#clouds)"/>
            <circle cx="${1020 - seed * 110}" cy="280" r="360" fill="url(#sun)"/>
            ${ridges.map((color, ridgeIndex) => createRidgeSvg(color, ridgeIndex, { seed, mistColor: sky[2] })).join('')}
            ${createTreesSvg(trees)}
        </g>
    </svg>`;
}

/** Draws the first `photoCount` landscapes of LANDSCAPE_NAMES in `browser` and returns their JPEG bytes. */
export async function drawPhotos(browser, photoCount = LANDSCAPE_NAMES.length) {
    const page = await browser.newPage({ viewport: { width: WIDTH, height: HEIGHT } });
    const photos = [];
    for (const [seed, landscape] of Object.values(LANDSCAPES).slice(0, photoCount).entries()) {
        await page.setContent(`<body style="margin: 0">${createLandscapeSvg(landscape, seed)}</body>`);
        photos.push(await page.screenshot({ type: 'jpeg', quality: 92, timeout: 0 }));
    }
    await page.close();
    return photos;
}
