import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { API_TOKEN_LENGTH } from '../../../constants/limits';
import { strings } from '../../../constants/strings';
import { useStores } from '../../../hooks/useAppContext';
import { useLayout } from '../../../hooks/useLayout';
import { groupCharacters } from '../../../utils/groupCharacters';

const text = strings.api;
const TOKEN_MASK = '•'.repeat(API_TOKEN_LENGTH);

export function TokenGroup(): ReactNode {
  const { apiToken, settingsActions } = useStores();
  const { token, isUnreadable } = useStore(apiToken);
  const [isShown, setIsShown] = useState(false);
  // A phone has no room for the mask's spaces or the buttons' icons.
  const { isCompact } = useLayout();
  const mask = isCompact ? TOKEN_MASK : groupCharacters(TOKEN_MASK);
  const visibilityIcon = isShown ? 'eye-off-outline' : 'eye-outline';

  async function toggleVisibility(): Promise<void> {
    setIsShown(!isShown && (await settingsActions.authorizeTokenAccess()));
  }

  const title =
    token === null ? (
      <AppText
        variant="caption"
        color={isUnreadable ? 'warning' : 'secondaryText'}
      >
        {isUnreadable ? text.tokenUnreadable : text.tokenLoading}
      </AppText>
    ) : (
      <AppText
        variant="code"
        color="softText"
        aria-label={isShown ? undefined : text.hiddenToken}
      >
        {isShown ? token : mask}
      </AppText>
    );

  return (
    <Group label={text.tokenGroup} footnote={text.tokenWarning}>
      <Row isTextWide title={title}>
        {token !== null && isShown && (
          <IconButton
            icon="content-copy"
            label={text.copyToken}
            onPress={() => settingsActions.copyText(token)}
          />
        )}
        {token !== null && (
          <Button
            label={isShown ? text.hide : text.show}
            icon={isCompact ? undefined : visibilityIcon}
            onPress={toggleVisibility}
          />
        )}
        <Button
          label={text.regenerate}
          icon={isCompact ? undefined : 'refresh'}
          onPress={settingsActions.regenerateToken}
        />
      </Row>
    </Group>
  );
}
