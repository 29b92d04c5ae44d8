import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function InvitationScreen(): ReactElement {
  return <Page title="InvitationScreen">{null}</Page>;
}
