import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import type { CheckedForm } from '../infrastructure/react/useCheckedForm';
import { IconButton } from './Button';
import { ChoiceField, FieldFrame, TextBox, TextField, type TextBoxProps } from './Field';
import { EyeIcon, EyeOffIcon } from './icons';

interface Bound<Input extends FieldValues> {
  form: CheckedForm<Input>;
  name: Path<Input>;
  hint?: string;
}

/** For addresses and codes, which a phone's keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

function useBoundText<Input extends FieldValues>({
  form,
  name,
}: Bound<Input>): Omit<TextBoxProps, 'label'> & { error?: string } {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: field.onChange,
    onSubmitEditing: form.submit,
    // The field keeps the focus, so that a refused entry can be put right at once.
    submitBehavior: 'submit',
    blurOnSubmit: false,
    error: fieldState.error?.message,
  };
}

export function FormText<Input extends FieldValues>({ form, name, ...box }: Bound<Input> & TextBoxProps): ReactElement {
  return <TextField {...useBoundText({ form, name })} {...box} />;
}

export function FormPassword<Input extends FieldValues>({
  form,
  name,
  hint,
  ...box
}: Bound<Input> & TextBoxProps): ReactElement {
  const { error, ...bound } = useBoundText({ form, name });
  const [shown, setShown] = useState(false);
  return (
    <FieldFrame label={box.label} error={error} hint={hint}>
      <View className="justify-center">
        <TextBox
          {...VERBATIM}
          {...bound}
          {...box}
          invalid={Boolean(error)}
          secureTextEntry={!shown}
          className="pr-12"
        />
        <View className="absolute right-0">
          <IconButton
            label={shown ? 'Hide what is typed' : 'Show what is typed'}
            glyph={shown ? EyeOffIcon : EyeIcon}
            ink="subtle"
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

type ChoiceProps = Pick<ComponentProps<typeof ChoiceField>, 'label' | 'options' | 'placeholder' | 'disabled'>;

export function FormChoice<Input extends FieldValues>({
  form,
  name,
  onChosen,
  ...choice
}: Bound<Input> & ChoiceProps & { onChosen?: (value: string | null) => void }): ReactElement {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  const choose = (value: string | null): void => {
    field.onChange(value);
    onChosen?.(value);
  };
  return <ChoiceField value={field.value || null} onChange={choose} error={fieldState.error?.message} {...choice} />;
}
