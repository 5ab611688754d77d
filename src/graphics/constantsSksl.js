/** SkSL constants. Every material is lit from the top left. */
export const CONSTANTS_SKSL = `
const float TAU = 6.2831853;
const float2 LIGHT_DIRECTION = float2(-0.6, -0.8);
`;
