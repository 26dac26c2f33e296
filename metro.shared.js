const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The bundler configuration of both the phone app and the browser entry in dev/. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Paper loads this 1.3 MB icon font if it can. The app uses Ionicons only.
  config.resolver.blockList = [config.resolver.blockList, /MaterialCommunityIcons\.js$/].flat();
  // Evaluates a module at its first use, which keeps certificates and forms out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    // NativeWind defaults to a 14 pt rem on native; the spacing scale assumes 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
