import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, figures, TextBox, type TextBoxProps } from '../../../../components';
import { selectsOnFocus } from '../../../../infrastructure/platform/views/typingManners';
import { MEASURES, type MeasuredField } from '../../domain/fields';
import { placeOf, type Cell } from '../../domain/logForm';
import { useAdvance, useCellError, useTextCell } from '../../hooks/useCell';

const styles = StyleSheet.create({ compact: { paddingLeft: 2, paddingRight: 2, textAlign: 'center' } });

/** These usually hold a value that the editor filled in, which typing should replace. */
const PREFILLED: readonly string[] = ['station', 'offset_ft', 'conduit_count'];
const WHOLE: readonly string[] = ['station', 'conduit_count'];

interface MeasureBoxProps extends Pick<TextBoxProps, 'label' | 'placeholder' | 'className'> {
  cell: Cell;
}

/** A number's input. What its key pad lacks is on the key bar. */
export function MeasureBox({ cell, ...box }: MeasureBoxProps): ReactElement {
  const { field, rowKey } = placeOf(cell);
  const input = useTextCell(cell);
  const advance = useAdvance();
  return (
    <TextBox
      {...box}
      {...input}
      {...(PREFILLED.includes(field) && selectsOnFocus(input.onFocus))}
      invalid={useCellError(cell) !== undefined}
      inputMode={WHOLE.includes(field) ? 'numeric' : 'decimal'}
      autoCorrect={false}
      disableFullscreenUI
      // Naming a return key would make iOS put a toolbar of its own between the key pad and the key bar.
      blurOnSubmit={false}
      onSubmitEditing={() => advance(cell)}
      style={[figures.tabular, rowKey !== null && styles.compact]}
    />
  );
}

export function MeasureField({ field, className }: { field: MeasuredField; className?: string }): ReactElement {
  const { label } = MEASURES[field];
  return (
    <FieldFrame
      label={field === 'conduit_size_in' ? `${label} (inches)` : label}
      error={useCellError(field)}
      className={className}
    >
      <MeasureBox cell={field} label={label} />
    </FieldFrame>
  );
}
