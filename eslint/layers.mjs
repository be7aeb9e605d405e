const FEATURES = ['events', 'plan', 'travel', 'showtime', 'wrap-up', 'settings'];

const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|@expo-google-fonts/[a-z]+)$',
  allowTypeImports: true,
  message: 'Import the single icon or font weight; the barrel bundles all of them.',
};

const PLATFORM_PACKAGES = {
  regex: '^@?(expo|react-native)',
  message: 'This layer is platform-independent. Use a service from types/services.',
};

const NATIVE_MODULES = {
  regex:
    '^(expo-(calendar|clipboard|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|keep-awake|localization|location|network|print|sharing)|react-native-(maps|pdf|blob-util)|@react-native-(async-storage|community))',
  message: 'Only src/device imports native modules. Use a service from types/services.',
};

const NON_SCHEMA_PACKAGES = {
  regex: '^(?!zod$|react$|@/|\\.)',
  message: 'src/types imports only zod and React types.',
};

/** Restricts `src/<directory>` to importing itself and `allowedDirectories`. */
function createLayer(directory, allowedDirectories, bannedPackages) {
  const target = `./src/${directory}`;
  const zones = [
    { target, from: './src', except: [...new Set([directory, ...allowedDirectories])] },
    { target, from: ['./dev', './test'] },
  ];
  return {
    files: [`src/${directory}/**`],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS, ...bannedPackages] }],
    },
  };
}

const SCREEN_DEPENDENCIES = ['components/ui', 'components/shared', 'api', 'lib', 'types'];

export const layerRestrictions = [
  {
    files: ['src/*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './src', from: ['./dev', './test', './src/device'] }] },
      ],
    },
  },
  createLayer('types', [], [NON_SCHEMA_PACKAGES]),
  createLayer('lib', ['types', 'translations'], [PLATFORM_PACKAGES]),
  createLayer('device', ['lib', 'types'], []),
  createLayer('api', ['lib', 'types'], [PLATFORM_PACKAGES]),
  createLayer('components/ui', ['lib', 'types'], [NATIVE_MODULES]),
  ...['shared', ...FEATURES].map((name) =>
    createLayer(`components/${name}`, SCREEN_DEPENDENCIES, [NATIVE_MODULES])
  ),
  createLayer('app', ['components'], [NATIVE_MODULES]),
];
