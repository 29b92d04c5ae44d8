import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function AccountScreen(): ReactElement {
  return <Page title="AccountScreen">{null}</Page>;
}
