import type { ReactElement } from 'react';
import { FloatingButton, PlusIcon } from '../../../components';
import { useNavigator } from '../../../infrastructure/react/routes';

export function NewLogButton({ order }: { order?: string }): ReactElement {
  const navigator = useNavigator();
  const params = order ? { id: 'new', order } : { id: 'new' };
  return <FloatingButton label="New bore log" glyph={PlusIcon} onPress={() => navigator.navigate('Log', params)} />;
}
