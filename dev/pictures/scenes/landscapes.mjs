import {
    blurSvg,
    createNoiseBand,
    createSky,
    defineHorizontalGradient,
    defineRadialGradient,
    defineVerticalGradient,
    repeatSvg,
    transformSvg,
} from './svg.mjs';

function createHills(topY, spacingPx, gradients) {
    return repeatSvg(gradients.length, (getRandom, index) => {
        const y = topY + spacingPx * index;
        const rise = (index % 2 ? 1 : -1) * getRandom(70, 130);
        return `${defineVerticalGradient(`hill${index}`, gradients[index])}
            <path d="M0 ${y}Q${getRandom(250, 450)} ${y + rise} ${getRandom(700, 900)} ${y}T1600 ${y}V1200H0" fill="url(#hill${index})"/>`;
    });
}

function createBalloon([x, y, scale, colors]) {
    const outline = 'M-38 250C-80 170-200 90-200-40A200 200 0 0 1 200-40C200 90 80 170 38 250Z';
    const gores = [1, 0.92, 0.74, 0.48, 0.17].map(
        (width, index) => `<path d="${outline}" transform="scale(${width} 1)" fill="${colors[index % colors.length]}"/>`,
    );
    return transformSvg(
        { x, y, scale },
        `${gores.join('')}<path d="${outline}" fill="url(#shade)"/>
        <path d="M-36 250l12 52M36 250l-12 52" stroke="#4A2E22" stroke-width="3"/>
        <path d="M0 252q16 28 0 38q-16-10 0-38" fill="#FFC94A"/><path d="M-29 300h58l-6 42h-46z" fill="#7A4A2A"/>`,
    );
}

export function createBalloons() {
    const balloons = [
        [150, 560, 0.22, ['#E2574C', '#FFF1D6']],
        [1450, 250, 0.3, ['#7D5BA6', '#FFD9A0']],
        [1180, 560, 0.52, ['#F2B134', '#FFF1D6']],
        [370, 330, 0.55, ['#1F8A8A', '#FFF1D6']],
        [780, 450, 1.25, ['#D8402F', '#FFF1D6', '#F2A02D']],
    ];
    const hills = [
        ['#C9AEB4', '#FBDDBA'],
        ['#8FA9A0', '#E5D9B0'],
        ['#5C9078', '#A9BE86'],
        ['#2F6B55', '#285A48'],
    ];
    return `${createSky(['#4FA3C7', '#B5DCDD', '#FFD9AE'], 950)}${createNoiseBand('clouds', '#FFF4E4', { height: 940 })}
        ${defineRadialGradient('shade', ['#FFFFFF44', '#FFFFFF00', '#30102888'], { x: 0.35, y: 0.3, radius: 0.8 })}
        ${createHills(860, 85, hills)}${balloons.map(createBalloon).join('')}`;
}

function createSailboat([x, y, scale]) {
    return transformSvg(
        { x, y, scale },
        `<path d="M0-14V-220Q80-120 96-14ZM-10-14V-190Q-50-90-92-14Z" fill="#FFFDF5"/>
        <path d="M-100 0H110L80 30H-72Z" fill="#C8372D"/><path d="M-130 34H170" stroke="#FFFA" stroke-width="6"/>`,
    );
}

