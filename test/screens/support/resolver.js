/** Resolves packages as Metro does: by their `react-native` field, and past React Native's exports. */
module.exports = (request, options) =>
  options.defaultResolver(request, {
    ...options,
    packageFilter: (manifest) => ({
      ...manifest,
      ...(typeof manifest["react-native"] === "string" && { main: manifest["react-native"] }),
      ...(manifest.name === "react-native" && { exports: undefined }),
    }),
  });
