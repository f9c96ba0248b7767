import {ESLint} from 'eslint';
import {ROOT_DIRECTORY} from './projectFiles';

const eslint = new ESLint({cwd: ROOT_DIRECTORY});

describe.each([
  'src/components/Example/Example.js',
  'src/services/example.js',
  'src/store/example.js',
])('in %s, ESLint', filePath => {
  test.each([
    ["fetch('/');", 'no-restricted-globals'],
    ["globalThis.fetch('/');", 'no-restricted-globals'],
    ['new XMLHttpRequest();', 'no-restricted-globals'],
    ["new WebSocket('/');", 'no-restricted-globals'],
    ["navigator.sendBeacon('/');", 'no-restricted-globals'],
    ['window.close();', 'no-restricted-globals'],
    ['document.close();', 'no-restricted-globals'],
    ['process.exit();', 'no-restricted-globals'],
    ['localStorage.clear();', 'no-undef'],
    ["Buffer.from('');", 'no-undef'],
    ['structuredClone({});', 'no-undef'],
    ['new TextDecoder();', 'no-undef'],
    ["import 'node:fs';", 'import/no-nodejs-modules'],
  ])('rejects %s', async (code, expectedRuleId) => {
    const [{messages}] = await eslint.lintText(code, {filePath});

    expect(messages.map(({ruleId}) => ruleId)).toContain(expectedRuleId);
  });
});
