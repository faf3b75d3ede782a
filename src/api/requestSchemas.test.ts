import { parseBody } from './parseBody';
import {
  brightnessBodySchema,
  cameraWakeBodySchema,
  settingsBodySchema,
  urlBodySchema,
  weatherBodySchema,
} from './requestSchemas';

function accept(body: object) {
  return { isValid: true, body };
}

function reject(error: string) {
  return { isValid: false, error: expect.stringContaining(error) };
}

describe('level', () => {
  test.each([
    ['0', 0],
    ['100', 100],
    ['"30"', 30],
    ['" 30.0 "', 30],
    ['30.0', 30],
    ['30.196', 30],
    ['30.5', 31],
    ['"3e1"', 30],
    ['-0.2', 0],
  ])('%s is %i', (json, level) => {
    expect(parseBody(brightnessBodySchema, `{"level":${json}}`)).toEqual(
      accept({ level }),
    );
  });

  test.each([
    '-1',
    '101',
    '1e999',
    'null',
    '""',
    'true',
    '"unavailable"',
    '"0x1e"',
    '"30,5"',
    '[30]',
  ])('%s is rejected', json => {
    expect(parseBody(brightnessBodySchema, `{"level":${json}}`)).toEqual(
      reject('level must be a number from 0 to 100'),
    );
  });
});

describe('weather', () => {
  function parseWeather(tempC: unknown, condition: unknown) {
    return parseBody(weatherBodySchema, JSON.stringify({ tempC, condition }));
  }

  test.each([
    [-90, -90],
    [60, 60],
    ['-3.4', -3.4],
  ])('tempC %j is %d', (input, tempC) => {
    expect(parseWeather(input, 'fog')).toEqual(
      accept({ tempC, condition: 'fog' }),
    );
  });

  test.each([-90.1, 60.1, null])('tempC %j is rejected', tempC => {
    expect(parseWeather(tempC, 'fog')).toEqual(
      reject('tempC must be a number from -90 to 60'),
    );
  });

  describe.each([
    ['clear', ['clear', 'sunny', 'Clear-Night']],
    ['cloudy', ['cloudy', 'partlycloudy', 'windy', 'windy-variant']],
    ['rain', ['RAIN', 'rainy', 'pouring']],
    ['snow', ['snow', 'snowy', 'snowy-rainy', 'hail']],
    ['storm', ['storm', 'lightning', 'lightning-rainy', 'exceptional']],
  ])('the condition %s', (condition, names) => {
    test.each(names)('can be written %s', name => {
      expect(parseWeather(1, name)).toEqual(accept({ tempC: 1, condition }));
    });
  });

  test.each(['unavailable', 'constructor', 3])(
    'condition %j is rejected',
    condition => {
      expect(parseWeather(1, condition)).toEqual(
        reject(
          'condition must be one of clear, cloudy, rain, snow, storm, fog',
        ),
      );
    },
  );

  test('every missing field is named', () => {
    expect(parseBody(weatherBodySchema, '{}')).toEqual({
      isValid: false,
      error: expect.stringMatching(/^tempC must .*; condition must /),
    });
  });
});

test.each(['{}', '{"allowed":"false"}', '{"allowed":0}'])(
  'the camera wake body %s is rejected',
  text => {
    expect(parseBody(cameraWakeBodySchema, text)).toEqual(
      reject('allowed must be true, false or null'),
    );
  },
);

test.each([
  [{ url: 'ftp://x' }, 'url must be an http:// or https:// address'],
  [
    { url: 'http://x', durationSeconds: 4 },
    'durationSeconds must be a number from 5 to 3600',
  ],
  [
    { url: 'http://x', durationSeconds: 3601 },
    'durationSeconds must be a number from 5 to 3600',
  ],
  [
    { url: 'http://x', duration: 30 },
    'unknown field duration (accepted: url, durationSeconds)',
  ],
])('the url body %j is rejected', (body, error) => {
  expect(parseBody(urlBodySchema, JSON.stringify(body))).toEqual(reject(error));
});

test.each(Object.keys(settingsBodySchema.shape))(
  'an invalid %s is named with its accepted values',
  field => {
    expect(
      parseBody(settingsBodySchema, JSON.stringify({ [field]: [] })),
    ).toEqual({
      isValid: false,
      error: expect.stringMatching(`^${field} must be (?!undefined)`),
    });
  },
);

test.each([
  '',
  'level=30',
  "{'level': 30}",
  '{"level": True}',
  '{"level": None}',
  '30',
  'null',
  '[]',
])('the body %j must be JSON', text => {
  expect(parseBody(brightnessBodySchema, text)).toEqual({
    isValid: false,
    error: expect.stringMatching(/^body must be (a )?JSON/),
  });
});

test('a byte order mark is ignored', () => {
  expect(parseBody(brightnessBodySchema, '\ufeff{"level":30}')).toEqual(
    accept({ level: 30 }),
  );
});
