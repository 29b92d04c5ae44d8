import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function LogEditorScreen(): ReactElement {
  return <Page title="LogEditorScreen">{null}</Page>;
}
