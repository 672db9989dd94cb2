import { readdirSync, readFileSync } from 'node:fs';

import { version } from '../package.json';

const infoPlist = readFileSync('ios/Vanproof/Info.plist', 'utf8');
const xcodeProject = readFileSync(
  'ios/Vanproof.xcodeproj/project.pbxproj',
  'utf8',
);
const fontFileNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

function findPermissionKeys(text) {
  return text.match(/NS\w+UsageDescription/g).sort();
}

it('has the version of package.json in both configurations', () => {
  const expectedSetting = `MARKETING_VERSION = ${version};`;

  expect(xcodeProject.match(/MARKETING_VERSION = .*/g)).toEqual([
    expectedSetting,
    expectedSetting,
  ]);
});

it.each(fontFileNames)('bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it.each(['en', 'fr', 'de'])('has every permission text in %s', language => {
  const strings = readFileSync(
    `ios/Vanproof/${language}.lproj/InfoPlist.strings`,
    'utf8',
  );

  expect(findPermissionKeys(strings)).toEqual(findPermissionKeys(infoPlist));
});
