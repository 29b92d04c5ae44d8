import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, Chip, DayField } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { periodProblem, spellPeriod, type ArchiveFilter } from '../domain/archiveFilter';

interface ArchiveFiltersProps {
  filter: ArchiveFilter;
  onChange: (filter: ArchiveFilter) => void;
}

export function ArchiveFilters({ filter, onChange }: ArchiveFiltersProps): ReactElement {
  const { me } = useSignedIn();
  const [choosing, setChoosing] = useState(false);
  const period = spellPeriod(filter);
  const archived = filter.status === 'archived';
  const clear = (): void => {
    setChoosing(false);
    onChange({ ...filter, from: null, to: null });
  };
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Chip label={period ?? 'Choose a period'} selected={period !== null} onPress={() => setChoosing(!choosing)} />
        {me.role === 'admin' && (
          <Chip
            label="Archived logs"
            selected={archived}
            onPress={() => onChange({ ...filter, status: archived ? 'approved' : 'archived' })}
          />
        )}
      </View>
      {choosing && (
        <Card>
          <AppText variant="strong">Approved or corrected between</AppText>
          <View className="flex-row flex-wrap gap-3">
            <DayField
              label="First day"
              className="min-w-36 flex-1"
              value={filter.from}
              onChange={from => onChange({ ...filter, from })}
            />
            <DayField
              label="Last day"
              className="min-w-36 flex-1"
              value={filter.to}
              error={periodProblem(filter)}
              onChange={to => onChange({ ...filter, to })}
            />
          </View>
          <View className="flex-row justify-end gap-2">
            <Button kind="quiet" label="Any time" onPress={clear} />
            <Button kind="secondary" label="Done" onPress={() => setChoosing(false)} />
          </View>
        </Card>
      )}
    </>
  );
}
