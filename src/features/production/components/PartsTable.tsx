import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Card, ChevronRightIcon, Icon } from '../../../components';
import { counted } from '../../../domain/plural';
import { addUp, spellHundredths, spellTally, type KeyedTally, type Tally } from '../domain/tally';

interface PartsTableProps {
  title: string;
  testID: string;
  parts: readonly KeyedTally[];
  labelOf: (key: string) => string;
  onOpen: (key: string) => void;
}

interface PartLineProps {
  label: string;
  part: Tally;
  testID: string;
  onPress: () => void;
}

function PartLine({ label, part, testID, onPress }: PartLineProps): ReactElement {
  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={`${label}: ${spellTally(part)}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center border-t border-border py-2 pl-4 pr-2 active:bg-muted"
    >
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption">{counted(part.logs, 'log')}</AppText>
      </View>
      {[part.drilled, part.installed].map((footage, index) => (
        <AppText key={index} tabular className="min-w-20 pl-2 text-right">
          {spellHundredths(footage)}
        </AppText>
      ))}
      <View className="w-6 items-end">
        <Icon glyph={ChevronRightIcon} />
      </View>
    </Pressable>
  );
}

/** A total's work orders or days. Those not yet shown stand as one line, so the column always adds up. */
export function PartsTable({ title, testID, parts, labelOf, onOpen }: PartsTableProps): ReactElement {
  const [shown, setShown] = useState(7);
  const rest = parts.slice(shown);
  const showMore = (): void => setShown(shown + 50);
  return (
    <Card className="">
      <View className="flex-row items-center py-3 pl-4 pr-8">
        <AppText role="heading" aria-level={2} variant="overline" className="flex-1">
          {title}
        </AppText>
        {['Drilled', 'Installed'].map(heading => (
          <AppText key={heading} variant="label" ink="subtle" className="min-w-20 text-right">
            {heading}
          </AppText>
        ))}
      </View>
      {parts.slice(0, shown).map(part => (
        <PartLine
          key={part.key}
          label={labelOf(part.key)}
          part={part}
          testID={testID}
          onPress={() => onOpen(part.key)}
        />
      ))}
      {rest.length > 0 && (
        <PartLine label={`${rest.length} more`} part={addUp(rest)} testID={testID} onPress={showMore} />
      )}
    </Card>
  );
}
