/**
 * A spreadsheet runs a cell that starts with = + - or @, unless an apostrophe
 * comes first. A title that already has one gains another, so it comes back whole.
 */
export const NEEDS_GUARD = /^'*[=+\-@]/;

export const withoutGuard = (cell: string) =>
  cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
