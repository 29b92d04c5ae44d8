import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function PdfScreen(): ReactElement {
  return <Page title="PdfScreen">{null}</Page>;
}
