import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, FieldError } from '../../../../components';
import { DIRECTIONS } from '../../../../domain/logContent';
import { ChoiceInput } from '../../../../infrastructure/platform/views/ChoiceInput';
import { FIELD_GROUP } from '../../../../infrastructure/platform/views/typingManners';
import { errorAt } from '../../application/FormStore';
import { MEASURES, ROW_FIELDS } from '../../domain/fields';
import { cellOf } from '../../domain/logForm';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { useCellText } from '../../hooks/useCell';
import { MeasureBox } from './MeasureBox';

const COLUMNS = [
  { field: 'station', width: 'flex-[13]' },
  { field: 'depth_ft', width: 'flex-[11]' },
  { field: 'offset_ft', width: 'flex-[11]' },
] as const;
const DIRECTION_WIDTH = 'flex-[9]';
const DIRECTION_CHOICES = DIRECTIONS.map(direction => ({ value: direction, label: direction }));

export function ColumnNames(): ReactElement {
  const names = [...COLUMNS.map(({ field, width }) => [MEASURES[field].label, width]), ['Dir.', DIRECTION_WIDTH]];
  return (
    <View aria-hidden className="flex-1 flex-row gap-1">
      {names.map(([name, width]) => (
        <AppText
          key={name}
          variant="label"
          ink="subtle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className={`text-center ${width}`}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

interface RowProps {
  rowKey: number;
  /** From 1. */
  number: number;
}

function DirectionCell({ rowKey, number }: RowProps): ReactElement {
  const { editor } = useOpenForm();
  const cell = cellOf('direction', rowKey);
  return (
    <ChoiceInput
      compact
      label={`Direction ${number}`}
      placeholder="–"
      options={DIRECTION_CHOICES}
      value={useCellText(cell) || null}
      onChange={direction => editor.choose(cell, direction ?? '')}
    />
  );
}

export const StationCells = memo(({ rowKey, number }: RowProps): ReactElement => (
  <View {...FIELD_GROUP} className="flex-1 flex-row gap-1">
    {COLUMNS.map(({ field, width }) => (
      <View key={field} className={`${width} web:block`}>
        <MeasureBox cell={cellOf(field, rowKey)} label={`${MEASURES[field].label} ${number}`} />
      </View>
    ))}
    <View className={DIRECTION_WIDTH}>
      <DirectionCell rowKey={rowKey} number={number} />
    </View>
  </View>
));

/** A row's errors and its note, which are too long for a cell. */
export function RowRemarks({ rowKey, onOpen }: { rowKey: number; onOpen: () => void }): ReactElement | null {
  const note = useCellText(cellOf('note', rowKey));
  const cells = ROW_FIELDS.map(field => cellOf(field, rowKey));
  // Joined, so that the same errors are the same value and cause no redraw.
  const errors = useFormState(state =>
    cells
      .map(cell => errorAt(state, cell))
      .filter(Boolean)
      .join('\n'),
  );
  return note || errors ? (
    <View className="gap-1 pl-[44px] pr-1 pt-1">
      {errors ? errors.split('\n').map((message, index) => <FieldError key={index} message={message} />) : null}
      {note ? (
        <Pressable accessible={false} tabIndex={-1} onPress={onOpen} className="active:opacity-70">
          <AppText variant="caption">{note}</AppText>
        </Pressable>
      ) : null}
    </View>
  ) : null;
}
