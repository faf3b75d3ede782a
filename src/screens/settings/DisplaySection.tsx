import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusText } from '../../components/StatusText';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import { BrightnessRow } from './controls/BrightnessRow';
import { MinutesRow } from './controls/MinutesRow';
import { TimeOfDayRow } from './controls/TimeOfDayRow';
import { ToggleRow } from './controls/ToggleRow';

const text = strings.display;

const UNIT_SEGMENTS = (['celsius', 'fahrenheit'] as const).map(value => ({
  value,
  label: text.temperatureUnits[value],
}));

export function DisplaySection(): ReactNode {
  const { settingsActions } = useStores();
  const unit = useStoredValue(values => values.temperatureUnit);
  const scheduleEnabled = useStoredValue(values => values.scheduleEnabled);
  const isScheduleEmpty = useStoredValue(
    values => values.scheduleStartTime === values.scheduleEndTime,
  );
  return (
    <>
      <Group label={text.screenGroup}>
        <BrightnessRow />
        <Row title={text.keepOn} value={strings.common.always} />
      </Group>
      <Group label={text.standbyGroup}>
        <MinutesRow
          field="standbyMinutes"
          title={text.standbyAfter}
          subtitle={text.standbyAfterHint}
        />
        <ToggleRow
          field="photoEnabled"
          title={text.photo}
          subtitle={text.photoHint}
        />
        <Row title={text.temperature}>
          <SegmentedControl
            label={text.temperature}
            segments={UNIT_SEGMENTS}
            selectedValue={unit}
            onSelect={temperatureUnit =>
              settingsActions.saveSettings({ temperatureUnit })
            }
          />
        </Row>
      </Group>
      <Group label={text.scheduleGroup}>
        <ToggleRow
          field="scheduleEnabled"
          title={text.schedule}
          subtitle={text.scheduleHint}
        />
        {scheduleEnabled && (
          <TimeOfDayRow field="scheduleStartTime" title={text.scheduleStart} />
        )}
        {scheduleEnabled && (
          <TimeOfDayRow
            field="scheduleEndTime"
            title={text.scheduleEnd}
            subtitle={
              isScheduleEmpty ? (
                <StatusText label={text.emptySchedule} color="warning" />
              ) : undefined
            }
          />
        )}
      </Group>
    </>
  );
}
