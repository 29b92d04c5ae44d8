import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function ProductionDetailScreen(): ReactElement {
  return <Page title="Production">{null}</Page>;
}
