import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';
import { errorAt } from '../application/FormStore';
import { textAt, type Cell } from '../domain/logForm';
import { useFormState, useOpenForm } from './FormContext';

/** Focus passes from one field to the next in two events. Waiting for the second keeps the key bar still. */
const BLUR_GRACE_MS = 100;

export function useCellText(cell: Cell): string {
  return useFormState(state => textAt(state.form, cell));
}

export function useCellError(cell: Cell): string | undefined {
  return useFormState(state => errorAt(state, cell));
}

/** Runs `arrive` as soon as the person is sent to this cell, or it is drawn for them, so that their next key lands there. */
export function useArrival(cell: Cell, arrive: () => void): void {
  const { editor } = useOpenForm();
  const welcome = useEffectEvent(arrive);
  useLayoutEffect(() => {
    const look = (): void => {
      if (editor.state.getState().wanted === cell) {
        editor.goTo(null);
        welcome();
      }
    };
    look();
    return editor.state.subscribe(look);
  }, [cell, editor]);
}

export interface TextCell extends TextInputProps {
  ref: RefObject<TextInput | null>;
  onFocus: () => void;
}

/** The props that bind a text input to a cell. */
export function useTextCell(cell: Cell): TextCell {
  const { editor, viewport } = useOpenForm();
  const ref = useRef<TextInput>(null);
  const onFocus = (): void => {
    if (viewport.followed !== ref.current) {
      editor.focus(cell);
      viewport.followed = ref.current;
      viewport.reveal(ref.current);
    }
  };
  const onBlur = (): void => {
    if (viewport.followed === ref.current) {
      viewport.followed = null;
    }
    setTimeout(() => ref.current?.isFocused() || editor.blur(cell), BLUR_GRACE_MS);
  };
  useArrival(cell, () => {
    viewport.followed = null;
    ref.current?.focus();
    // A phone reports the focus later, and nothing reports one that was already here.
    onFocus();
  });
  return { ref, value: useCellText(cell), onChangeText: text => editor.type(cell, text), onFocus, onBlur };
}

/** Enter, or the key bar's Next. */
export function useAdvance(): (cell: Cell) => void {
  const { editor } = useOpenForm();
  return cell => editor.advance(cell) || Keyboard.dismiss();
}
