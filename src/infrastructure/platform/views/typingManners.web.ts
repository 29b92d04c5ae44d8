import type { FocusEvent, MouseEvent } from 'react';

export const KEEPS_FOCUS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

/** `selectTextOnFocus` selects from a timer here, which can fire after the first key and so swallow it. */
export function selectsOnFocus(onFocus: () => void): { onFocus: (event: FocusEvent<HTMLInputElement>) => void } {
  return {
    onFocus: event => {
      event.target.select();
      onFocus();
    },
  };
}
