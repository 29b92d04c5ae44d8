import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Card, ChevronRightIcon, Icon } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { spellDay } from '../../../domain/days';
import { formatFeet } from '../../../domain/feet';
import { spellSpan, stationSpan } from '../../../domain/stationing';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { LogPdfs } from './LogPdfs';

export function ArchiveLogCard({ log }: { log: BoreLog }): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const footage = `${formatFeet(log.drilled_ft)} drilled · ${formatFeet(log.installed_ft)} installed`;
  return (
    <Card testID="archive-log" className="">
      <Pressable
        role="button"
        onPress={() => navigator.navigate('Log', { id: log.id })}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="strong">{`${spellDay(log.log_date)} · ${spellSpan(stationSpan(log.stations))}`}</AppText>
          <AppText variant="caption" ink="foreground">
            {footage}
          </AppText>
          <AppText variant="caption">{roster.nameOf(log.author_id)}</AppText>
        </View>
        <Icon glyph={ChevronRightIcon} />
      </Pressable>
      <View className="min-h-16 border-t border-border px-4 py-3">
        <LogPdfs log={log} />
      </View>
    </Card>
  );
}
