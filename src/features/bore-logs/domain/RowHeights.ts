const USUAL_HEIGHT = 56;

/** Where rows lie in the table, drawn or not. One that was never drawn counts as a plain row. */
export class RowHeights {
  private readonly measured = new Map<number, number>();
  private plain: number | undefined;

  record(rowKey: number, height: number): void {
    // A covered screen reports heights of 0 in a browser.
    if (height > 0) {
      this.measured.set(rowKey, height);
      this.plain = Math.min(this.plain ?? height, height);
    }
  }

  total(rowKeys: readonly number[]): number {
    return rowKeys.reduce((sum, key) => sum + this.of(key), 0);
  }

  of(rowKey: number): number {
    return this.measured.get(rowKey) ?? this.plain ?? USUAL_HEIGHT;
  }

  /** The index of the row at `y` from the table's top, or of the nearest. */
  indexAt(order: readonly number[], y: number): number {
    let bottom = 0;
    const index = order.findIndex(key => (bottom += this.of(key)) > y);
    return index < 0 ? order.length - 1 : index;
  }

  /** Where the row at `index` lands when dragged `distance` down. */
  dropIndex(order: readonly number[], index: number, distance: number): number {
    const middle = this.total(order.slice(0, index)) + this.of(order[index] ?? -1) / 2;
    return this.indexAt(order, middle + distance);
  }
}
