import {
    blurSvg,
    createNoiseBand,
    createSky,
    defineRadialGradient,
    defineVerticalGradient,
    repeatSvg,
    transformSvg,
} from './svg.mjs';

function createPetals(count, petal) {
    return repeatSvg(count, (getRandom, index) =>
        transformSvg(
            { x: 0, y: 0, degrees: (360 * (index + getRandom(-0.15, 0.15))) / count, scale: getRandom(0.92, 1.06) },
            petal,
        ),
    );
}

function createLeaf(lightColor, darkColor) {
    return `<path d="M0 0C60-85 200-80 300 0 200 70 70 75 0 0" fill="${lightColor}"/>
        <path d="M0 0Q150-14 300 0C200 70 70 75 0 0" fill="${darkColor}"/>
        <path d="M0 0Q150-14 290 0M60-5l50-42M120-7l50-40M180-6l40-28M60-5l50 46M120-7l50 44M180-6l40 32"
            fill="none" stroke="#DDF0A8" stroke-opacity="0.45" stroke-width="3"/>`;
}

function createSunflower([x, y, scale]) {
    const createPetal = fill =>
        `<path d="M70 0C120-42 200-30 245 0 200 30 120 42 70 0M100 0H205" fill="${fill}" stroke="#C9770A55" stroke-width="2"/>`;
    const seeds = repeatSvg(
        420,
        (getRandom, index) =>
            `<circle transform="rotate(${index * 137.508})" cx="${4.7 * Math.sqrt(index)}" r="${2 + index / 220}" fill="${index > 250 ? '#B9751F' : '#744318'}"/>`,
    );
    return transformSvg(
        { x, y, scale },
        `<path d="M0 0Q50 400 0 1200" fill="none" stroke="#4F7F2C" stroke-width="24"/>
        ${transformSvg({ x: 22, y: 400, degrees: -20 }, createLeaf('#6BA23A', '#47802E'))}
        ${transformSvg({ x: 22, y: 470, degrees: 205 }, createLeaf('#47802E', '#6BA23A'))}
        <g transform="rotate(8)">${createPetals(22, createPetal('#F0A011'))}</g>
        ${createPetals(21, createPetal('url(#petal)'))}
        <circle r="102" fill="#3B2110"/>${seeds}`,
    );
}

export function createSunflowers() {
    const field = repeatSvg(260, getRandom => {
        const depth = getRandom();
        return `<circle cx="${getRandom(0, 1600)}" cy="${830 + 370 * depth ** 2}" r="${8 + 20 * depth}" fill="#5A3512" stroke="#FFC928" stroke-width="${10 + 22 * depth}"/>`;
    });
    return `${createSky(['#2C7FD0', '#8CC8F0', '#EAF5F0'], 900)}${createNoiseBand('clouds', '#FFF', { height: 830 })}
        ${defineRadialGradient('petal', ['#F29A0E', '#FFCE26', '#FFE766'], { x: 0, radius: 1 })}
        <rect y="830" width="100%" height="370" fill="#4E7F2E"/>${blurSvg(9, field)}
        ${blurSvg(
            3,
            [
                [130, 800, 0.55],
                [1500, 620, 0.6],
            ]
                .map(createSunflower)
                .join(''),
        )}
        ${[
            [400, 740, 0.85],
            [1190, 780, 0.9],
            [800, 450, 1.3],
        ]
            .map(createSunflower)
            .join('')}`;
}

function createLemon([x, y, scale, degrees]) {
    const pores = repeatSvg(
        160,
        getRandom =>
            `<circle transform="rotate(${getRandom(0, 360)})" cx="${112 * Math.sqrt(getRandom())}" r="1.8" fill="#B9800055"/>`,
    );
    return transformSvg(
        { x, y, scale, degrees },
        `<path d="M0-150Q14-300-10-560" fill="none" stroke="#55602A" stroke-width="11"/>
        <path d="M0-165C22-165 30-148 52-138 150-90 150 90 48 142 26 152 20 178 0 178S-26 152-48 142C-150 90-150-90-52-138-30-148-22-165 0-165" fill="url(#peel)"/>
        ${pores}${blurSvg(14, '<ellipse cx="-48" cy="-52" rx="20" ry="46" fill="#FFFDE0"/>')}
        ${transformSvg({ x: 4, y: -200, degrees: 8, scale: 0.75 }, createLeaf('#5DA345', '#2F7A3A'))}
        ${transformSvg({ x: 4, y: -250, degrees: 165, scale: 0.8 }, createLeaf('#2F7A3A', '#5DA345'))}`,
    );
}

