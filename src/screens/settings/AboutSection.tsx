import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { HomeAppRow } from '../../components/HomeAppRow';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useServices, useStores } from '../../hooks/useAppContext';
import { AndroidSettingsRow } from './controls/AndroidSettingsRow';

const text = strings.about;

export function AboutSection(): ReactNode {
  const { homeApp } = useStores();
  const { appVersion } = useServices().deviceInfo;
  return (
    <>
      <Group label={text.tabletGroup}>
        <Row title={text.version} value={appVersion} />
        <HomeAppRow onOpenChooser={homeApp.openHomeChooser} />
        <AndroidSettingsRow
          title={text.androidSettings}
          subtitle={text.androidSettingsHint}
        />
      </Group>
      <Group label={text.privacyGroup}>
        <Row title={text.privacy} subtitle={text.privacyHint} />
      </Group>
      <Group label={text.creditsGroup}>
        {text.credits.map(([title, subtitle]) => (
          <Row key={title} title={title} subtitle={subtitle} />
        ))}
      </Group>
    </>
  );
}
