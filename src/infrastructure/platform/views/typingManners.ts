import type { TextInputProps, ViewProps } from 'react-native';

/** For a view whose buttons leave the keyboard and the focus where they are. A phone's buttons do so anyway. */
export const KEEPS_FOCUS: ViewProps = {};

/** For the view around a few fields. Only a browser needs it. */
export const FIELD_GROUP: ViewProps = {};

/** For a text input whose text is selected on focus, so that typing replaces it. */
export function selectsOnFocus(onFocus: () => void): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}
