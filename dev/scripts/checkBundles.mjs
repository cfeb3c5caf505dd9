// Fails when a bundle in dist/, exported with source maps, holds a file from dev/ or test/.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const sourcePaths = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);

  assert(sourcePaths.includes('/App.js'), `${platform} source map does not list /App.js`);
  assert.deepEqual(
    sourcePaths.filter(path => /^\/(dev|test)\//.test(path)),
    [],
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
