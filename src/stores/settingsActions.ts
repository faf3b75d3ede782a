import { SECOND_MS } from '../constants/limits';
import type { Settings } from '../types/model';
import type { Clipboard, SiteData } from '../types/services';
import {
  hasMaskedPassword,
  parsePageUrl,
  unmaskPassword,
  type PageUrlError,
} from '../utils/pageUrl';
import { applyTimeout } from '../utils/timing';
import type { ConfirmationStore } from './confirmationStore';
import type { EntitlementRules } from './entitlementRules';
import type { NoticeStore } from './noticeStore';
import type { PageStore } from './page/pageStore';
import type { PinPromptStore } from './pin/pinPromptStore';
import type { ApiTokenStore } from './remote/apiTokenStore';
import type { ScreenStore } from './screenStore';
import type { StorageStore } from './storageStore';

const CLEAR_TIMEOUT_MS = 30 * SECOND_MS;

/** Commands of Setup and Settings. Each reports its own failure in a notice. */
export interface SettingsActions {
  /** Awaits a store's save, and resolves true if it succeeded. */
  reportSave(save: Promise<void>): Promise<boolean>;
  saveSettings(changes: Partial<Settings>): Promise<boolean>;
  /** Resolves the reason if `input` is rejected; the saved address then stays. */
  submitAddress(input: string): Promise<PageUrlError | null>;
  clearSiteData(): Promise<void>;
  startTrial(): Promise<void>;
  copyText(text: string): void;
  /** Asks for a stored PIN, unless it was entered to open Settings. */
  authorizeTokenAccess(): Promise<boolean>;
  regenerateToken(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  page: PageStore;
  screen: ScreenStore;
  entitlement: EntitlementRules;
  apiToken: ApiTokenStore;
  pinPrompt: PinPromptStore;
  confirmation: ConfirmationStore;
  notices: NoticeStore;
  siteData: SiteData;
  clipboard: Clipboard;
}

export function createSettingsActions({
  storage,
  page,
  screen,
  entitlement,
  apiToken,
  pinPrompt,
  confirmation,
  notices,
  siteData,
  clipboard,
}: Dependencies): SettingsActions {
  function reportSave(save: Promise<void>): Promise<boolean> {
    return notices.report(save, { failure: 'saveFailed' });
  }

  async function authorizeTokenAccess(): Promise<boolean> {
    return screen.getState().isPinVerified || pinPrompt.requestPin();
  }

  return {
    reportSave,
    authorizeTokenAccess,
    saveSettings: changes => reportSave(storage.save(changes)),
    async submitAddress(input) {
      const result = parsePageUrl(
        unmaskPassword(input, storage.getValues().pageUrl),
      );
      if (!result.isValid) {
        return result.error;
      }
      if (hasMaskedPassword(result.url)) {
        return 'maskedPassword';
      }
      if (await reportSave(page.saveUrl(result.url))) {
        screen.setAddressDraft(null);
        if (screen.getState().isSettingsOpen) {
          notices.show('saved');
        }
      }
      return null;
    },
    async clearSiteData() {
      if (await confirmation.request('clearSiteData')) {
        await notices.report(
          page.runWithoutViews(() =>
            applyTimeout(siteData.clear(), CLEAR_TIMEOUT_MS),
          ),
          { success: 'siteDataCleared', failure: 'siteDataFailed' },
        );
      }
    },
    async startTrial() {
      await notices.report(entitlement.startTrial(), {
        success: 'trialStarted',
        failure: 'saveFailed',
      });
    },
    copyText(text) {
      clipboard.setText(text);
      notices.show('copied');
    },
    async regenerateToken() {
      if (
        (await confirmation.request('regenerateToken')) &&
        (await authorizeTokenAccess())
      ) {
        await notices.report(apiToken.regenerate(), {
          success: 'tokenRegenerated',
          failure: 'saveFailed',
        });
      }
    },
  };
}
