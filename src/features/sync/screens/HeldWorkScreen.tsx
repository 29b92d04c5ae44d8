import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function HeldWorkScreen(): ReactElement {
  return <Page title="HeldWorkScreen">{null}</Page>;
}
