import { useState, type ReactElement } from 'react';
import { Button, ChevronDownIcon } from '../../../components';
import { counted } from '../../../domain/plural';

const STEP = 100;

interface FirstFewProps<Row> {
  rows: readonly Row[];
  few: number;
  noun: string;
  renderRow: (row: Row, index: number) => ReactElement;
}

/** The start of a list that may run to thousands, with the rest a step at a time. */
export function FirstFew<Row>({ rows, few, noun, renderRow }: FirstFewProps<Row>): ReactElement {
  const [shown, setShown] = useState(few);
  const hidden = rows.length - shown;
  return (
    <>
      {rows.slice(0, shown).map(renderRow)}
      {hidden > 0 && (
        <Button
          kind="quiet"
          glyph={ChevronDownIcon}
          label={`Show ${counted(Math.min(hidden, STEP), `more ${noun}`)}`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
