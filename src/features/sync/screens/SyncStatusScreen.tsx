import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function SyncStatusScreen(): ReactElement {
  return <Page title="SyncStatusScreen">{null}</Page>;
}
