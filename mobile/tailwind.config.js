const path = require('node:path');
const { THEME_COLORS } = require('./src/constants/colors');

const toKebabCase = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that only theme tokens exist as classes.
    colors: Object.fromEntries(
      Object.keys(THEME_COLORS.light).map((token) => [toKebabCase(token), `var(--${token})`]),
    ),
    extend: { borderRadius: { card: '18px', tile: '12px' } },
  },
};
