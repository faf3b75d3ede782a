import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { PageUrlError } from '../utils/pageUrl';
import { useStores } from './useAppContext';

export interface AddressForm {
  value: string;
  error: PageUrlError | null;
  onChangeText(text: string): void;
  onSubmit(): Promise<void>;
}

/** Validation and saving for an `AddressField` whose text the caller holds. */
export function useAddressForm(
  value: string,
  setValue: (text: string) => void,
): AddressForm {
  const { settingsActions } = useStores();
  const [error, setError] = useState<PageUrlError | null>(null);
  return {
    value,
    error,
    onChangeText(text) {
      setValue(text);
      setError(null);
    },
    async onSubmit() {
      const rejection = await settingsActions.submitAddress(value);
      setError(rejection);
      if (rejection === null) {
        Keyboard.dismiss();
      }
    },
  };
}
