module.exports = {
  '*.{js,mjs,ts,tsx}': ['eslint --fix --max-warnings 0 --no-warn-ignored', 'prettier --write'],
  '*.{json,md,css}': 'prettier --write',
};
