import { z } from 'zod/v3';
import { MAX_URL_LENGTH } from '../constants/limits';
import type { PortableSettings } from '../types/model';
import {
  pageUrlSchema,
  portableSettingsSchemas as fields,
  temperatureSchema,
  type FieldSchemas,
} from '../utils/settingsSchemas';
import { createHubNumberSchema, hubConditionSchema } from './hubValues';

// Each field's description completes the error message "<field> must be ...".
const WEB_ADDRESS = `an http:// or https:// address of at most ${MAX_URL_LENGTH} characters`;
const BOOLEAN = 'true or false';
const TIME_OF_DAY = 'a time from "00:00" to "23:59"';

const durationSecondsSchema = z.number().int().min(5).max(3600);

/** Strict, because a misspelled `durationSeconds` would replace the saved page. */
export const urlBodySchema = z
  .object({
    url: pageUrlSchema.describe(WEB_ADDRESS),
    durationSeconds: createHubNumberSchema(durationSecondsSchema).optional(),
  })
  .strict();

export const brightnessBodySchema = z.object({
  level: createHubNumberSchema(fields.brightness),
});

export const weatherBodySchema = z.object({
  tempC: createHubNumberSchema(temperatureSchema),
  condition: hubConditionSchema,
});

export const cameraWakeBodySchema = z.object({
  allowed: z.boolean().nullable().describe('true, false or null'),
});

export const settingsBodySchema = z
  .object({
    pageUrl: fields.pageUrl.describe(`${WEB_ADDRESS}, or null`),
    idleReturnMinutes: createHubNumberSchema(fields.idleReturnMinutes),
    refreshMinutes: createHubNumberSchema(fields.refreshMinutes),
    navigationRestricted: fields.navigationRestricted.describe(BOOLEAN),
    brightness: createHubNumberSchema(fields.brightness),
    standbyMinutes: createHubNumberSchema(fields.standbyMinutes),
    photoEnabled: fields.photoEnabled.describe(BOOLEAN),
    temperatureUnit: fields.temperatureUnit.describe(
      fields.temperatureUnit.options.join(' or '),
    ),
    scheduleEnabled: fields.scheduleEnabled.describe(BOOLEAN),
    scheduleStartTime: fields.scheduleStartTime.describe(TIME_OF_DAY),
    scheduleEndTime: fields.scheduleEndTime.describe(TIME_OF_DAY),
  } satisfies FieldSchemas<PortableSettings>)
  .partial()
  .strict();
