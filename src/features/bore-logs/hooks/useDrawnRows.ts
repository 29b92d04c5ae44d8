import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { placeOf } from '../domain/logForm';
import type { RowHeights } from '../domain/RowHeights';
import { useFormState, useOpenForm } from './FormContext';

/** An ordinary bore is drawn whole. */
const ALWAYS_DRAWN = 48;
/** Rows come and go in blocks, with at least one block to spare beyond each edge of the screen. */
const BLOCK = 6;

export interface DrawnRows {
  /** `gap` is the height of the undrawn rows just above. */
  rows: { rowKey: number; index: number; gap: number }[];
  gapBelow: number;
}

/**
 * The rows in or near sight, and the one with the focus. FlatList would draw a new row some frames
 * after it was added, and a quick next digit would land in the row above.
 */
export function useDrawnRows(table: RefObject<View | null>, heights: RowHeights): DrawnRows {
  const { viewport } = useOpenForm();
  const order = useFormState(state => state.form.order);
  const [from, setFrom] = useState(0);
  const [to, setTo] = useState(3 * BLOCK);
  const isNear = (index: number): boolean => order.length <= ALWAYS_DRAWN || (index >= from && index < to);
  // Null for a row that is drawn anyway, so that the focus moves among those without a redraw.
  const pinned = useFormState(({ wanted, focused }) => {
    const { rowKey } = placeOf(wanted ?? focused ?? '');
    return rowKey === null || isNear(order.indexOf(rowKey)) ? null : rowKey;
  });

  useEffect(() => {
    const look = (): void =>
      viewport.locate(table.current, top => {
        const blockAt = (y: number): number => Math.floor(heights.indexAt(order, y - top) / BLOCK);
        setFrom((blockAt(viewport.offset) - 1) * BLOCK);
        setTo((blockAt(viewport.offset + viewport.height) + 2) * BLOCK);
      });
    look();
    return viewport.subscribe(look);
  }, [heights, order, table, viewport]);

  const rows: DrawnRows['rows'] = [];
  let gap = 0;
  order.forEach((rowKey, index) => {
    if (rowKey === pinned || isNear(index)) {
      rows.push({ rowKey, index, gap });
      gap = 0;
    } else {
      gap += heights.of(rowKey);
    }
  });
  return { rows, gapBelow: gap };
}
