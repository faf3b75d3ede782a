import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useApiStatus } from '../../hooks/useApiStatus';
import { useStores } from '../../hooks/useAppContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import { ApiStatusText } from './controls/ApiStatusText';
import { CodeRow } from './controls/CodeRow';
import { PortRow } from './controls/PortRow';
import { ProOffer } from './controls/ProOffer';
import { TokenGroup } from './controls/TokenGroup';
import { ToggleRow } from './controls/ToggleRow';

const text = strings.api;

function formatCurlCommand(
  baseUrl: string,
  token: string,
  separator: string,
): string {
  return `curl -X POST ${baseUrl}/api/sleep${separator}-H "Authorization: Bearer ${token}"`;
}

export function RemoteApiSection(): ReactNode {
  const { apiToken, settingsActions } = useStores();
  const { authority } = useApiStatus();
  const apiEnabled = useStoredValue(values => values.apiEnabled);
  const token = useStore(apiToken, state => state.token);
  const baseUrl = authority && `http://${authority}`;

  async function copyCommand(command: string): Promise<void> {
    if (await settingsActions.authorizeTokenAccess()) {
      settingsActions.copyText(command);
    }
  }

  return (
    <>
      <ProOffer title={text.upsell} />
      <Group label={text.group}>
        <ToggleRow
          field="apiEnabled"
          title={text.title}
          subtitle={<ApiStatusText />}
        />
        {baseUrl ? (
          <Row
            title={text.address}
            subtitle={
              <AppText variant="code" color="softText">
                {baseUrl}
              </AppText>
            }
          >
            <IconButton
              icon="content-copy"
              label={text.copyAddress}
              onPress={() => settingsActions.copyText(baseUrl)}
            />
          </Row>
        ) : (
          <Row title={text.address} subtitle={text.noAddress} />
        )}
        <PortRow />
      </Group>
      {apiEnabled && <TokenGroup />}
      {apiEnabled && baseUrl && token && (
        <Group label={text.exampleGroup}>
          <CodeRow
            code={formatCurlCommand(baseUrl, '••••', ' \\\n  ')}
            copyDescription={text.copyExample}
            // One line, because shells differ in their continuation character.
            onCopy={() => copyCommand(formatCurlCommand(baseUrl, token, ' '))}
          />
        </Group>
      )}
    </>
  );
}
