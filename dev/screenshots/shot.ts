import type { Page } from 'playwright-core';
import type { StoredValues } from '../../src/types/model';
import type { ScenarioName } from '../scenarios';

/** One state of the app, and the steps that reach it. */
export interface Shot {
  name: string;
  scenario: ScenarioName;
  /** Local time. */
  time?: string;
  locale?: string;
  storedValues?: Partial<StoredValues>;
  prepare?(page: Page): Promise<unknown>;
}

export const LONG_URL = `https://${'a-very-long-subdomain-of-the-building.'.repeat(
  3,
)}example/lovelace/${'ground-floor-kitchen/'.repeat(8)}`;
