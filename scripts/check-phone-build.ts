import { checkBundles } from "./phone-build/check-bundles";
import { checkNativeProjects } from "./phone-build/check-native-projects";

async function checkPhoneBuild(): Promise<void> {
  await checkNativeProjects();
  await checkBundles();
}

void checkPhoneBuild();
