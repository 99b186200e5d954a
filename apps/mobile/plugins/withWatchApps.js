module.exports = function withWatchApps(config) {
  return config;
};
