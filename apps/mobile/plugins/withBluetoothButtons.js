module.exports = function withBluetoothButtons(config) {
  return config;
};
