/** Colours of guides over a picture. A light line with a dark halo shows on any photo, so they ignore the theme. */
export const GUIDE_COLORS = {
    line: '#FFFFFF',
    faintLine: 'rgba(255, 255, 255, 0.45)',
    halo: 'rgba(0, 0, 0, 0.45)',
    suggestion: '#FFC233',
};

export const GUIDE_OUTLINE_STYLE = {
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: GUIDE_COLORS.line,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: GUIDE_COLORS.halo,
};
