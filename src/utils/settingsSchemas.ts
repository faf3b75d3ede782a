import { z } from 'zod/v3';
import {
  MAX_API_PORT,
  MAX_BRIGHTNESS,
  MAX_IDLE_RETURN_MINUTES,
  MAX_REFRESH_MINUTES,
  MAX_STANDBY_MINUTES,
  MAX_TEMPERATURE_C,
  MIN_API_PORT,
  MIN_TEMPERATURE_C,
} from '../constants/limits';
import type { PortableSettings } from '../types/model';
import { parsePageUrl } from './pageUrl';

export type FieldSchemas<Values> = {
  [Field in keyof Values]: z.ZodType<Values[Field], z.ZodTypeDef, unknown>;
};

function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

export const pageUrlSchema = z.string().transform((input, context) => {
  const result = parsePageUrl(input);
  if (!result.isValid) {
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  }
  return result.url;
});

export const apiPortSchema = createIntegerSchema(MIN_API_PORT, MAX_API_PORT);

export const temperatureSchema = z
  .number()
  .min(MIN_TEMPERATURE_C)
  .max(MAX_TEMPERATURE_C);

export const weatherConditionSchema = z.enum([
  'clear',
  'cloudy',
  'rain',
  'snow',
  'storm',
  'fog',
]);

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const portableSettingsSchemas = {
  pageUrl: pageUrlSchema.nullable(),
  idleReturnMinutes: createIntegerSchema(0, MAX_IDLE_RETURN_MINUTES),
  refreshMinutes: createIntegerSchema(0, MAX_REFRESH_MINUTES),
  navigationRestricted: z.boolean(),
  brightness: createIntegerSchema(0, MAX_BRIGHTNESS),
  standbyMinutes: createIntegerSchema(0, MAX_STANDBY_MINUTES),
  photoEnabled: z.boolean(),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  scheduleEnabled: z.boolean(),
  scheduleStartTime: timeOfDaySchema,
  scheduleEndTime: timeOfDaySchema,
} satisfies FieldSchemas<PortableSettings>;
