import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { palettes } from './tokens';

// Dark on light in either theme, as scanners expect.
const { ground, ink } = palettes.light;

export function QrCode({ text, size }: { text: string; size: number }) {
  const { modules, path } = useMemo(() => {
    const code = encode(text, { border: 2 });
    const squares = code.data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
    return { modules: code.size, path: squares.join('') };
  }, [text]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
      <Rect width={modules} height={modules} fill={ground} />
      <Path d={path} fill={ink} />
    </Svg>
  );
}
