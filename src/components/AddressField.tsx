import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_URL_LENGTH } from '../constants/limits';
import { strings } from '../constants/strings';
import type { PageUrlError } from '../utils/pageUrl';
import { AppText } from './AppText';
import { GroupLabel } from './GroupLabel';
import { TextField } from './TextField';

interface AddressFieldProps {
  value: string;
  error: PageUrlError | null;
  /** A button beside the field. */
  children?: ReactNode;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function AddressField({
  value,
  error,
  children,
  onChangeText,
  onSubmit,
}: AddressFieldProps): ReactNode {
  const hint = error && strings.address.errorHints[error];
  return (
    <View>
      <GroupLabel label={strings.address.label} />
      <View style={styles.line}>
        <TextField
          label={strings.address.label}
          icon="web"
          inputMode="url"
          // Bounds the cost of a huge paste, which is still rejected as too long.
          maxLength={2 * MAX_URL_LENGTH}
          enterKeyHint="go"
          placeholder={strings.address.placeholder}
          value={value}
          hasError={error !== null}
          frameStyle={styles.field}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
        {children}
      </View>
      {error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <AppText variant="control" color="danger">
            {strings.address.error}
          </AppText>
          {hint && (
            <AppText variant="caption" color="secondaryText">
              {hint}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
  error: { marginHorizontal: 4, marginTop: 10, gap: 2 },
});
