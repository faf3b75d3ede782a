import { sampleLumaGrid, type LumaPlane } from './sampleLumaGrid';

/** Each cell's luma is its row-major index. Padding is white. */
function createPlane(
  width: number,
  height: number,
  bytesPerRow = width,
): LumaPlane {
  const byteCount = (height - 1) * bytesPerRow + width;
  const luma = new Uint8Array(byteCount).map((_, offset) => {
    const x = offset % bytesPerRow;
    const y = Math.floor(offset / bytesPerRow);
    const row = Math.floor((y * 12) / height);
    return x < width ? row * 16 + Math.floor((x * 16) / width) : 255;
  });
  return { luma, width, height, bytesPerRow };
}

const cellIndexes = Array.from({ length: 192 }, (_, index) => index);

test.each([
  [16, 12],
  [176, 144],
  [640, 480],
  [1280, 720],
])('a %d×%d frame gives 16×12 cells in row-major order', (width, height) => {
  expect(sampleLumaGrid(createPlane(width, height))).toEqual({
    cells: cellIndexes,
    frameWidth: width,
    frameHeight: height,
  });
});

test('row padding is skipped, and the last row needs none', () => {
  expect(sampleLumaGrid(createPlane(160, 120, 192)).cells).toEqual(cellIndexes);
});

test('a buffer that is shorter than the frame is rejected', () => {
  const plane = { ...createPlane(16, 12), luma: new Uint8Array(191) };

  expect(() => sampleLumaGrid(plane)).toThrow(
    'luma has 191 bytes, but the frame needs 192',
  );
});