export function createLemons() {
    const createFoliage = (count, maxY, leaf) =>
        repeatSvg(count, getRandom =>
            transformSvg(
                {
                    x: getRandom(-50, 1650),
                    y: getRandom(-120, maxY),
                    degrees: getRandom(10, 170),
                    scale: getRandom(0.7, 1.05),
                },
                leaf,
            ),
        );
    return `${createSky(['#58B7E0', '#A5DDEE', '#EEF7EE'], 900)}${defineVerticalGradient('sea', ['#1C6FB5', '#2FB4C6'])}
        ${defineRadialGradient('peel', ['#FFF27A', '#FFD927', '#E09A0C'], { x: 0.35, y: 0.35, radius: 0.75 })}
        <rect y="880" width="100%" height="320" fill="url(#sea)"/>
        ${createNoiseBand('waves', '#E4FAFF', { y: 880, height: 320, frequency: '0.01 0.12', threshold: 0.56 })}
        ${blurSvg(7, createFoliage(50, 230, createLeaf('#2B6B3A', '#1C5232')))}
        ${[
            [170, 560, 0.7, 6],
            [1450, 520, 0.72, -8],
            [470, 620, 1, 10],
            [1140, 580, 1, -12],
            [810, 740, 1.25, -2],
        ]
            .map(createLemon)
            .join('')}
        ${createFoliage(34, 40, createLeaf('#6DB04B', '#3A873E'))}`;
}

const BLOSSOM_BRANCHES = [
    { x: -40, y: 1020, degrees: -27, scale: 1.25 },
    { x: 330, y: 800, degrees: -62, scale: 0.7 },
    { x: 620, y: 670, degrees: 14, scale: 0.8 },
];

function createBlossomBranch(placement, branchIndex) {
    const stamen = '<path d="M0 0H27" stroke="#C93A68" stroke-width="1.5"/><circle cx="28" r="3" fill="#F7C948"/>';
    const flower =
        createPetals(
            5,
            '<path d="M0 0C20-42 62-36 72-8L64 0 72 8C62 36 20 42 0 0" fill="url(#petal)" stroke="#E58FAB88"/>',
        ) + createPetals(13, stamen);
    const flowers = repeatSvg(30 - 7 * branchIndex, getRandom =>
        transformSvg(
            {
                x: getRandom(220, 1150),
                y: getRandom(-85, 60),
                degrees: getRandom(0, 72),
                scale: getRandom(0.8, 1.35) / placement.scale,
            },
            flower,
        ),
    );
    return transformSvg(placement, `<path d="M0-22Q300-60 560-22T1150-8Q800 30 560 2T0 22" fill="#4B2F2E"/>${flowers}`);
}

export function createBlossom() {
    const bokeh = repeatSvg(
        90,
        (getRandom, index) =>
            `<circle cx="${getRandom(0, 1600)}" cy="${1250 - 1100 * getRandom() ** 2}" r="${getRandom(30, 85)}" fill="${index % 2 ? '#F7B3CA' : '#FFE9F0'}" opacity="0.7"/>`,
    );
    return `${createSky(['#4C9FDB', '#9CCDEE', '#F3D9E6'])}${blurSvg(16, bokeh)}
        ${defineRadialGradient('petal', ['#EE6F9A', '#FFD6E3', '#FFF7F9'], { x: 0, radius: 1 })}
        ${BLOSSOM_BRANCHES.map(createBlossomBranch).join('')}`;
}
