module.exports = {
  dependencies: {
    // Android uses the app's own Keystore module: this library can delete a key
    // during a read there, and its biometric key accepts the phone's own PIN.
    'react-native-keychain': { platforms: { android: null } },
  },
};
