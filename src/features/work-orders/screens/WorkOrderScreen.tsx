import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function WorkOrderScreen(): ReactElement {
  return <Page title="WorkOrderScreen">{null}</Page>;
}