export function createLighthouse() {
    const rocks = repeatSvg(70, (getRandom, index) => {
        const x = getRandom(430, 1650);
        const rock =
            '<path d="M-80 40-55-35 10-60 70-20 88 44Z" fill="#6B5A55"/><path d="M-80 40-55-35 10-60 0 5Z" fill="#B39A82"/>';
        return transformSvg(
            { x: x - 2.5 * index, y: 960 + 3.8 * index, scale: getRandom(0.7, 1.4), degrees: getRandom(-20, 20) },
            rock,
        );
    });
    const gulls = repeatSvg(5, getRandom =>
        transformSvg(
            { x: getRandom(280, 680), y: getRandom(220, 480), scale: getRandom(0.6, 1.2) },
            '<path d="M-40-6Q-16-24 0 0 16-24 40-6" fill="none" stroke="#FFF" stroke-width="6"/>',
        ),
    );
    const tower = `<path d="M60 0V-120H290V0" fill="#F6EEDF"/><path d="M50-116 90-190H265L308-116" fill="#B9372C"/>
        <path d="M130-85h36v48h-36zM212-85h36v48h-36z" fill="#2C4A66"/>
        <path d="M-98 0-58-500H58L98 0" fill="#FFFAF0"/><path d="M-90-100-82-200H82L90-100ZM-74-300-66-400H66L74-300Z" fill="#D23B2E"/>
        <path d="M-98 0-58-500H58L98 0" fill="url(#shade)"/><path d="M-42-520v-85h84v85" fill="#FFE08A"/>
        <path d="M-80-500v-20h160v20zM-58-603 0-665 58-603zM-20 0v-55a20 20 0 0 1 40 0v55zM-12-270h24v42h-24zM-11-465h22v38h-22z" fill="#24384F"/>
        <path d="M-76-520v-36h152v36M-42-520v-85M-14-520v-85M14-520v-85M42-520v-85" fill="none" stroke="#24384F" stroke-width="5"/>`;
    return `${createSky(['#1F74C4', '#7FC0EA', '#F3F3E2'], 740)}${createNoiseBand('clouds', '#FFF', { height: 735 })}
        ${defineVerticalGradient('sea', ['#16599B', '#1F9DB8', '#5AD0C5'])}${defineHorizontalGradient('shade', ['#10204000', '#10204008', '#10204066'])}
        <rect y="735" width="100%" height="465" fill="url(#sea)"/>
        ${createNoiseBand('waves', '#F2FFFF', { y: 745, height: 455, frequency: '0.008 0.08', threshold: 0.56 })}
        <path d="M330 1200 470 960H1600V1200" fill="#4C403F"/>${rocks}${defineVerticalGradient('grass', ['#93BE4F', '#4A8A3C'])}
        <path d="M450 960Q600 830 900 835T1600 800V985Q1300 1030 1000 985T450 960" fill="url(#grass)"/>
        ${transformSvg({ x: 850, y: 880, scale: 1.08 }, tower)}${[
            [350, 810, 0.7],
            [130, 755, 0.3],
        ]
            .map(createSailboat)
            .join('')}${gulls}`;
}

export function createDunes() {
    const dunes = [
        [1250, 600, 0.6],
        [300, 620, 0.7],
        [900, 660, 1.1],
        [180, 900, 1.2],
        [1330, 920, 1.3],
    ].map(([x, y, scale]) =>
        transformSvg(
            { x, y, scale },
            `<path d="M-1300 420C-600 300-300 40 0 0 300 60 500 280 1300 420V900H-1300" fill="url(#litSand)"/>
            <path d="M0 0C300 60 500 280 1300 420V900H-100C500 420-260 230 0 0" fill="url(#shadedSand)"/>`,
        ),
    );
    return `${createSky(['#1D6F86', '#79B5AE', '#FFD9A0', '#FFA770'], 900)}
        ${defineVerticalGradient('litSand', ['#FFC070', '#E8803A', '#D4632F'])}${defineVerticalGradient('shadedSand', ['#B04A36', '#6E2C3E', '#4E2340'])}
        ${blurSvg(60, '<circle cx="600" cy="470" r="200" fill="#FFEFC0"/>')}<circle cx="600" cy="470" r="105" fill="#FFFBEA"/>${dunes.join('')}`;
}

export function createAurora() {
    const rays = repeatSvg(420, (getRandom, index) => {
        const x = (index % 210) * 8 - 30;
        const bottomY = index < 210 ? 690 - x * 0.17 + 80 * Math.sin(x / 170) : 330 + 70 * Math.sin(x / 230 + 2);
        const height = getRandom(260, 480);
        return `<rect x="${x}" y="${bottomY - height}" width="12" height="${height}" fill="url(#ray)" opacity="${getRandom(0.4, 1) * (index < 210 ? 1 : 0.4)}"/>`;
    });
    const stars = repeatSvg(
        220,
        getRandom => `<circle cx="${getRandom(0, 1600)}" cy="${getRandom(0, 850)}" r="${getRandom(0.6, 2.4)}" fill="#FFF"/>`,
    );
    const trees = repeatSvg(46, getRandom => {
        const x = getRandom(0, 1600);
        const tree = '<path d="M-24 0-12-26-19-24-8-50-14-48 0-104 14-48 8-50 19-24 12-26 24 0Z" fill="#07172A"/>';
        return transformSvg({ x, y: getRandom(960, 990), scale: getRandom(0.5, 1.1) * (1 + Math.abs(x - 800) / 260) }, tree);
    });
    return `${createSky(['#080C2E', '#10305A', '#1E7A80'], 1000)}${stars}
        ${defineVerticalGradient('ray', ['#A24BE000', '#8A5BE055', '#2FE0B099', '#8CFFB8'])}${blurSvg(7, rays)}
        ${createHills(860, 50, [
            ['#5E9DB5', '#1B3C66'],
            ['#2F6488', '#0F2447'],
        ])}${trees}`;
}
