import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function ArchiveScreen(): ReactElement {
  return <Page title="ArchiveScreen">{null}</Page>;
}
