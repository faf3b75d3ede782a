import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import { getHostname } from '../../utils/pageUrl';
import { FullScreenMessage } from '../FullScreenMessage';

/** What the Panel shows while it has no frame. */
export function PagePlaceholder(): ReactNode {
  const { page } = useStores();
  const failure = useStore(page, state => state.failure);
  const temporaryUrl = useStore(page, state => state.temporaryUrl);
  const pageUrl = useStoredValue(values => values.pageUrl);
  const url = failure?.url ?? temporaryUrl ?? pageUrl;

  if (url === null) {
    return (
      <FullScreenMessage icon="gesture-tap-hold" title={strings.panel.empty} />
    );
  }
  const host = getHostname(url) ?? '';
  if (failure === null) {
    return <FullScreenMessage title={strings.panel.loading(host)} />;
  }
  const isCrash = failure.cause === 'crash';
  return (
    <FullScreenMessage
      icon={isCrash ? 'alert-circle-outline' : 'web-off'}
      title={(isCrash ? strings.panel.crashed : strings.panel.unreachable)(
        host,
      )}
      message={strings.panel.causes[failure.cause]}
    />
  );
}
