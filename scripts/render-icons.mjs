// Renders assets/mark.svg to the PNG files that the app config names.
import { createRequire } from 'node:module';

const sharp = createRequire(new URL('../server/', import.meta.url))('sharp');
const ICON_CROP = { left: 137, top: 137, width: 750, height: 750 };

await sharp('assets/mark.svg').resize(1024).toFile('assets/mark.png');
await sharp('assets/mark.png')
  .extract(ICON_CROP)
  .resize(1024)
  .flatten({ background: '#2563eb' })
  .toFile('assets/icon.png');
