import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function CorrectionScreen(): ReactElement {
  return <Page title="CorrectionScreen">{null}</Page>;
}
