/** The phone projects bundle the font; only the browser's twin has to load it. */
export function loadFigureFont(): void {}
