import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function ReviewQueueScreen(): ReactElement {
  return <Page title="ReviewQueueScreen">{null}</Page>;
}
