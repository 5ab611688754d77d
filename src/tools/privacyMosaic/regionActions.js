/** Returns the selected region, or undefined. */
export function selectSelectedRegion({ params, view }) {
    return params.regions[view.selectedRegionIndex];
}

/** Returns the changes that the mosaic's Overlay and Controls make to an editor `session`. */
export function createRegionActions(session) {
    const getRegions = () => session.getState().params.regions;
    const getSelectedIndex = () => session.getState().view.selectedRegionIndex;

    function selectRegion(selectedRegionIndex) {
        session.updateView({ selectedRegionIndex });
    }

    function updateRegion(regionIndex, getNextRegion) {
        session.updateParams({
            regions: getRegions().map((region, index) => (index === regionIndex ? getNextRegion(region) : region)),
        });
    }

    /** Adds `region` and returns its index. A stroke is not selected, so that the next drag paints instead of moving it. */
    function addRegion(region) {
        const regionIndex = getRegions().length;
        session.updateParams({ regions: [...getRegions(), region] });
        selectRegion(region.shape === 'rectangle' ? regionIndex : null);
        return regionIndex;
    }

    function deleteSelectedRegion() {
        session.updateParams({ regions: getRegions().filter((_, index) => index !== getSelectedIndex()) });
        selectRegion(null);
    }

    return {
        selectRegion,
        addRegion,
        updateRegion,
        updateSelectedRegion: getNextRegion => updateRegion(getSelectedIndex(), getNextRegion),
        deleteSelectedRegion,
    };
}
