module.exports = {
  // Extends React Native's preset, and adds the worklets plugin of Reanimated.
  presets: ['babel-preset-expo'],
};
