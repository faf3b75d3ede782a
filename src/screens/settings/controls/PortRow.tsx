import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { strings } from '../../../constants/strings';
import { colors, sizes } from '../../../constants/theme';
import { useStores } from '../../../hooks/useAppContext';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { apiPortSchema } from '../../../utils/settingsSchemas';

const text = strings.api;

/** Saves when editing ends: a half-typed port can be a valid one. */
export function PortRow(): ReactNode {
  const { settingsActions } = useStores();
  const savedPort = useStoredValue(values => values.apiPort);
  const [draft, setDraft] = useState<string | null>(null);
  const portText = draft ?? String(savedPort);
  // `Number` alone would also accept `0x9a7` and `2e3`.
  const port = apiPortSchema.safeParse(
    /^\s*\d+\s*$/.test(portText) ? Number(portText) : NaN,
  );

  async function savePort(): Promise<void> {
    if (port.success && port.data !== savedPort) {
      if (await settingsActions.saveSettings({ apiPort: port.data })) {
        setDraft(null);
      }
    }
  }

  // Closing Settings unmounts the field without a blur event.
  const saveOnUnmount = useEffectEvent(savePort);
  useEffect(
    () => () => {
      saveOnUnmount();
    },
    [],
  );

  return (
    <Row
      title={text.port}
      subtitle={
        port.success ? (
          text.portHint
        ) : (
          <AppText variant="caption" color="danger" role="alert">
            {text.invalidPort}
          </AppText>
        )
      }
    >
      <TextField
        label={text.port}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        value={portText}
        hasError={!port.success}
        frameStyle={styles.frame}
        style={styles.input}
        onChangeText={setDraft}
        onBlur={savePort}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 112,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 8,
    backgroundColor: colors.background,
  },
  input: { textAlign: 'center' },
});
