import {readdirSync, readFileSync} from 'node:fs';
import {version} from '../../package.json';

// Gradle reads the version and the fonts from their source; Xcode repeats them.
const project = readFileSync(
  'ios/Fieldstride.xcodeproj/project.pbxproj',
  'utf8',
);
const infoPlist = readFileSync('ios/Fieldstride/Info.plist', 'utf8');
const fontFileNames = readdirSync('src/assets/fonts').filter(fileName =>
  fileName.endsWith('.ttf'),
);

test('has the version in package.json', () => {
  expect(new Set(project.match(/MARKETING_VERSION = .*;/g))).toEqual(
    new Set([`MARKETING_VERSION = ${version};`]),
  );
});

test.each(fontFileNames)('bundles and registers the font %s', fileName => {
  expect(project).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});
