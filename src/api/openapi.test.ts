/**
 * React Native's environment would resolve `yaml` to its browser build.
 *
 * @jest-environment node
 */
import Ajv from 'ajv/dist/2020';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import type { HubResponse } from '../../dev/httpMessages';
import { startApi } from '../../test/api/startApi';
import { createRoutes } from './createRoutes';

interface FieldSchema {
  minimum?: number;
  maximum?: number;
  enum?: string[];
}

interface BodySchema {
  $ref?: string;
  properties?: Record<string, FieldSchema>;
}

interface ResponseObject {
  $ref?: string;
  headers?: Record<string, object>;
  content?: { 'application/json': { schema: object } };
}

interface Operation {
  requestBody?: {
    content: { 'application/json': { schema: BodySchema; example: object } };
  };
  responses: Record<string, ResponseObject>;
}

const { paths, components } = parse(
  readFileSync(path.join(__dirname, '../../docs/openapi.yaml'), 'utf8'),
) as {
  paths: Record<string, Record<string, Operation>>;
  components: {
    responses: Record<string, ResponseObject>;
    schemas: Record<string, BodySchema>;
  };
};

const OPERATIONS = Object.entries(paths).flatMap(([route, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method.toUpperCase(),
    route,
    responses: operation.responses,
    requestBody: operation.requestBody?.content['application/json'],
  })),
);

/** Each documented bound and enum value, and a value beyond each bound. */
const FIELD_CASES = OPERATIONS.flatMap(({ route, requestBody }) => {
  const schema =
    requestBody && resolveReference(requestBody.schema, components.schemas);
  return Object.entries(schema?.properties ?? {}).flatMap(
    ([field, { minimum, maximum, enum: names = [] }]) => {
      const bounds =
        minimum === undefined || maximum === undefined
          ? []
          : [
              [minimum - 1, 400],
              [minimum, 200],
              [maximum, 200],
              [maximum + 1, 400],
            ];
      return [...bounds, ...names.map(name => [name, 200])].map(
        ([value, status]) => ({
          route,
          field,
          value,
          status,
          body: { ...requestBody?.example, [field]: value },
        }),
      );
    },
  );
});

function resolveReference<Item extends { $ref?: string }>(
  item: Item,
  itemsByName: Record<string, Item>,
): Item {
  return item.$ref ? itemsByName[path.posix.basename(item.$ref)] : item;
}

function findSchemaErrors(schema: object, value: unknown) {
  const ajv = new Ajv({ keywords: ['components'] });
  ajv.validate({ ...schema, components }, value);
  return ajv.errors;
}

function expectDocumented(
  response: HubResponse,
  status: number,
  responses: Operation['responses'],
) {
  const { content, headers = {} } = resolveReference(
    responses[status] ?? responses.default,
    components.responses,
  );
  expect(response.status).toBe(status);
  expect(
    findSchemaErrors(content!['application/json'].schema, response.body),
  ).toBeNull();
  Object.keys(headers).forEach(name =>
    expect(response.headers).toHaveProperty(name.toLowerCase()),
  );
}

test('documents exactly the routes of the server', async () => {
  const { stores, device } = await startApi();

  const routes = createRoutes(stores, device.services.deviceInfo);

  expect(
    OPERATIONS.map(({ method, route }) => `${method} ${route}`).sort(),
  ).toEqual(routes.map(route => `${route.method} ${route.path}`).sort());
});

describe.each(OPERATIONS)(
  '$method $route',
  ({ method, route, responses, requestBody }) => {
    test('answers its example as documented', async () => {
      const { sendRequest } = await startApi();

      expectDocumented(
        await sendRequest(method, route, requestBody?.example),
        200,
        responses,
      );
    });

    test('answers 401 as documented', async () => {
      const { device } = await startApi();

      expectDocumented(
        await device.tcpServer.sendRequest({ method, path: route }),
        401,
        responses,
      );
    });

    test('answers 403 as documented', async () => {
      const { sendRequest } = await startApi({ scenario: 'free' });

      expectDocumented(await sendRequest(method, route), 403, responses);
    });

    test('answers 405 as documented', async () => {
      const { sendRequest } = await startApi();

      expectDocumented(await sendRequest('DELETE', route), 405, responses);
    });

    test('answers 429 as documented', async () => {
      const { sendRequest, device } = await startApi();
      for (let index = 0; index < 11; index += 1) {
        await device.tcpServer.sendRequest({ method, path: route });
      }

      expectDocumented(await sendRequest(method, route), 429, responses);
    });
  },
);

test.each(FIELD_CASES)(
  'POST $route with $field $value gets the documented $status',
  async ({ route, body, status }) => {
    const { sendRequest } = await startApi();

    expectDocumented(
      await sendRequest('POST', route, body),
      Number(status),
      paths[route].post.responses,
    );
  },
);
