module.exports = function withBackgroundScoring(config) {
  return config;
};
