import { z } from 'zod/v3';
import type { WeatherCondition } from '../types/model';
import { weatherConditionSchema } from '../utils/settingsSchemas';

/** The schema's description completes the error message "<field> must be ...". */
export type HubSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** `Number` alone would also accept "", "0x1e" and "Infinity". */
const DECIMAL_PATTERN = /^\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?\s*$/i;

const HOME_ASSISTANT_CONDITIONS = new Map<string, WeatherCondition>([
  ['sunny', 'clear'],
  ['clear-night', 'clear'],
  ['partlycloudy', 'cloudy'],
  ['windy', 'cloudy'],
  ['windy-variant', 'cloudy'],
  ['rainy', 'rain'],
  ['pouring', 'rain'],
  ['snowy', 'snow'],
  ['snowy-rainy', 'snow'],
  ['hail', 'snow'],
  ['lightning', 'storm'],
  ['lightning-rainy', 'storm'],
  ['exceptional', 'storm'],
]);

function convertNumericString(value: unknown): unknown {
  return typeof value === 'string' && DECIMAL_PATTERN.test(value)
    ? Number(value)
    : value;
}

function roundNumber(value: unknown): unknown {
  // Adding 0 turns -0 into 0.
  return typeof value === 'number' ? Math.round(value) + 0 : value;
}

function convertCondition(value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const name = value.trim().toLowerCase();
  return HOME_ASSISTANT_CONDITIONS.get(name) ?? name;
}

/** Also accepts a numeric string, and rounds when `schema` takes integers. */
export function createHubNumberSchema(schema: z.ZodNumber): HubSchema<number> {
  return z
    .preprocess(value => {
      const number = convertNumericString(value);
      return schema.isInt ? roundNumber(number) : number;
    }, schema)
    .describe(`a number from ${schema.minValue} to ${schema.maxValue}`);
}

export const hubConditionSchema: HubSchema<WeatherCondition> = z
  .preprocess(convertCondition, weatherConditionSchema)
  .describe(
    `one of ${weatherConditionSchema.options.join(
      ', ',
    )}, or a Home Assistant weather condition`,
  );
