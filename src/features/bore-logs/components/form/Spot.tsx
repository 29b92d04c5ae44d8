import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KEEPS_FOCUS } from '../../../../infrastructure/platform/views/typingManners';
import type { Cell } from '../../domain/logForm';
import { useOpenForm } from '../../hooks/FormContext';
import { useArrival } from '../../hooks/useCell';

interface BoxProps {
  children: ReactNode;
  className?: string;
}

/** Where an error leads when its cell has no text input to focus. */
export function Spot({ cell, children, className }: BoxProps & { cell: Cell }): ReactElement {
  const { viewport } = useOpenForm();
  const view = useRef<View>(null);
  useArrival(cell, () => {
    Keyboard.dismiss();
    viewport.reveal(view.current);
  });
  return (
    <View ref={view} collapsable={false} className={className}>
      {children}
    </View>
  );
}

/** Buttons that leave the focus alone, so that nothing shifts under a finger between press and release. */
export function SteadyButtons({ children, className }: BoxProps): ReactElement {
  return (
    <View {...KEEPS_FOCUS} className={className}>
      {children}
    </View>
  );
}
