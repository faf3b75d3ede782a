import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusText } from '../../../components/StatusText';
import { SECOND_MS } from '../../../constants/limits';
import { strings } from '../../../constants/strings';
import { useApiStatus } from '../../../hooks/useApiStatus';
import { useStores } from '../../../hooks/useAppContext';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import { formatAge } from '../../../utils/formatTime';

const text = strings.api;

export function ApiStatusText(): ReactNode {
  const { status } = useApiStatus();
  const isListening = status === 'listening';
  const lastRequestAt = useStore(
    useStores().apiListener,
    state => state.lastRequestAt,
  );
  const seconds = useSecondsUntil(isListening ? lastRequestAt : null);
  if (status === 'off') {
    return text.statuses.off;
  }
  return (
    <StatusText
      label={text.statuses[status]}
      color={isListening ? 'accent' : 'warning'}
      detail={
        seconds === null
          ? text.statusHints[status]
          : text.lastRequest(formatAge(-seconds * SECOND_MS))
      }
    />
  );
}
