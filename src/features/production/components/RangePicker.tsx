import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import {
  AppText,
  CalendarIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  Chip,
  DayField,
  FieldError,
  Icon,
  IconButton,
} from '../../../components';
import { adjacentRange, sameRange, spellRange, usualRanges } from '../domain/dayRange';
import { useIsRoomy } from '../hooks/useIsRoomy';
import type { ViewControl } from '../hooks/useView';

export function RangePicker({ control }: { control: ViewControl }): ReactElement {
  const { view, today, dates, rangeProblem, change, setDate } = control;
  const roomy = useIsRoomy();
  const [choosing, setChoosing] = useState(false);
  const datesShown = choosing || rangeProblem !== undefined;

  const step = (direction: -1 | 1): ReactElement => {
    const range = rangeProblem ? null : adjacentRange(view, direction);
    const [label, glyph] = direction < 0 ? ['Previous period', ChevronLeftIcon] : ['Next period', ChevronRightIcon];
    return <IconButton label={label} glyph={glyph} disabled={!range} onPress={() => range && change(range)} />;
  };
  const dateField = (end: 'from' | 'to', label: string): ReactElement => (
    <DayField
      label={label}
      className="min-w-36 flex-1"
      value={dates[end]}
      onChange={day => {
        setChoosing(true);
        setDate(end, day);
      }}
    />
  );

  return (
    <View className={roomy ? 'flex-row items-start gap-3' : 'gap-2'}>
      <ScrollView
        horizontal={!roomy}
        showsHorizontalScrollIndicator={false}
        className={roomy ? 'flex-1' : '-mx-4 grow-0'}
        contentContainerClassName={`flex-row gap-2 ${roomy ? 'flex-wrap' : 'px-4'}`}
      >
        {usualRanges(today).map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            selected={!rangeProblem && sameRange(range, view)}
            onPress={() => change(range)}
          />
        ))}
      </ScrollView>
      <View className={`rounded-xl border border-border bg-card ${roomy ? 'w-[352px]' : ''}`}>
        <View className="flex-row items-center">
          {step(-1)}
          <Pressable
            role="button"
            aria-label={rangeProblem ? 'Choose dates' : `Choose dates, now ${spellRange(view)}`}
            aria-expanded={datesShown}
            onPress={() => setChoosing(!choosing)}
            className="min-h-12 flex-1 flex-row items-center justify-center gap-2 active:opacity-70"
          >
            <Icon glyph={CalendarIcon} size={18} />
            <AppText variant="label" className="shrink text-center">
              {rangeProblem ? 'Choose dates' : spellRange(view)}
            </AppText>
          </Pressable>
          {step(1)}
        </View>
        {datesShown && (
          <View className="gap-2 border-t border-border p-3">
            <View className="flex-row flex-wrap gap-2">
              {dateField('from', 'From')}
              {dateField('to', 'To')}
            </View>
            {rangeProblem && <FieldError message={rangeProblem} />}
          </View>
        )}
      </View>
    </View>
  );
}
