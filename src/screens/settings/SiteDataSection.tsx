import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';

export function SiteDataSection(): ReactNode {
  const { settingsActions } = useStores();
  const { title, row, summary } = strings.siteData;
  return (
    <Card>
      <Row title={row} subtitle={summary}>
        <Button
          label={title}
          variant="danger"
          icon="trash-can-outline"
          onPress={settingsActions.clearSiteData}
        />
      </Row>
    </Card>
  );
}
