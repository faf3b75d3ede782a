import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { StatusText } from '../../../components/StatusText';
import { strings } from '../../../constants/strings';
import { useStores } from '../../../hooks/useAppContext';
import { getHostname } from '../../../utils/pageUrl';

interface PageStatusRowProps {
  pageUrl: string;
}

export function PageStatusRow({ pageUrl }: PageStatusRowProps): ReactNode {
  const { page } = useStores();
  const failure = useStore(page, state => state.failure);
  const httpErrorStatus = useStore(page, state => state.httpErrorStatus);
  const isLoading = useStore(
    page,
    state => state.pendingView !== null || state.visibleView === null,
  );

  function renderStatus(): ReactNode {
    if (failure) {
      return (
        <StatusText
          label={strings.page.offline}
          color="warning"
          detail={strings.panel.causes[failure.cause]}
        />
      );
    }
    if (isLoading) {
      return <StatusText label={strings.page.loading} color="secondaryText" />;
    }
    return httpErrorStatus === null ? (
      <StatusText label={strings.page.showing} color="accent" />
    ) : (
      <StatusText
        label={strings.page.httpError(httpErrorStatus)}
        color="warning"
      />
    );
  }

  return (
    <Row isTextWide title={getHostname(pageUrl)} subtitle={renderStatus()}>
      <Button
        label={strings.page.reload}
        icon="refresh"
        onPress={page.reload}
      />
    </Row>
  );
}
