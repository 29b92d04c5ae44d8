import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function HomeScreen(): ReactElement {
  return <Page title="HomeScreen">{null}</Page>;
}
