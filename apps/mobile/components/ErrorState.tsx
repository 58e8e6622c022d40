import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

type Props = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({
  title = 'That didn’t load',
  message = 'Check your connection, then try again.',
  onRetry,
}: Props): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      tone="amber"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
