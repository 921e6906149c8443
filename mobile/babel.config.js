module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin keeps its unused components out. Jest can only load a lazy screen through require.
  plugins: ['react-native-paper/babel', ...(api.env('test') ? ['dynamic-import-node'] : [])],
})
