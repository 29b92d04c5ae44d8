import type { ComponentProps, ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ChoiceInput } from '../infrastructure/platform/views/ChoiceInput';
import { DayInput } from '../infrastructure/platform/views/DayInput';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CircleAlertIcon, SearchIcon } from './icons';
import { usePalette } from './theme';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon glyph={CircleAlertIcon} ink="danger" size={16} />
      <AppText variant="caption" ink="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

interface Framed {
  label: string;
  error?: string;
  hint?: string;
  /** For the frame, not the control. */
  className?: string;
}

export function FieldFrame({
  label,
  error,
  hint,
  className = '',
  children,
}: Framed & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? <FieldError message={error} /> : hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text control without a visible label, for table cells. */
export function TextBox({ label, invalid, multiline, className = '', ...input }: TextBoxProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      // Chromium writes form text to disk in the clear unless autocomplete is off.
      autoComplete="off"
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      placeholderTextColor={usePalette().subtle}
      className={`min-w-0 rounded-xl border bg-card px-3 py-2 font-inter text-base text-foreground ${multiline ? 'min-h-24' : 'min-h-12'} ${invalid ? 'border-danger' : 'border-input'} ${className}`}
      {...input}
    />
  );
}

export function TextField({ error, hint, className, ...box }: Framed & TextBoxProps): ReactElement {
  return (
    <FieldFrame label={box.label} error={error} hint={hint} className={className}>
      <TextBox invalid={Boolean(error)} {...box} />
    </FieldFrame>
  );
}

export function ChoiceField({
  error,
  hint,
  className,
  ...choice
}: Framed & ComponentProps<typeof ChoiceInput>): ReactElement {
  return (
    <FieldFrame label={choice.label} error={error} hint={hint} className={className}>
      <ChoiceInput invalid={Boolean(error)} {...choice} />
    </FieldFrame>
  );
}

export function DayField({ error, hint, className, ...day }: Framed & ComponentProps<typeof DayInput>): ReactElement {
  return (
    <FieldFrame label={day.label} error={error} hint={hint} className={className}>
      <DayInput invalid={Boolean(error)} {...day} />
    </FieldFrame>
  );
}

export function SearchField(box: TextBoxProps): ReactElement {
  return (
    <View className="justify-center">
      <TextBox
        placeholder={box.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="pl-10"
        {...box}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon glyph={SearchIcon} />
      </View>
    </View>
  );
}
