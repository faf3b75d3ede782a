import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { ICON_GLYPHS } from './iconGlyphs';

test('each icon has the code point of the installed font', () => {
  expect(glyphMap).toMatchObject(ICON_GLYPHS);
});
