/** Returns the number of photos in the strip. A photo with a `role` belongs to its tool and comes after those. */
export function selectStripPhotoCount({ photos }) {
    return photos.filter(photo => !photo.role).length;
}

/** Returns the index of the selected photo. It stays in range after an undo removes that photo. */
export function selectSelectedPhotoIndex(state) {
    return Math.max(0, Math.min(state.view.selectedPhotoIndex, selectStripPhotoCount(state) - 1));
}
