import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '../../../components';

interface GroupHeadingProps {
  title: string;
  /** Under another heading. */
  minor?: boolean;
  /** Given when the group has more rows than it shows. */
  onSeeAll?: () => void;
}

export function GroupHeading({ title, minor, onSeeAll }: GroupHeadingProps): ReactElement {
  return (
    <View className="min-h-8 flex-row items-center justify-between">
      <AppText role="heading" aria-level={minor ? 3 : 2} variant={minor ? 'overline' : 'heading'} className="shrink">
        {title}
      </AppText>
      {onSeeAll && (
        <Button
          kind="quiet"
          label="See all"
          spokenLabel={`See all: ${title}`}
          className="-my-2 -mr-4"
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}
