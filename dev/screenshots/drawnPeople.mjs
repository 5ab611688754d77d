const WIDTH = 2000;
const HEIGHT = 1400;
const SKIN_COLORS = ['#F1C6A7', '#8D5A3B', '#D9A273', '#5E3A26', '#E8B48F'];
const HAIR_COLORS = ['#2A1B14', '#151110', '#7A4A22', '#3B2A20'];
const SHIRT_COLORS = ['#2F5D8A', '#B5483A', '#E0A93B', '#3F7D5C', '#6B4E8F', '#D97B5B'];

/** Returns SVG of a head and shoulders. The face is 100 units wide, and centred on the origin. */
export function createPersonSvg(index) {
    const [skin, hair, shirt] = [SKIN_COLORS, HAIR_COLORS, SHIRT_COLORS].map(colors => colors[index % colors.length]);
    const createSide = direction => `<g transform="scale(${direction} 1)">
        <ellipse cx="21" cy="-12" rx="16" ry="11" fill="#0002"/>
        <path d="M10-10q11-11 22 0q-11 8-22 0" fill="#F6F1EA" stroke="#2A1B14" stroke-width="1.5"/>
        <circle cx="21" cy="-11" r="4.6" fill="#2A1B14"/>
        <path d="M9-24q14-7 27 0" fill="none" stroke="${hair}" stroke-width="4" stroke-linecap="round"/>
        <ellipse cx="6" cy="17" rx="3.5" ry="2" fill="#0006"/>
        <ellipse cx="51" cy="0" rx="7" ry="13" fill="${skin}"/>
    </g>`;

    return `<rect x="-60" y="-84" width="120" height="${index % 2 ? 165 : 100}" rx="56" fill="${hair}"/>
        <path d="M-115 520v-360q0-70 115-76q115 6 115 76v360z" fill="${shirt}"/>
        <path d="M-23 40v48q23 26 46 0v-48z" fill="${skin}"/>
        <path d="M-23 40v30q23 22 46 0v-30z" fill="#0003"/>
        <ellipse rx="50" ry="66" fill="${skin}"/>
        ${createSide(1)}${createSide(-1)}
        <path d="M-53-18q-4-62 53-62t53 62q-14-34-34-36q-40 20-72 36z" fill="${hair}"/>
        <path d="M-4-8l-7 23q11 9 22 0" fill="none" stroke="#0002" stroke-width="3"/>
        <path d="M-19 33q19 4 38 0q-19 22-38 0" fill="#FFF" stroke="#9C4540" stroke-width="4" stroke-linejoin="round"/>`;
}

function createRowSvg({ count, y, scale, firstIndex }) {
    return Array.from({ length: count }, (_, index) => {
        const x = WIDTH / 2 + (index - (count - 1) / 2) * 360;
        return `<g transform="translate(${x} ${y + 40 * Math.sin(3 * index)}) scale(${scale})">${createPersonSvg(firstIndex + index)}</g>`;
    }).join('');
}

/** Draws a group of nine people in `browser` and returns its JPEG bytes. */
export async function drawGroupPhoto(browser) {
    const page = await browser.newPage({ viewport: { width: WIDTH, height: HEIGHT } });
    await page.setContent(`<body style="margin: 0; background: linear-gradient(#9AD0EE, #F0F6E6 55%, #5C9455 55%)">
        <svg width="${WIDTH}" height="${HEIGHT}" style="display: block">
            ${createRowSvg({ count: 5, y: 620, scale: 1.6, firstIndex: 0 })}
            ${createRowSvg({ count: 4, y: 960, scale: 1.7, firstIndex: 8 })}
        </svg></body>`);
    const photo = await page.screenshot({ type: 'jpeg', quality: 92 });
    await page.close();
    return photo;
}
