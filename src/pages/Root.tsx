import { useEffect, type ReactElement } from 'react';
import { Spinner } from '../components';
import { StartFailedScreen, useAccess } from '../features/access';
import { SignedOutPages } from './SignedOutPages';
import { Workspace } from './Workspace';

export function Root(): ReactElement {
  const { access, state } = useAccess();
  useEffect(() => {
    access.start();
  }, [access]);
  switch (state.phase) {
    case 'starting':
      return <Spinner />;
    case 'failed':
      return <StartFailedScreen problem={state.problem} locked={state.locked} />;
    case 'signed-out':
      return <SignedOutPages />;
    case 'signed-in':
      return <Workspace services={state.services} />;
  }
}
