import type { ComponentProps, ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { ControlFace } from './ControlFace';

interface ControlButtonProps extends ComponentProps<typeof ControlFace> {
  label: string;
  onOpen(): void;
}

export function ControlButton({ label, onOpen, ...face }: ControlButtonProps): ReactElement {
  function open(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={{ text: face.text }}
      disabled={face.disabled}
      onPress={open}
      className="active:opacity-70"
    >
      <ControlFace {...face} />
    </Pressable>
  );
}
