import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { strings } from '../../../constants/strings';
import { useStores } from '../../../hooks/useAppContext';

export function CloseButton(): ReactNode {
  const { screen } = useStores();
  return (
    <Button
      label={strings.common.close}
      variant="outlined"
      isLarge
      onPress={screen.closeSettings}
    />
  );
}
