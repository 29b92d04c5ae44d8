import type { ReactElement } from 'react';
import { Banner, Button, ConfirmSheet, Problem, type Glyph } from '../../../../components';
import type { FinalStep } from '../../hooks/useFinalStep';

interface FinalButtonProps {
  step: FinalStep;
  label: string;
  glyph: Glyph;
  confirmLabel: string;
}

/** A form's main button, with its failure and the question that a warning raises. */
export function FinalButton({ step, label, glyph, confirmLabel }: FinalButtonProps): ReactElement {
  return (
    <>
      <Problem message={step.problem} />
      <Button label={label} glyph={glyph} busy={step.busy} onPress={step.start} className="min-h-14" />
      {step.warnings.length > 0 && (
        <ConfirmSheet title="Is this right?" confirmLabel={confirmLabel} onConfirm={step.confirm} onClose={step.cancel}>
          {step.warnings.map(warning => (
            <Banner key={warning} tone="warning" message={warning} />
          ))}
        </ConfirmSheet>
      )}
    </>
  );
}
