/** Selects the borders and rounded corners of a row in a virtualized list. */
export interface RowEdges {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowEdges(index: number, rowCount: number): RowEdges {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}
