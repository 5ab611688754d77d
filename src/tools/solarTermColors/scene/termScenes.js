import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import { getSolarTermLongitude } from '~/color/solarTerms';
import { getLightness, mixColors, setLightness } from '~/color/tones';
import { createRandom } from '~/graphics/createRandom';
import { convertToRadians } from '~/graphics/geometry';

import {
    drawBlossomBranch,
    drawCherryBranch,
    drawGinkgoBranch,
    drawMapleBranch,
    drawOsmanthusBranch,
    drawPersimmonBranch,
} from './branches';
import { createSceneBrush } from './brush';
import { drawMeadowGrass, drawReeds, drawRice, drawWheat } from './grasses';
import { drawLotus } from './lotus';
import { drawHills, drawLake, drawMountains, drawSky, drawSnowfield } from './terrain';
import { drawBamboo, drawPines, drawWillow, drawWisteria } from './trees';
import { drawFireflies, drawGeese, drawPetals, drawRain, drawSnow, drawStars, drawSwallows } from './weather';

const HIGHLIGHT_COLOR = '#FFFDF6';
const MAX_NIGHT_SKY_LIGHTNESS = 0.5;
const FOLIAGE_LIGHTNESS_OFFSETS = [0.07, 0, -0.08, -0.17];
const ACCENT_LIGHTNESS_OFFSETS = [0.07, 0, -0.05];
const PALE_SUN_TERM_NAMES = ['Rain Water', 'Grain Rain', 'Start of Summer', 'Start of Autumn', 'Minor Cold'];

// The layers in front of the sky, from back to front.
const LAYERS_BY_TERM_NAME = {
    'Start of Spring': [drawHills, drawBlossomBranch],
    'Rain Water': [drawLake, drawRain, drawWillow],
    'Awakening of Insects': [drawMountains, drawPetals, drawBlossomBranch],
    'Spring Equinox': [drawHills, drawSwallows, drawWillow],
    'Pure Brightness': [drawMountains, drawPetals, drawBamboo],
    'Grain Rain': [drawHills, drawRain, drawWisteria],
    'Start of Summer': [drawHills, drawCherryBranch],
    'Grain Buds': [drawLake, drawWheat],
    'Grain in Ear': [drawHills, drawSwallows, drawWheat],
    'Summer Solstice': [drawLake, drawBamboo],
    'Minor Heat': [drawLake, drawLotus],
    'Major Heat': [drawHills, drawMeadowGrass, drawFireflies],
    'Start of Autumn': [drawHills, drawGinkgoBranch],
    'End of Heat': [drawHills, drawRice],
    'White Dew': [drawLake, drawGeese, drawReeds],
    'Autumn Equinox': [drawStars, drawLake, drawOsmanthusBranch],
    'Cold Dew': [drawMountains, drawGeese, drawMapleBranch],
    'Frost’s Descent': [drawMountains, drawPersimmonBranch],
    'Start of Winter': [drawMountains, drawReeds],
    'Minor Snow': [drawSnowfield, drawBamboo, drawSnow],
    'Major Snow': [drawSnowfield, drawSnow, drawPines, drawSnow],
    'Winter Solstice': [drawStars, drawSnowfield, drawPines],
    'Minor Cold': [drawSnowfield, drawBlossomBranch],
    'Major Cold': [drawSnowfield, drawSnow, drawBlossomBranch],
};

function createTones(hex, lightnessOffsets) {
    return lightnessOffsets.map(offset => setLightness(hex, getLightness(hex) + offset));
}

function getSunColor(term, { sky, accent }) {
    if (PALE_SUN_TERM_NAMES.includes(term.englishName)) {
        return HIGHLIGHT_COLOR;
    }
    return getLightness(sky) < MAX_NIGHT_SKY_LIGHTNESS ? accent : mixColors(accent, sky, 0.3);
}

// Each list of tones runs from light to dark.
function createSceneColors(term) {
    const [sky, distance, foliage, ink, accent] = term.colors.map(color => color.hex);
    return {
        sky,
        distance,
        foliage,
        ink,
        accent,
        highlight: HIGHLIGHT_COLOR,
        sun: getSunColor(term, { sky, accent }),
        foliageTones: createTones(foliage, FOLIAGE_LIGHTNESS_OFFSETS),
        accentTones: createTones(accent, ACCENT_LIGHTNESS_OFFSETS),
    };
}

/** Draws the term's landscape, in its own five colours, in a square of SCENE_SIZE units. */
export function drawTermScene(canvas, termIndex) {
    const term = SOLAR_TERMS[termIndex];
    const getRandom = createRandom(term.englishName);
    const scene = {
        canvas,
        brush: createSceneBrush(canvas),
        colors: createSceneColors(term),
        getRandomBetween: (min, max) => min + (max - min) * getRandom(),
        selectRandom: items => items[Math.floor(getRandom() * items.length)],
    };
    drawSky(scene, Math.sin(convertToRadians(getSolarTermLongitude(termIndex))));
    LAYERS_BY_TERM_NAME[term.englishName].forEach(drawSceneLayer => drawSceneLayer(scene));
}
