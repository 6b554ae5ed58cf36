import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['tests/**', '**/*.test.ts', '**/*.test.tsx'];
const PHONE_LAYERS = ['app', 'components', 'hooks', 'stores', 'services'];

const NO_DEV = {
  regex: '(^|/)(dev|tests)/|^@ambo/dev-',
  message: 'Only dev/ and tests may import dev/ or tests/.',
};
const NO_BARRELS = {
  regex: '^(lucide-react-native|date-fns|zod)$',
  allowTypeImports: true,
  message: 'Metro bundles the whole index. Import one icon or function, or zod/v3.',
};
const NO_FIREBASE = { regex: '^@?firebase(/|$)', message: 'On the phone only services/ imports Firebase.' };
const NO_SERVER = {
  regex: '^firebase-|(^|/)(functions/src|content)/',
  message: 'The phone must not bundle server code or content.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

/** A layer imports only the layers after it in `PHONE_LAYERS`. */
function restrictPhoneLayer(layer, index) {
  const upperLayers = PHONE_LAYERS.slice(0, index).join('|');
  const noUpperLayer = {
    regex: `^(@/|(\\.\\./){2,})(${upperLayers})/`,
    message: `Imports run ${PHONE_LAYERS.join(' → ')}.`,
  };
  return restrictImports(
    [`mobile/src/${layer}/**`],
    [
      NO_DEV,
      NO_BARRELS,
      NO_SERVER,
      ...(index > 0 ? [noUpperLayer] : []),
      ...(layer === 'services' ? [] : [NO_FIREBASE]),
    ],
  );
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { 'no-undef': 'off', eqeqeq: 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      // TanStack Query types a mutation without variables as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.js', '**/*.cjs', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(
    ['functions/src/**'],
    [NO_DEV, { regex: '(^|/)mobile/', message: 'Share code through core.' }],
  ),
  restrictImports(
    ['core/src/**'],
    [
      NO_DEV,
      NO_BARRELS,
      {
        regex: '^(react|expo|@?firebase|node:|@date-fns/tz)|(^|/)(mobile|functions|content)/',
        message: 'core has no React, Firebase or I/O.',
      },
    ],
  ),
  restrictImports(['mobile/src/**', 'mobile/index.tsx'], [NO_DEV, NO_BARRELS, NO_SERVER]),
  PHONE_LAYERS.map(restrictPhoneLayer),
  {
    files: ['mobile/src/**', 'core/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/constants/colors.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no global crypto. Use expo-crypto.' },
        { name: '__DEV__', message: 'The entry point chooses implementations.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'Segmenter', 'PluralRules'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colors belong in constants/colors.ts.',
        },
      ],
    },
  },
);
