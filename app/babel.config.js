// Paper's plugin leaves out the components that the app does not import.
module.exports = { presets: ["babel-preset-expo"], plugins: ["react-native-paper/babel"] };
