import { Fragment, useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Card, FieldError, PlusIcon } from '../../../../components';
import { RowHeights } from '../../domain/RowHeights';
import { useFormState, useOpenForm } from '../../hooks/FormContext';
import { useCellError } from '../../hooks/useCell';
import { useDrawnRows } from '../../hooks/useDrawnRows';
import { createDragStore } from '../../hooks/useRowDrag';
import { RowSheet } from './RowSheet';
import { Spot, SteadyButtons } from './Spot';
import { ColumnNames } from './StationCells';
import { ROW_END, StationRow } from './StationRow';

const ROOMY_WIDTH = 375;

function Rows({ roomy, onOpen }: { roomy: boolean; onOpen: (rowKey: number) => void }): ReactElement {
  const table = useRef<View>(null);
  const [shared] = useState(() => ({ heights: new RowHeights(), drags: createDragStore() }));
  const { rows, gapBelow } = useDrawnRows(table, shared.heights);
  return (
    <View ref={table} collapsable={false} style={{ paddingBottom: gapBelow }}>
      {rows.map(({ gap, ...row }) => (
        <Fragment key={row.rowKey}>
          {gap > 0 && <View style={{ height: gap }} />}
          <StationRow {...row} {...shared} roomy={roomy} onOpen={onOpen} />
        </Fragment>
      ))}
    </View>
  );
}

function TableFoot({ roomy }: { roomy: boolean }): ReactElement {
  const { editor } = useOpenForm();
  const error = useCellError('stations');
  const starting = useFormState(state => state.form.order.length < 3);
  return (
    <Spot cell="stations" className="gap-2 px-3 pt-2">
      {error && <FieldError message={error} />}
      <SteadyButtons>
        <Button kind="secondary" label="Add station" glyph={PlusIcon} onPress={() => editor.addRow()} />
      </SteadyButtons>
      {starting && (
        <AppText variant="caption">
          {`Fill in the first row, in feet. After that, just type a depth and press Next. ${roomy ? 'Drag a row’s number to move it.' : 'Drag a row’s number to move it, or tap it for a note.'}`}
        </AppText>
      )}
    </Spot>
  );
}

export function StationTable(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOMY_WIDTH;
  const [opened, setOpened] = useState<number | null>(null);
  const open = useCallback((rowKey: number): void => {
    Keyboard.dismiss();
    setOpened(rowKey);
  }, []);
  return (
    <Card className={`py-3 ${roomy ? '' : '-mx-3'}`}>
      <View className={`flex-row ${roomy ? '' : 'pr-1.5'}`}>
        <View className={ROW_END} />
        <ColumnNames />
        {roomy && <View className={ROW_END} />}
      </View>
      <Rows roomy={roomy} onOpen={open} />
      <TableFoot roomy={roomy} />
      {opened !== null && <RowSheet rowKey={opened} onClose={() => setOpened(null)} />}
    </Card>
  );
}
