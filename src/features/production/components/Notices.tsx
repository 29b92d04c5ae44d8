import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Banner, Button, CloudCheckIcon, CloudOffIcon, Icon } from '../../../components';
import { spellMoment } from '../../../domain/days';
import { useIsOnline } from '../../../infrastructure/react/useDeviceState';
import { spellFreshness, spellIncomplete } from '../domain/freshness';
import { useFreshness } from '../hooks/useFreshness';
import type { ViewControl } from '../hooks/useView';

export function FreshnessNote(): ReactElement | null {
  const freshness = useFreshness();
  const online = useIsOnline();
  if (!freshness?.complete) {
    return freshness ? <Banner tone="warning" title="Incomplete" message={spellIncomplete(freshness)} /> : null;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon glyph={online ? CloudCheckIcon : CloudOffIcon} size={16} />
      <AppText variant="caption" className="shrink">
        {`${online ? '' : 'Offline. '}${spellFreshness(freshness, spellMoment)}`}
      </AppText>
    </View>
  );
}

export function LinkProblem({ control: { linkProblem, change } }: { control: ViewControl }): ReactElement | null {
  return linkProblem ? (
    <Banner tone="danger" title="This link cannot be shown as it is" message={linkProblem}>
      <Button kind="secondary" label="Show it without that" onPress={() => change({})} />
    </Banner>
  ) : null;
}
