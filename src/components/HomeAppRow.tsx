import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { strings } from '../constants/strings';
import { useStores } from '../hooks/useAppContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';

interface HomeAppRowProps {
  onOpenChooser(): void;
}

export function HomeAppRow({ onOpenChooser }: HomeAppRowProps): ReactNode {
  const isHomeApp = useStore(useStores().homeApp, state => state.isHomeApp);
  const { title, subtitle, isDefault, makeDefault } = strings.homeApp;
  return (
    <Row title={title} subtitle={isHomeApp ? isDefault : subtitle}>
      {isHomeApp ? (
        <Icon name="check-circle" size={26} color="accent" />
      ) : (
        <Button label={makeDefault} onPress={onOpenChooser} />
      )}
    </Row>
  );
}
