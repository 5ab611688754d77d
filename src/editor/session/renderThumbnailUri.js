/** Resolves with a data URI of the item that `editor` has on screen, drawn with `paramOverrides`. */
export async function renderThumbnailUri(editor, maxEdgePx, paramOverrides) {
    const { artwork, pageIndex } = await editor.resolveArtwork(paramOverrides);
    const image = await editor.renderer.renderThumbnail(artwork, { pageIndex, maxEdgePx });
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return uri;
}
