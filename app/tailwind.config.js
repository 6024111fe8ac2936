const { palettes, radii } = require('./src/ui/tokens.ts');

const variables = (palette) => Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex]));

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    borderRadius: radii,
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
  ],
};
