import { useState, type ReactElement } from 'react';
import { Card, CheckRow, SendIcon } from '../../../../components';
import type { Draft } from '../../hooks/useDraft';
import { useSubmit } from '../../hooks/useSubmit';
import { FinalButton } from '../form/FinalButton';
import { SteadyButtons } from '../form/Spot';
import { SignatureField } from '../SignatureField';

export function SubmitCard({ draft }: { draft: Draft }): ReactElement {
  const [signature, setSignature] = useState<string | null>(null);
  const [thenNextBore, setThenNextBore] = useState(false);
  const submit = useSubmit(draft, signature, thenNextBore);
  return (
    <SteadyButtons className="mt-3">
      <Card>
        <SignatureField value={signature} onChange={setSignature} />
        <CheckRow
          label="Then start the next bore"
          detail="With the same work order and conduit"
          selected={thenNextBore}
          onPress={() => setThenNextBore(!thenNextBore)}
        />
        <FinalButton step={submit} label="Submit" glyph={SendIcon} confirmLabel="Confirm and submit" />
      </Card>
    </SteadyButtons>
  );
}
