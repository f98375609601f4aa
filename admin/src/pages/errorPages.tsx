import { EmptyState } from '@droplight/app/src/components/molecules';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

export function NotFoundPage(): ReactElement {
  const navigate = useNavigate();
  return (
    <EmptyState
      icon="search"
      title="There is nothing at this address"
      action={{ label: 'Go to Questions', onPress: () => void navigate('/') }}
    />
  );
}

export function CrashPage(): ReactElement {
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title="Something went wrong"
      message="Unsaved changes to a question, card or case are kept in this browser."
      action={{ label: 'Reload', onPress: () => location.reload() }}
    />
  );
}
