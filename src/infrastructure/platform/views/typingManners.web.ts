import type { FocusEvent, MouseEvent } from 'react';

export const KEEPS_FOCUS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

/** At each key and each change of focus, Chromium's autofill reads every field of the form, or of the page if none. */
export const FIELD_GROUP = { role: 'form' };

/** `selectTextOnFocus` selects from a timer here, which can fire after the first key and so swallow it. */
export function selectsOnFocus(onFocus: () => void): { onFocus: (event: FocusEvent<HTMLInputElement>) => void } {
  return {
    onFocus: event => {
      event.target.select();
      onFocus();
    },
  };
}
