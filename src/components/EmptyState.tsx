import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { explain } from '../domain/explain';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { CircleAlertIcon, RefreshCwIcon } from './icons';
import { usePalette } from './theme';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function EmptyState({ glyph, title, detail, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <View className="mb-1 rounded-full bg-muted p-4">
        <Icon glyph={glyph} size={28} />
      </View>
      <AppText variant="strong" className="text-center">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" className="max-w-md text-center">
          {detail}
        </AppText>
      ) : null}
      {children ? <View className="mt-2 gap-2">{children}</View> : null}
    </View>
  );
}

export function Spinner(): ReactElement {
  return (
    <View className="items-center p-8">
      <ActivityIndicator aria-label="Loading" size="large" color={usePalette().info} />
    </View>
  );
}

/** What to show in place of a read's data: a spinner, or why it failed. */
export function Unloaded({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }): ReactElement {
  return query.error ? (
    <EmptyState glyph={CircleAlertIcon} title="This could not be loaded" detail={explain(query.error)}>
      <Button kind="secondary" label="Try again" onPress={query.refetch} />
    </EmptyState>
  ) : (
    <Spinner />
  );
}

/** In place of "there is none", while the record may only be still on its way. */
export function FirstSyncUnfinished(): ReactElement {
  return (
    <EmptyState
      glyph={RefreshCwIcon}
      title="Not synced yet"
      detail="This device has not finished its first sync. Stay connected and this will fill in."
    />
  );
}
