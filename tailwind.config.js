const palette = require('./src/components/palette.json');

const channels = hex =>
  hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(' ');
const variables = colours =>
  Object.fromEntries(Object.entries(colours).map(([name, hex]) => [`--${name}`, channels(hex)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './web/**/*.tsx', '!./src/**/tests/**'],
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(palette.light).map(name => [name, `rgb(var(--${name}) / <alpha-value>)`])),
      // A family for each weight, since Android finds a bundled font by its file's name.
      fontFamily: { inter: ['Inter-Regular'], 'inter-semibold': ['Inter-SemiBold'], 'inter-bold': ['Inter-Bold'] },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
      }),
  ],
};
