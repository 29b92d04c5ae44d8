import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components';

interface RecordActionsProps {
  /** The record's name, for screen readers. */
  name: string;
  onEdit: () => void;
  children: ReactNode;
}

export function RecordActions({ name, onEdit, children }: RecordActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Edit" spokenLabel={`Edit ${name}`} kind="secondary" className="grow" onPress={onEdit} />
      {children}
    </View>
  );
}
