module.exports = {
  dependencies: {
    // The library is for iOS. Its Android directory holds a template module that does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
