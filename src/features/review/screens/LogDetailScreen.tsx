import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function LogDetailScreen(): ReactElement {
  return <Page title="LogDetailScreen">{null}</Page>;
}
