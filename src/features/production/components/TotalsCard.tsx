import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ChevronRightIcon, Fact, Icon } from '../../../components';
import { spellFootage, type Tally } from '../domain/tally';

interface TotalsCardProps {
  total: Tally;
  testID: string;
  heading?: ReactNode;
  /** Captions, under the figures. */
  children: ReactNode;
  onPress?: () => void;
}

export function TotalsCard({ total, testID, heading, children, onPress }: TotalsCardProps): ReactElement {
  return (
    <Card testID={testID} className="gap-1 px-4 py-3" onPress={onPress}>
      {heading}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact large className="grow" label="Drilled" value={spellFootage(total.drilled)} />
          <Fact large className="grow" label="Installed" value={spellFootage(total.installed)} />
        </View>
        {onPress && <Icon glyph={ChevronRightIcon} />}
      </View>
      {children}
    </Card>
  );
}
