import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function SetupScreen(): ReactElement {
  return <Page title="SetupScreen">{null}</Page>;
}
