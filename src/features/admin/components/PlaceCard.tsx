import type { ReactElement } from 'react';
import { AppText, Card } from '../../../components';
import type { Company, Division } from '../../../domain/directory';
import { saveRecord } from '../application/consoleCalls';
import { DEACTIVATED } from './Flags';
import { RecordActions } from './RecordActions';
import { WriteButton } from './WriteButton';

interface PlaceCardProps {
  kind: 'companies' | 'divisions';
  place: Company | Division;
  onEdit: () => void;
}

/** A company or a division, with what can be done to it. */
export function PlaceCard({ kind, place, onEdit }: PlaceCardProps): ReactElement {
  const { name, active } = place;
  const label = active ? 'Deactivate' : 'Reactivate';
  return (
    <Card>
      <AppText variant={kind === 'companies' ? 'heading' : 'strong'}>{name}</AppText>
      {!active && DEACTIVATED}
      <RecordActions name={name} onEdit={onEdit}>
        <WriteButton
          label={label}
          spokenLabel={`${label} ${name}`}
          title={`${label} ${name}?`}
          message={
            active
              ? 'It takes no new work orders. Its work orders and records stay as they are.'
              : 'It takes new work orders again.'
          }
          call={saveRecord(kind, place, { active: !active })}
        />
      </RecordActions>
    </Card>
  );
}
