const { readFileSync, writeFileSync } = require('node:fs');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * react-native-date-picker 5.0.13 lists its iOS module as a provider of a TurboModule, which it is
 * not, so React Native reports an error at each start. Without that entry the module loads through
 * the interop layer, as it does after the error. See
 * https://github.com/henninghall/react-native-date-picker/issues/924
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDatePickerFix(config) {
  return withDangerousMod(config, [
    'ios',
    (ios) => {
      const file = require.resolve('react-native-date-picker/package.json');
      const manifest = JSON.parse(readFileSync(file, 'utf8'));
      delete manifest.codegenConfig.ios.modulesProvider;
      writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
      return ios;
    },
  ]);
};
