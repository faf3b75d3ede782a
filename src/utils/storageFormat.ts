import { z } from 'zod/v3';
import { STORED_DEFAULTS } from '../constants/storedDefaults';
import type { StoredValues } from '../types/model';
import { logFailure } from './logFailure';
import {
  apiPortSchema,
  portableSettingsSchemas,
  temperatureSchema,
  weatherConditionSchema,
  type FieldSchemas,
} from './settingsSchemas';

/**
 * Format 1: one key a field, holding JSON, so that damage to one entry cannot
 * reach another. Renaming a field or changing its meaning needs a new version
 * and a migration.
 */
const FORMAT_VERSION = 1;

const timestampSchema = z.string().datetime();

const storedSchemas: FieldSchemas<StoredValues> = {
  ...portableSettingsSchemas,
  cameraWakeUser: z.boolean(),
  apiEnabled: z.boolean(),
  apiPort: apiPortSchema,
  lockMode: z.enum(['none', 'pinning', 'deviceOwner']),
  entitlementState: z.enum(['free', 'trial', 'owned', 'trialExpired']),
  trialStartedAt: timestampSchema.nullable(),
  purchaseToken: z.string().nullable(),
  lastVerifiedAt: timestampSchema.nullable(),
  cameraWakeAllowed: z.boolean().nullable(),
  weather: z
    .object({
      tempC: temperatureSchema,
      condition: weatherConditionSchema,
      updatedAt: timestampSchema,
    })
    .nullable(),
  recoveryCodeHash: z.string().nullable(),
  pinFailureCount: z.number().int().min(0),
  pinLockedUntil: timestampSchema.nullable(),
  setupDraft: z.string(),
};

export const STORED_KEYS = Object.keys(storedSchemas) as (keyof StoredValues)[];

function decodeField(field: keyof StoredValues, json: string): unknown {
  try {
    return storedSchemas[field].parse(JSON.parse(json));
  } catch {
    // The error can quote the stored text, which can contain a password.
    logFailure(`Decoding stored field ${field}`, 'invalid value');
    return STORED_DEFAULTS[field];
  }
}

/** A missing or invalid field gets its default; the others are kept. */
export function decodeStoredValues(
  entries: Record<string, string | null>,
): StoredValues {
  const decodedEntries = STORED_KEYS.flatMap(field => {
    const json = entries[field];
    return typeof json === 'string' ? [[field, decodeField(field, json)]] : [];
  });
  return { ...STORED_DEFAULTS, ...Object.fromEntries(decodedEntries) };
}

export function encodeStoredValues(
  values: Partial<StoredValues>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries({ ...values, formatVersion: FORMAT_VERSION }).map(
      ([key, value]) => [key, JSON.stringify(value)],
    ),
  );
}
