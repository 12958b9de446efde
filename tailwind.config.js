const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  // Otherwise every element on the web declares some fifty variables, which slows each style recalculation.
  experimental: { optimizeUniversalDefaults: true },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a font family of its own on a phone, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...require('./constants/colors.json') },
    fontFamily: { normal: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
    extend: { fontSize: { '3xl': ['2rem', '2.5rem'] } },
  },
};
