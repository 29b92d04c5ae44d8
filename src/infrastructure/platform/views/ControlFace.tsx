import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { frameClasses, valueClasses } from './controlLook';

interface ControlFaceProps {
  text: string;
  empty: boolean;
  disabled?: boolean;
  invalid?: boolean;
  compact?: boolean;
}

/** What a closed picker shows. Screen readers get the control around or over it instead. */
export function ControlFace({ text, empty, ...state }: ControlFaceProps): ReactElement {
  return (
    <View aria-hidden className={`flex-row items-center gap-2 py-1 ${frameClasses(state)}`}>
      <Text numberOfLines={2} className={`flex-1 ${valueClasses(empty)} ${state.compact ? 'text-center' : ''}`}>
        {text}
      </Text>
      {!state.compact && <View className="mb-1 mr-1 h-2 w-2 rotate-45 border-b-2 border-r-2 border-subtle" />}
    </View>
  );
}
