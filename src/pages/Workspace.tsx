import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Unloaded } from '../components';
import { DeviceDatabase } from '../infrastructure/database/DeviceDatabase';
import { loadRoster } from '../infrastructure/database/loadRoster';
import { RosterContext } from '../infrastructure/react/RosterContext';
import { ServicesContext, useService } from '../infrastructure/react/ServicesContext';
import { createQueryCache, refreshOnCommit, useLocalQuery } from '../infrastructure/react/useLocalQuery';
import type { Services } from '../infrastructure/Services';
import { ACCOUNT } from '../infrastructure/tokens';
import { SignedInPages } from './SignedInPages';

function WithRoster(): ReactElement {
  const database = useService(DeviceDatabase);
  const { user_id } = useService(ACCOUNT);
  const query = useLocalQuery({ key: ['roster'], topics: ['directory'], read: () => database.read(loadRoster) });
  const roster = query.data;
  const signedIn = useMemo(() => {
    const me = roster?.users.get(user_id);
    return roster && me ? { me, roster } : null;
  }, [roster, user_id]);
  return signedIn ? (
    <RosterContext.Provider value={signedIn}>
      <SignedInPages />
    </RosterContext.Provider>
  ) : (
    <Unloaded query={query} />
  );
}

/** One user's screens. The cache is theirs alone, and goes when they sign out. */
export function Workspace({ services }: { services: Services }): ReactElement {
  const [cache] = useState(createQueryCache);
  useEffect(() => {
    const stop = refreshOnCommit(cache, services.get(DeviceDatabase));
    return () => {
      stop();
      cache.clear();
    };
  }, [cache, services]);
  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={cache}>
        <WithRoster />
      </QueryClientProvider>
    </ServicesContext.Provider>
  );
}
