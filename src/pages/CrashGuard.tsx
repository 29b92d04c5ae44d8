import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button, CircleAlertIcon, EmptyState } from '../components';
import { explain } from '../domain/explain';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      glyph={CircleAlertIcon}
      title="This screen stopped working"
      detail={`Your saved logs are safe. ${explain(error)}`}
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
