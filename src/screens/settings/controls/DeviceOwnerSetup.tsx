import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Group } from '../../../components/Group';
import { strings } from '../../../constants/strings';
import { colors, radii } from '../../../constants/theme';
import { useStores } from '../../../hooks/useAppContext';
import { CodeRow } from './CodeRow';

const text = strings.lock;

export function DeviceOwnerSetup(): ReactNode {
  const { settingsActions } = useStores();
  return (
    <Group label={text.setupGroup}>
      <View style={styles.content}>
        <AppText>{text.setupTitle}</AppText>
        {text.setupSteps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Badge label={String(index + 1)} />
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.stepText}
            >
              {step}
            </AppText>
          </View>
        ))}
        <View style={styles.command}>
          <CodeRow
            code={text.command}
            copyDescription={text.copyCommand}
            onCopy={() => settingsActions.copyText(text.command)}
          />
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: 14 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stepText: { flex: 1, fontSize: 15 },
  command: {
    marginHorizontal: -4,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
