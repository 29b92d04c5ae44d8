import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, ChevronDownIcon, ChevronRightIcon, Icon } from '../../../components';
import { spellTally, type ArchiveRow } from '../domain/archiveTree';

interface ArchiveBranchProps {
  row: ArchiveRow;
  open: boolean;
  onPress: () => void;
}

/** A company or a division in the tree. A tap folds it. */
export function ArchiveBranch({ row, open, onPress }: ArchiveBranchProps): ReactElement {
  const company = row.level === 'company';
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-2 rounded-lg active:bg-muted ${company ? 'mt-2' : 'ml-3'}`}
    >
      <Icon glyph={open ? ChevronDownIcon : ChevronRightIcon} />
      <View className="flex-1">
        <AppText variant={company ? 'heading' : 'strong'}>{row.name}</AppText>
        <AppText variant="caption">{spellTally(row.tally)}</AppText>
      </View>
    </Pressable>
  );
}
