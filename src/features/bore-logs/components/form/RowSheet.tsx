import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  ArrowDownIcon,
  ArrowUpIcon,
  Button,
  PlusIcon,
  Sheet,
  TextField,
  Trash2Icon,
} from '../../../../components';
import { cellOf } from '../../domain/logForm';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { useCellError, useCellText } from '../../hooks/useCell';

/** A row's note, and the ways to move or remove it without dragging. */
export function RowSheet({ rowKey, onClose }: { rowKey: number; onClose: () => void }): ReactElement {
  const { editor } = useOpenForm();
  const order = useFormState(state => state.form.order);
  const index = order.indexOf(rowKey);
  const station = useCellText(cellOf('station', rowKey));
  const note = cellOf('note', rowKey);
  const closeAfter = (act: () => void) => (): void => {
    act();
    onClose();
  };
  return (
    <Sheet title={station ? `At ${station}` : 'This row'} onClose={onClose}>
      <TextField
        label="Note"
        placeholder="A crossing, rock, a handhole…"
        enterKeyHint="done"
        value={useCellText(note)}
        error={useCellError(note)}
        onChangeText={text => editor.type(note, text)}
        onSubmitEditing={onClose}
      />
      <AppText role="status" aria-live="polite" variant="caption">{`Row ${index + 1} of ${order.length}`}</AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          label="Move up"
          glyph={ArrowUpIcon}
          className="grow"
          disabled={index === 0}
          onPress={() => editor.moveRow(rowKey, index - 1)}
        />
        <Button
          kind="secondary"
          label="Move down"
          glyph={ArrowDownIcon}
          className="grow"
          disabled={index === order.length - 1}
          onPress={() => editor.moveRow(rowKey, index + 1)}
        />
      </View>
      <Button
        kind="secondary"
        label="Insert a row below"
        glyph={PlusIcon}
        onPress={closeAfter(() => editor.addRow(index + 1))}
      />
      <Button
        kind="danger"
        label="Remove row"
        glyph={Trash2Icon}
        onPress={closeAfter(() => editor.removeRow(rowKey))}
      />
    </Sheet>
  );
}
