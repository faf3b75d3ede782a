import type { ReactNode } from 'react';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';

interface StatusTextProps {
  label: string;
  color: ColorName;
  detail?: string | null;
}

/** A colored status with a dot, for a row's subtitle. */
export function StatusText({
  label,
  color,
  detail,
}: StatusTextProps): ReactNode {
  return (
    <>
      <AppText aria-hidden variant="caption" color={color}>
        {'●  '}
      </AppText>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      {detail ? ` · ${detail}` : null}
    </>
  );
}
