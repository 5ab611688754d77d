import {
    blurSvg,
    createNoiseBand,
    createSky,
    defineRadialGradient,
    defineVerticalGradient,
    reflectSvg,
    repeatSvg,
    transformSvg,
} from './svg.mjs';

const HOUSE_COLORS = ['#E9A23B', '#3F88B5', '#F2C9B0', '#C8452F', '#F4CF55', '#3E9486', '#E77F6B', '#6F7FB8'];

function createHouse(getRandom, index) {
    const floorCount = 3 + ((index * 2) % 3 === 0 ? 1 : 0);
    const height = 130 + 100 * floorCount + getRandom(-10, 30);
    const roof =
        index % 2
            ? `<path d="M-6 ${-height}l106-125 106 125z" fill="#8F3B2B"/>`
            : `<path d="M0 ${1 - height}v-20q55-5 58-75q42-55 84 0q3 70 58 75v20" fill="${HOUSE_COLORS[index]}" stroke="#FFF8EA" stroke-width="7"/>`;
    const windows = repeatSvg(
        3 * floorCount,
        (_, windowIndex) =>
            `<path d="M${24 + 58 * (windowIndex % 3)} ${-190 - 100 * Math.floor(windowIndex / 3)}h36v62h-36zm18 0v62m-18-38h36"
            fill="${(windowIndex + index) % 5 ? '#2C4A66' : '#FFE29A'}" stroke="#FFF8EA" stroke-width="5"/>`,
    );
    return transformSvg(
        { x: 200 * index, y: 840 },
        `<rect y="${-height}" width="200" height="${height}" fill="${HOUSE_COLORS[index]}"/>
        <rect x="192" y="${-height}" width="8" height="${height}" fill="#0002"/>${roof}${windows}
        <g fill="#2C4A66" stroke="#FFF8EA" stroke-width="5">
            <circle cx="100" cy="${-height - 48}" r="16"/><path d="M26 0v-70a22 22 0 0 1 44 0v70M96-88h80v60h-80z"/>
        </g>`,
    );
}

export function createHarbor() {
    const quay = `${repeatSvg(HOUSE_COLORS.length, createHouse)}<rect y="838" width="100%" height="34" fill="#6F625B"/>`;
    return `${createSky(['#4A9BDC', '#D9EEF5', '#7DB8DD'])}${createNoiseBand('clouds', '#FFF', { height: 520 })}
        ${reflectSvg(870, '#14587F', quay)}`;
}

function createFirework([x, y, scale, color]) {
    const sparks = repeatSvg(130, getRandom => {
        const [angle, length] = [getRandom(0, 2 * Math.PI), 270 * Math.sqrt(getRandom(0.05, 1))];
        const [endX, endY] = [length * Math.cos(angle), length * Math.sin(angle)];
        return `<path d="M${0.35 * endX} ${0.35 * endY}Q${0.8 * endX} ${0.8 * endY} ${endX} ${endY + 18}" fill="none" stroke="${color}" stroke-width="3"/>
            <circle cx="${endX}" cy="${endY + 18}" r="4.5" fill="#FFF8E6"/>`;
    });
    return transformSvg({ x, y, scale }, blurSvg(60, `<circle r="170" fill="${color}" opacity="0.5"/>`) + sparks);
}

function createTower(getRandom, index) {
    const rowCount = Math.round(getRandom(3, 12));
    const windows = repeatSvg(
        3 * rowCount,
        (_, windowIndex) =>
            `<rect x="${10 + 17 * (windowIndex % 3)}" y="${-22 - 22 * Math.floor(windowIndex / 3)}" width="9" height="11" fill="#FFD88A" opacity="${getRandom() ** 2}"/>`,
    );
    return transformSvg(
        { x: 62 * index, y: 980 },
        `<path d="M0 0v${-22 * rowCount - 14}h63V0" fill="${index % 2 ? '#141238' : '#1E1A4A'}"/>${windows}`,
    );
}

export function createFireworks() {
    const fireworks = [
        [380, 470, 0.75, '#FF6FA5'],
        [1230, 440, 0.8, '#62D8F0'],
        [140, 200, 0.4, '#B79BFF'],
        [1460, 150, 0.35, '#FF9A62'],
        [800, 370, 1.15, '#FFC857'],
    ];
    return (
        createSky(['#090A2A', '#231A5C', '#8A3A78', '#231A5C']) +
        reflectSvg(980, '#0B0C30', fireworks.map(createFirework).join('') + repeatSvg(26, createTower))
    );
}

/** The corners of the camper van's number plate, in fractions of its scene. */
export const NUMBER_PLATE_POINTS = [
    { x: 0.36, y: 0.68 },
    { x: 0.64, y: 0.8 },
];

export function createCamperVan() {
    const side = `<rect x="215" y="300" width="110" height="190" rx="36" fill="#22252B"/>
        <path d="M330-110l70-40" stroke="#B9C2C8" stroke-width="10"/><ellipse cx="408" cy="-178" rx="30" ry="42" fill="url(#chrome)"/>
        <path d="M-1-430C230-430 300-400 322-300L360-60V350H-1" fill="url(#ivory)"/>
        <path d="M360-60V350H-1V-30Q190-30 360-60" fill="url(#paint)"/>
        <path d="M0-30Q190-30 355-60M0 85H130M0 115H140M0 145H140M0 175H130" fill="none" stroke="#FFF" stroke-width="11" stroke-linecap="round"/>
        <path d="M16-325H235Q275-325 282-280L305-120H16Z" fill="url(#glass)" stroke="#39424A" stroke-width="9" stroke-linejoin="round"/>
        <path d="M90-122l110-50" stroke="#39424A" stroke-width="7"/>
        <circle cx="245" cy="130" r="68" fill="url(#chrome)"/><circle cx="245" cy="130" r="52" fill="url(#lamp)"/>
        <circle cx="290" cy="14" r="21" fill="#FFB02E" stroke="#EEF2F4" stroke-width="6"/>
        <path d="M-1 330H360a32 32 0 0 1 0 64H-1" fill="url(#chrome)"/>`;
    const van = `<ellipse cy="-455" rx="250" ry="24" fill="#F6C445"/><path d="M-170-440v30M170-440v30" stroke="#39424A" stroke-width="12"/>
        ${side}<g transform="scale(-1 1)">${side}</g>
        <rect x="-220" y="240" width="440" height="136" rx="14" fill="#FFF3C4" stroke="#22252B" stroke-width="6"/>
        <text y="345" font-family="monospace" font-size="104" font-weight="bold" text-anchor="middle" fill="#22252B">SEA 27</text>`;
    return `${createSky(['#4FAEE0', '#D6F0F2'], 640)}${createNoiseBand('clouds', '#FFF', { height: 610 })}
        ${defineVerticalGradient('beach', ['#1C86B5', '#6FD6CC', '#F7E6BE', '#EFD29C', '#E3BE84'])}
        ${defineVerticalGradient('ivory', ['#FFFDF4', '#EADFC6'])}${defineVerticalGradient('paint', ['#F2705A', '#C93F33'])}
        ${defineVerticalGradient('glass', ['#35627F', '#9CCFE0'])}${defineVerticalGradient('chrome', ['#FFF', '#D5DCE0', '#87929B'])}
        ${defineRadialGradient('lamp', ['#FFF', '#FFF6D0', '#D9C68E'])}
        <rect y="610" width="100%" height="590" fill="url(#beach)"/>
        ${blurSvg(18, '<ellipse cx="800" cy="1062" rx="430" ry="42" fill="#5A3A1A99"/>')}${transformSvg({ x: 800, y: 580 }, van)}`;
}
