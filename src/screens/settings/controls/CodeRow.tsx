import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { strings } from '../../../constants/strings';

interface CodeRowProps {
  code: string;
  copyDescription: string;
  onCopy(): void;
}

export function CodeRow({
  code,
  copyDescription,
  onCopy,
}: CodeRowProps): ReactNode {
  return (
    <Row
      isTextWide
      title={
        <AppText variant="code" color="softText">
          {code}
        </AppText>
      }
    >
      <Button
        label={strings.common.copy}
        description={copyDescription}
        icon="content-copy"
        onPress={onCopy}
      />
    </Row>
  );
}
