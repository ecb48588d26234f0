import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import type { Outputs } from './upToDate';

const PACKAGE = '@expo-google-fonts/noto-serif-sc';

// Android finds a font by its file name and iOS by its PostScript name, so the two are equal.
const FACES = [
  {
    weight: 'regular',
    name: 'NotoSerifSC-Regular',
    source: '400Regular/NotoSerifSC_400Regular.ttf',
  },
  {
    weight: 'bold',
    name: 'NotoSerifSC-Bold',
    source: '700Bold/NotoSerifSC_700Bold.ttf',
  },
] as const;
const FORMATS = [
  { extension: 'ttf', targetFormat: 'truetype' },
  { extension: 'woff2', targetFormat: 'woff2' },
] as const;
/** The name table's licence notice and its address, which subsetting would drop. */
const LICENCE_NAME_IDS = [13, 14];

export async function buildFonts(
  characters: Record<'regular' | 'bold', string>,
): Promise<Outputs> {
  const outputs: Outputs = {
    'fonts/OFL.txt': readFileSync(require.resolve(`${PACKAGE}/LICENSE_FONT`)),
  };
  for (const { weight, name, source } of FACES) {
    const font = readFileSync(require.resolve(`${PACKAGE}/${source}`));
    for (const { extension, targetFormat } of FORMATS) {
      outputs[`fonts/${name}.${extension}`] = await subsetFont(
        font,
        characters[weight],
        { targetFormat, preserveNameIds: LICENCE_NAME_IDS },
      );
    }
  }
  return outputs;
}
