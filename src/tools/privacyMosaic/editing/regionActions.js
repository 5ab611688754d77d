/** Returns the index of the selected region, or -1. A selection belongs to one item of a batch. */
export function selectSelectedIndex({ itemId, params, toolView: { selection } }) {
    return selection?.itemId === itemId && selection.index < params.regions.length ? selection.index : -1;
}

/** Returns the selected region, or undefined. */
export function selectSelectedRegion(state) {
    return state.params.regions[selectSelectedIndex(state)];
}

/** Returns the changes that the mosaic's Overlay and Controls make to an editor `session`. */
export function createRegionActions(session) {
    const getRegions = () => session.getState().params.regions;
    const getSelectedIndex = () => selectSelectedIndex(session.getState());

    function selectRegion(index) {
        session.updateToolView({ selection: { itemId: session.getState().itemId, index } });
    }

    function updateRegion(regionIndex, getNextRegion) {
        session.updateParams({
            regions: getRegions().map((region, index) => (index === regionIndex ? getNextRegion(region) : region)),
        });
    }

    /** Adds `region` and returns its index. A stroke is not selected, because its outline would hide where it is painted. */
    function addRegion(region) {
        const regionIndex = getRegions().length;
        session.updateParams({ regions: [...getRegions(), region] });
        selectRegion(region.shape === 'brush' ? -1 : regionIndex);
        return regionIndex;
    }

    function deleteSelectedRegion() {
        const selectedIndex = getSelectedIndex();
        selectRegion(-1);
        session.updateParams({ regions: getRegions().filter((_, index) => index !== selectedIndex) });
    }

    return {
        selectRegion,
        addRegion,
        updateRegion,
        updateSelectedRegion: getNextRegion => updateRegion(getSelectedIndex(), getNextRegion),
        deleteSelectedRegion,
    };
}
