import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CheckIcon } from './icons';

interface ChoiceProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function Chip({ label, selected, onPress }: ChoiceProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 items-center justify-center rounded-full border px-4 active:opacity-70 ${selected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
    >
      <AppText variant="label" ink={selected ? 'on-primary' : 'foreground'}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function CheckRow({ label, detail, selected, onPress }: ChoiceProps & { detail?: string }): ReactElement {
  // In a browser, a Pressable that is not a button answers only to Enter.
  const spaceBar = {
    onKeyDown: (event: { nativeEvent: { key: string }; preventDefault(): void }): void => {
      if (event.nativeEvent.key === ' ') {
        event.preventDefault();
        onPress();
      }
    },
  };
  return (
    <Pressable
      {...spaceBar}
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-md border-2 ${selected ? 'border-primary bg-primary' : 'border-input bg-card'}`}
      >
        {selected && <Icon glyph={CheckIcon} ink="on-primary" size={16} />}
      </View>
      <View className="flex-1">
        <AppText>{label}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
    </Pressable>
  );
}
