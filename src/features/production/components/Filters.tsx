import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Button, ChoiceField, FunnelIcon, Icon, IconButton, Sheet, XIcon } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { filterChoices, withFilter } from '../domain/filterChoices';
import type { PersonRow } from '../domain/people';
import { FILTER_LABELS, FILTERS } from '../domain/productionView';
import { activeFilters } from '../domain/wording';
import type { ViewControl } from '../hooks/useView';

export function FilterButton({ control, listed }: { control: ViewControl; listed: PersonRow[] }): ReactElement {
  const { roster } = useSignedIn();
  const [open, setOpen] = useState(false);
  const { view, change } = control;
  return (
    <>
      <IconButton label="Filters" glyph={FunnelIcon} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Filters" onClose={() => setOpen(false)}>
          {FILTERS.map(filter => (
            <ChoiceField
              key={filter}
              label={FILTER_LABELS[filter]}
              placeholder="All"
              value={view[filter] ?? null}
              options={filterChoices(filter, view, roster, listed)}
              onChange={id => change(withFilter(view, filter, id ?? undefined, roster))}
            />
          ))}
          <Button label="Done" className="mt-1" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** The filters in force. A tap takes one off. */
export function ActiveFilters({ control: { view, change } }: { control: ViewControl }): ReactElement | null {
  const filters = activeFilters(view, useSignedIn().roster);
  return filters.length === 0 ? null : (
    <View className="flex-row flex-wrap gap-2">
      {filters.map(({ filter, text }) => (
        <Pressable
          key={filter}
          role="button"
          aria-label={`Remove filter ${text}`}
          onPress={() => change({ [filter]: undefined })}
          className="min-h-12 max-w-full flex-row items-center gap-2 rounded-full bg-info-tint pl-4 pr-3 active:opacity-70"
        >
          <AppText variant="label" ink="info" numberOfLines={2} className="shrink">
            {text}
          </AppText>
          <Icon glyph={XIcon} ink="info" size={18} />
        </Pressable>
      ))}
    </View>
  );
}
