/** Returns the JSON that serveReader has inlined in the page. */
export function readPageData() {
    return JSON.parse(document.getElementById('page-data').textContent);
}

/** Replaces the content of the page with `view`. */
export function showView(view) {
    document.querySelector('main').replaceChildren(view);
}
