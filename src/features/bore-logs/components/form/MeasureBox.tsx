import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FieldFrame, figures, TextBox } from '../../../../components';
import { selectsOnFocus } from '../../../../infrastructure/platform/views/typingManners';
import { MEASURES, type MeasuredField } from '../../domain/fields';
import { placeOf, type Cell } from '../../domain/logForm';
import { useAdvance, useCellError, useTextCell } from '../../hooks/useCell';
import { LAID_OUT_ALONE } from './laidOutAlone';

/** Naming a return key would make iOS put a toolbar of its own between the number pad and the key bar. */
const ENTER_KEY = Platform.OS === 'ios' ? undefined : 'next';
/** Past this, a station no longer fits its cell. The key bar repeats the value at full size. */
const MOST_CELL_SCALE = 1.2;

/** These usually hold a value that the editor filled in, which typing should replace. */
const PREFILLED: readonly string[] = ['station', 'offset_ft', 'conduit_count'];
const WHOLE: readonly string[] = ['station', 'conduit_count'];

/** A number's input. What its key pad lacks is on the key bar. */
export function MeasureBox({ cell, label }: { cell: Cell; label: string }): ReactElement {
  const { field, rowKey } = placeOf(cell);
  const input = useTextCell(cell);
  const advance = useAdvance();
  return (
    <TextBox
      label={label}
      {...input}
      {...(PREFILLED.includes(field) && selectsOnFocus(input.onFocus))}
      invalid={useCellError(cell) !== undefined}
      inputMode={WHOLE.includes(field) ? 'numeric' : 'decimal'}
      autoCorrect={false}
      disableFullscreenUI
      enterKeyHint={ENTER_KEY}
      blurOnSubmit={false}
      onSubmitEditing={() => advance(cell)}
      style={figures.tabular}
      {...(rowKey !== null && {
        className: `!px-0 text-center web:h-12 ${LAID_OUT_ALONE}`,
        maxFontSizeMultiplier: MOST_CELL_SCALE,
      })}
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
