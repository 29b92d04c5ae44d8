import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function ProductionScreen(): ReactElement {
  return <Page title="ProductionScreen">{null}</Page>;
}
