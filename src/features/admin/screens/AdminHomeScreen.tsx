import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function AdminHomeScreen(): ReactElement {
  return <Page title="AdminHomeScreen">{null}</Page>;
}
