const { existsSync } = require('node:fs');
const path = require('node:path');
const resolveWithWorklets = require('react-native-worklets/jest/resolver.js');

const FAKES = path.join(__dirname, 'fakes');
const LUCIDE_ICONS = 'lucide-react-native/icons/';

// `@scope/name` is faked by test/fakes/name.ts, `name` by the same.
function fakeFor(request, basedir) {
  if (basedir.startsWith(FAKES) || !/^(@[\w-]+\/)?[\w-]+$/.test(request)) return null;
  const fake = path.join(FAKES, `${path.basename(request)}.ts`);
  return existsSync(fake) ? fake : null;
}

module.exports = (request, options) => {
  if (request.startsWith(LUCIDE_ICONS)) {
    const icon = request.slice(LUCIDE_ICONS.length);
    return path.join(__dirname, `../node_modules/lucide-react-native/dist/cjs/icons/${icon}.js`);
  }
  return fakeFor(request, options.basedir) ?? resolveWithWorklets(request, options);
};
