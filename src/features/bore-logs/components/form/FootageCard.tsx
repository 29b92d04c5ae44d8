import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card } from '../../../../components';
import { formatFeet } from '../../../../domain/feet';
import { readHead, spanFeet } from '../../domain/formContent';
import type { LogForm } from '../../domain/logForm';
import { overageWarning } from '../../domain/warnings';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { MeasureField } from './MeasureBox';
import { SteadyButtons } from './Spot';

interface OfferProps {
  field: 'drilled_ft' | 'installed_ft';
  source: string;
  feetOf: (form: LogForm) => number | null;
}

/** Fills a footage with one tap. It is never filled unasked, since the crew is paid on it. */
function Offer({ field, source, feetOf }: OfferProps): ReactElement | null {
  const { editor } = useOpenForm();
  const feet = useFormState(({ form }) => (feetOf(form) === readHead(form.head).values[field] ? null : feetOf(form)));
  const blank = useFormState(({ form }) => form.head[field] === '');
  return feet ? (
    <Button
      kind={blank ? 'secondary' : 'quiet'}
      className="mt-3"
      label={`${source}: ${formatFeet(feet)}`}
      onPress={() => editor.choose(field, String(feet))}
    />
  ) : null;
}

function OverageWarning(): ReactElement | null {
  const warning = useFormState(({ form, typing }) => (typing === 'drilled_ft' ? null : overageWarning(form)));
  return warning ? (
    <View className="mt-3">
      <Banner tone="warning" message={`${warning} You will be asked to confirm it.`} />
    </View>
  ) : null;
}

const drilledFeet = (form: LogForm): number | null => readHead(form.head).values.drilled_ft;

export function FootageCard(): ReactElement {
  return (
    <Card className="p-4">
      <View className="flex-row gap-3">
        <MeasureField field="drilled_ft" className="flex-1" />
        <MeasureField field="installed_ft" className="flex-1" />
      </View>
      <SteadyButtons>
        <Offer field="drilled_ft" source="Use station span" feetOf={spanFeet} />
        <Offer field="installed_ft" source="Installed as drilled" feetOf={drilledFeet} />
      </SteadyButtons>
      <OverageWarning />
    </Card>
  );
}
