import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { RowHeights } from '../domain/RowHeights';
import { useOpenForm } from './FormContext';

/** The drag under way in a table, by row index. */
export type DragStore = StoreApi<{ from: number; to: number; height: number } | null>;

export function createDragStore(): DragStore {
  return createStore(() => null) as DragStore;
}

export interface RowDrag {
  gesture: PanGesture;
  lifted: boolean;
  /** How far the row is from its place: following the finger, or making room for the row that does. */
  shift: Animated.Value | number;
  /** A browser ends a drag with a click on the handle, which is no tap. */
  justDragged: () => boolean;
}

export function useRowDrag(rowKey: number, index: number, drags: DragStore, heights: RowHeights): RowDrag {
  const { editor } = useOpenForm();
  const [distance] = useState(() => new Animated.Value(0));
  const dragged = useRef(false);
  const lifted = useStore(drags, drag => drag?.from === index);
  const room = useStore(drags, drag => {
    const between = drag && index >= Math.min(drag.from, drag.to) && index <= Math.max(drag.from, drag.to);
    return between ? Math.sign(drag.from - index) * drag.height : 0;
  });
  const gesture = usePanGesture({
    disableReanimated: true,
    // Less than a scroll view's own threshold, so that a drag that starts on the handle is the handle's.
    minDistance: 4,
    onActivate: () => {
      dragged.current = true;
    },
    onUpdate: ({ translationY }) => {
      distance.setValue(translationY);
      const to = heights.dropIndex(editor.form.order, index, translationY);
      drags.setState({ from: index, to, height: heights.of(rowKey) }, true);
    },
    onDeactivate: ({ translationY, canceled }) => {
      drags.setState(null, true);
      if (!canceled) {
        editor.moveRow(rowKey, heights.dropIndex(editor.form.order, index, translationY));
      }
      setTimeout(() => (dragged.current = false));
    },
  });
  return { gesture, lifted, shift: lifted ? distance : room, justDragged: () => dragged.current };
}
