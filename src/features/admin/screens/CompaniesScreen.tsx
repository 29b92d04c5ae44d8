import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function CompaniesScreen(): ReactElement {
  return <Page title="CompaniesScreen">{null}</Page>;
}
