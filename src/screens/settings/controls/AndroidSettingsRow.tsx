import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { strings } from '../../../constants/strings';
import { useStores } from '../../../hooks/useAppContext';

interface AndroidSettingsRowProps {
  title: string;
  subtitle: string;
}

export function AndroidSettingsRow({
  title,
  subtitle,
}: AndroidSettingsRowProps): ReactNode {
  const { homeApp } = useStores();
  return (
    <Row title={title} subtitle={subtitle}>
      <Button
        label={strings.about.open}
        description={strings.about.openAndroidSettings}
        icon="open-in-new"
        onPress={homeApp.openAndroidSettings}
      />
    </Row>
  );
}
