import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, ChoiceField, TextField } from '../../../../components';
import { readConduitSize } from '../../domain/readings';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { useCellError, useCellText, useTextCell } from '../../hooks/useCell';
import { MeasureField } from './MeasureBox';
import { Spot, SteadyButtons } from './Spot';

const USUAL_SIZES = ['¾', '1', '1¼', '1½', '2', '3', '4', '6'].map(face => ({
  face,
  inches: readConduitSize(face).value,
}));
const USUAL_TYPES = ['HDPE', 'PVC', 'Steel'];
const OTHER = 'Other…';
const TYPE_CHOICES = [...USUAL_TYPES, OTHER].map(type => ({ value: type, label: type }));

function SizeChoices(): ReactElement {
  const { editor } = useOpenForm();
  const size = useFormState(state => readConduitSize(state.form.head.conduit_size_in).value);
  return (
    <SteadyButtons className="-m-1 flex-row flex-wrap">
      {USUAL_SIZES.map(({ face, inches }) => (
        <View key={face} className="w-1/4 p-1 sm:w-[12.5%]">
          <Chip
            label={`${face}″`}
            selected={size === inches}
            onPress={() => editor.choose('conduit_size_in', String(inches))}
          />
        </View>
      ))}
    </SteadyButtons>
  );
}

function OtherType(): ReactElement {
  return (
    <TextField
      label="Other type"
      autoCapitalize="words"
      error={useCellError('conduit_type')}
      {...useTextCell('conduit_type')}
    />
  );
}

function TypeField(): ReactElement {
  const { editor } = useOpenForm();
  const [type, error] = [useCellText('conduit_type'), useCellError('conduit_type')];
  const typing = useFormState(state => state.focused === 'conduit_type');
  const [pickedOther, setPickedOther] = useState(false);
  const other = pickedOther || typing || (type !== '' && !USUAL_TYPES.includes(type));
  const pick = (picked: string | null): void => {
    setPickedOther(picked === OTHER);
    editor.blur('conduit_type');
    editor.choose('conduit_type', picked === OTHER ? '' : (picked ?? ''));
  };
  const picker = (
    <ChoiceField
      label="Conduit type"
      placeholder="Choose one"
      options={TYPE_CHOICES}
      value={other ? OTHER : type || null}
      error={other ? undefined : error}
      onChange={pick}
    />
  );
  return (
    <>
      {/* With a text input on show, an error leads to that instead. */}
      <Spot cell={other ? '' : 'conduit_type'}>{picker}</Spot>
      {other && <OtherType />}
    </>
  );
}

export function ConduitCard(): ReactElement {
  return (
    <Card>
      <MeasureField field="conduit_size_in" />
      <SizeChoices />
      <View className="flex-row gap-3">
        <View className="flex-1 gap-3">
          <TypeField />
        </View>
        <MeasureField field="conduit_count" className="flex-1" />
      </View>
    </Card>
  );
}
