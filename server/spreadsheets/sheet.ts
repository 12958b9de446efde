export type FilledCell = string | number | boolean | Date;
export type Cell = FilledCell | null;

/** A row that has at least one filled cell. `rowNumber` is the one that a spreadsheet program shows. */
export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: SheetRow[];
  /** The first CSV row whose quotation marks do not pair up. */
  brokenQuoteRowNumber?: number;
}

export function selectFilledRows(cellRows: Cell[][], firstRowNumber: number): SheetRow[] {
  return cellRows
    .map((cells, index) => ({ rowNumber: firstRowNumber + index, cells }))
    .filter(({ cells }) => cells.some((cell) => String(cell ?? '').trim() !== ''));
}
