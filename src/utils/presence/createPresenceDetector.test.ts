import {
  findWakeIndex,
  generateFrames,
  type Pixel,
} from '../../../test/presence/frameSequences';

const emptyRoom = generateFrames('emptyRoom', 20);
const darkRoom = generateFrames('lightOff', 20);
const person = generateFrames('person', 8);
const blackFrames = generateFrames('emptyRoom', 20, () => 0);

function generateRoom(frameCount: number, mapPixel: (pixel: Pixel) => number) {
  return generateFrames('emptyRoom', frameCount, mapPixel);
}

function drawTelevision({ luma, x, y, frameIndex }: Pixel): number {
  const isScreen = x > 104 && x < 146 && y > 58 && y < 88;
  return isScreen ? 128 + 100 * Math.sin(2 * frameIndex + x / 15) : luma;
}

describe('wakes', () => {
  test('on the first frame with a person', () => {
    expect(findWakeIndex([...emptyRoom, ...person])).toBe(20);
  });

  test('on a person in a dark room', () => {
    const dimPerson = generateFrames('person', 8, ({ luma }) => 0.12 * luma);

    expect(findWakeIndex([...darkRoom, ...dimPerson])).toBe(20);
  });

  test('on a person beside a television', () => {
    const frames = [
      ...generateRoom(20, drawTelevision),
      ...generateFrames('person', 8, drawTelevision),
    ];

    expect(findWakeIndex(frames)).toBe(20);
  });

  test('on a shape that grows by one pixel a frame', () => {
    const approach = generateRoom(20, ({ luma, x, y, frameIndex }) =>
      Math.hypot(x - 75, y - 60) < frameIndex ? 60 : luma,
    );

    expect(findWakeIndex([...emptyRoom, ...approach])).toBeGreaterThan(20);
  });

  test('on a person who covers half of the picture at once', () => {
    const closePerson = generateRoom(1, ({ luma, x }) => (x < 80 ? 40 : luma));

    expect(findWakeIndex([...emptyRoom, ...closePerson])).toBe(20);
  });

  test('when the light is switched on', () => {
    expect(findWakeIndex([...darkRoom, ...generateFrames('lightOn', 1)])).toBe(
      20,
    );
  });

  test('when the light is switched on in a black room', () => {
    expect(findWakeIndex([...blackFrames, ...emptyRoom])).toBe(20);
  });

  test('when the light is switched on after it was switched off', () => {
    expect(findWakeIndex([...emptyRoom, ...darkRoom, ...emptyRoom])).toBe(40);
  });

  test('when a lamp fades in', () => {
    const fade = generateRoom(
      8,
      ({ luma, frameIndex }) => luma * 0.15 * 1.25 ** frameIndex,
    );

    expect(findWakeIndex([...darkRoom, ...fade])).toBeGreaterThan(20);
  });

  test.each([
    [7, null],
    [8, 8],
  ])(
    'only after 2 s: a person in frame %d gives %s',
    (frameIndex, expected) => {
      expect(
        findWakeIndex([...emptyRoom.slice(0, frameIndex), person[0]]),
      ).toBe(expected);
    },
  );
});

describe('does not wake', () => {
  test.each<[string, (pixel: Pixel) => number]>([
    ['an exposure step up', ({ luma }) => 1.3 * luma],
    ['an exposure step down', ({ luma }) => 0.7 * luma],
    ['a small exposure step', ({ luma }) => 1.09 * luma],
    ['a gamma step', ({ luma }) => 255 * (luma / 255) ** 0.85],
    [
      'a lamp at one side switched off',
      ({ luma, x }) => luma * (0.8 - x / 400),
    ],
    [
      'daylight that rises at one side',
      ({ luma, x, frameIndex }) => luma * (1 + (frameIndex * x) / 40000),
    ],
    [
      'gain recovery after the light is switched off',
      ({ luma, frameIndex }) => luma * Math.min(0.1 * 1.6 ** frameIndex, 0.8),
    ],
    [
      'a change in two cells',
      ({ luma, x, y }) => (x < 20 && y < 10 ? 0 : luma),
    ],
    [
      'changes in cells that do not touch',
      ({ luma, x, y }) => (x % 40 < 10 && y < 10 ? 0 : luma),
    ],
  ])('on %s', (_, mapPixel) => {
    expect(
      findWakeIndex([...emptyRoom, ...generateRoom(30, mapPixel)]),
    ).toBeNull();
  });

  test('when the light is switched off', () => {
    expect(findWakeIndex([...emptyRoom, ...darkRoom])).toBeNull();
  });

  test.each(['emptyRoom', 'lightOff'] as const)(
    'on sensor noise in %s',
    scene => {
      expect(findWakeIndex(generateFrames(scene, 60))).toBeNull();
    },
  );

  test('while exposure converges after the camera opens', () => {
    const ramp = generateRoom(
      30,
      ({ luma, frameIndex }) => luma * Math.min(0.05 * 1.35 ** frameIndex, 1),
    );

    expect(findWakeIndex(ramp)).toBeNull();
  });

  test('when a television resumes after 30 s of a still picture', () => {
    const playing = generateRoom(20, drawTelevision);
    const still = new Array(120).fill(playing[19]);

    expect(findWakeIndex([...playing, ...still, ...playing])).toBeNull();
  });

  test('on black frames', () => {
    expect(findWakeIndex(blackFrames)).toBeNull();
  });

  test('on one black frame in a lit room', () => {
    expect(
      findWakeIndex([...emptyRoom, blackFrames[0], ...emptyRoom]),
    ).toBeNull();
  });

  test('when the resolution changes the field of view', () => {
    const cropped = emptyRoom.map(frame => ({
      ...frame,
      width: 120,
      height: 90,
    }));

    expect(findWakeIndex([...emptyRoom, ...cropped])).toBeNull();
  });
});
