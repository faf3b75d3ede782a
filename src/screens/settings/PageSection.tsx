import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AddressField } from '../../components/AddressField';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { strings } from '../../constants/strings';
import { useAddressForm } from '../../hooks/useAddressForm';
import { useStores } from '../../hooks/useAppContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import { maskPassword } from '../../utils/pageUrl';
import { MinutesRow } from './controls/MinutesRow';
import { PageStatusRow } from './controls/PageStatusRow';
import { ToggleRow } from './controls/ToggleRow';

const text = strings.page;

export function PageSection(): ReactNode {
  const { screen } = useStores();
  const pageUrl = useStoredValue(values => values.pageUrl);
  const draft = useStore(screen, state => state.addressDraft);
  const form = useAddressForm(
    draft ?? (pageUrl === null ? '' : maskPassword(pageUrl)),
    screen.setAddressDraft,
  );
  return (
    <>
      <AddressField {...form}>
        <Button
          label={strings.common.save}
          variant="primary"
          isLarge
          onPress={form.onSubmit}
        />
      </AddressField>
      {pageUrl !== null && (
        <Group label={text.currentGroup}>
          <PageStatusRow pageUrl={pageUrl} />
        </Group>
      )}
      <Group label={text.unattendedGroup}>
        <MinutesRow
          field="idleReturnMinutes"
          title={text.idleReturn}
          subtitle={text.idleReturnHint}
        />
        <MinutesRow
          field="refreshMinutes"
          title={text.refresh}
          subtitle={text.refreshHint}
        />
        <ToggleRow
          field="navigationRestricted"
          title={text.stayOnSite}
          subtitle={text.stayOnSiteHint}
        />
      </Group>
    </>
  );
}
