import type { z } from 'zod/v3';
import type { ApiStores } from '../stores/createStores';
import type { DeviceInfo } from '../types/services';
import { logFailure } from '../utils/logFailure';
import { createErrorResponse, type HttpResponse } from './http/messages';
import { parseBody } from './parseBody';
import { readPortableSettings, savePortableSettings } from './portableSettings';
import { readStatus } from './readStatus';
import {
  brightnessBodySchema,
  cameraWakeBodySchema,
  settingsBodySchema,
  urlBodySchema,
  weatherBodySchema,
} from './requestSchemas';

export interface Route {
  method: 'GET' | 'POST';
  path: string;
  respond(bodyText: string): Promise<HttpResponse>;
}

export function createRoutes(
  stores: ApiStores,
  deviceInfo: DeviceInfo,
): Route[] {
  const { brightness, cameraWake, page, standby, storage, weather } = stores;

  async function respondWithStatus(): Promise<HttpResponse> {
    return { status: 200, body: await readStatus(stores, deviceInfo) };
  }

  /** A command that takes no body, and ignores one. */
  function createCommand(path: string, run: () => void): Route {
    return {
      method: 'POST',
      path,
      respond() {
        run();
        return respondWithStatus();
      },
    };
  }

  /** `run` rejects when its change could not be stored. */
  function createBodyCommand<Schema extends z.SomeZodObject>(
    path: string,
    schema: Schema,
    run: (body: z.output<Schema>) => Promise<void>,
  ): Route {
    return {
      method: 'POST',
      path,
      async respond(bodyText) {
        const result = parseBody(schema, bodyText);
        if (!result.isValid) {
          return createErrorResponse(400, result.error);
        }
        try {
          await run(result.body);
        } catch (error) {
          logFailure(`POST ${path}`, error);
          return createErrorResponse(
            500,
            'the tablet could not store the change',
          );
        }
        return respondWithStatus();
      },
    };
  }

  return [
    { method: 'GET', path: '/api/status', respond: respondWithStatus },
    createCommand('/api/reload', page.reload),
    createCommand('/api/sleep', standby.sleep),
    createCommand('/api/wake', standby.wake),
    createBodyCommand(
      '/api/url',
      urlBodySchema,
      async ({ url, durationSeconds }) => {
        if (durationSeconds === undefined) {
          await page.saveUrl(url);
        } else {
          page.showTemporaryPage(url, durationSeconds);
          standby.wake();
        }
      },
    ),
    createBodyCommand('/api/brightness', brightnessBodySchema, body =>
      brightness.saveLevel(body.level),
    ),
    createBodyCommand('/api/weather', weatherBodySchema, body =>
      weather.saveWeather(body.tempC, body.condition),
    ),
    createBodyCommand('/api/camera-wake', cameraWakeBodySchema, body =>
      cameraWake.saveHubOverride(body.allowed),
    ),
    {
      method: 'GET',
      path: '/api/settings',
      respond: async () => ({
        status: 200,
        body: readPortableSettings(storage),
      }),
    },
    createBodyCommand('/api/settings', settingsBodySchema, changes =>
      savePortableSettings(storage, changes),
    ),
  ];
}
