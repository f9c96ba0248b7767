module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  proseWrap: 'never',
  singleQuote: true,
  trailingComma: 'all',
};
