import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, ArrowDownIcon, ArrowUpIcon, Button, Card, EmptyState, Icon, UsersIcon } from '../../../components';
import { sortPeople } from '../domain/people';
import { sortedBy, type SortColumn } from '../domain/productionView';
import type { Summary } from '../domain/report';
import { FIGURE_COLUMNS } from '../domain/wording';
import type { ViewControl } from '../hooks/useView';
import { PersonLine } from './PersonLine';
import { TableLine } from './TableLine';
import { Legend } from './TimelineChart';

const PEOPLE_AT_A_TIME = 100;

function SortHeading({
  column,
  control: { view, change },
}: {
  column: SortColumn;
  control: ViewControl;
}): ReactElement {
  const heading = column === 'name' ? 'Name' : FIGURE_COLUMNS[column].heading;
  const active = view.sort === column;
  const order = view.dir === 'asc' ? 'ascending' : 'descending';
  return (
    <Pressable
      role="button"
      aria-label={`Sort by ${heading}${active ? `, now ${order}` : ''}`}
      onPress={() => change(sortedBy(view, column))}
      className={`min-h-11 flex-row items-center gap-0.5 active:opacity-60 ${column === 'name' ? '' : 'justify-end'}`}
    >
      {active && <Icon glyph={view.dir === 'asc' ? ArrowUpIcon : ArrowDownIcon} ink="info" size={14} />}
      <AppText variant="label" ink={active ? 'info' : 'subtle'} className="shrink text-right">
        {heading}
      </AppText>
    </Pressable>
  );
}

export function PeopleTable({ summary, control }: { summary: Summary; control: ViewControl }): ReactElement {
  const [shown, setShown] = useState(PEOPLE_AT_A_TIME);
  const people = sortPeople(summary.people, control.view);
  const longest = people.reduce((most, row) => Math.max(most, row.drilled, row.installed), 1);
  if (people.length === 0) {
    return (
      <EmptyState glyph={UsersIcon} title="No production to show." detail="Try other dates, or take a filter off." />
    );
  }
  return (
    <Card className="">
      <View className="px-4 py-1">
        <TableLine
          name={<SortHeading column="name" control={control} />}
          bars={<Legend />}
          renderCell={column => <SortHeading column={column} control={control} />}
        />
      </View>
      {people.slice(0, shown).map(row => (
        <PersonLine
          key={row.id}
          row={row}
          testID={`production-row-${row.id}`}
          longest={longest}
          onPress={() => control.open({ [summary.view.by]: row.id })}
        />
      ))}
      {people.length > shown && (
        <Button
          kind="quiet"
          label={`Show more people (${people.length - shown})`}
          onPress={() => setShown(shown + PEOPLE_AT_A_TIME)}
        />
      )}
      <PersonLine
        row={{ ...summary.total, name: 'Total', note: '' }}
        testID="production-total"
        onPress={() => control.open({})}
      />
    </Card>
  );
}
