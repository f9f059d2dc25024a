const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const {resolver, transformer} = config;

transformer.babelTransformerPath =
  require.resolve('react-native-svg-transformer/expo');
resolver.assetExts = resolver.assetExts.filter(
  extension => extension !== 'svg',
);
resolver.assetExts.push('wasm');
resolver.sourceExts.push('svg');
resolver.blockList.push(/[\\/]\.venv[\\/]/);

module.exports = config;
