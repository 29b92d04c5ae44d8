import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { FormState, FormStore } from '../application/FormStore';
import type { Viewport } from './Viewport';

export interface OpenForm {
  editor: FormStore;
  viewport: Viewport;
}

export const FormContext = createContext<OpenForm | null>(null);

export function useOpenForm(): OpenForm {
  const open = useContext(FormContext);
  if (!open) {
    throw new Error('useOpenForm needs a LogFormPage above it');
  }
  return open;
}

/** Redraws the caller only when what it picks has changed. */
export function useFormState<Picked>(pick: (state: FormState) => Picked): Picked {
  return useStore(useOpenForm().editor.state, pick);
}
