import type { ReactElement } from 'react';
import { Page } from '../../../components';

export function SignInScreen(): ReactElement {
  return <Page title="SignInScreen">{null}</Page>;
}
