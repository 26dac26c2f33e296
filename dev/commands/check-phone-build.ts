import { checkBundles } from "@/dev/phone-build/check-bundles";
import { checkNativeProjects } from "@/dev/phone-build/check-native-projects";

async function checkPhoneBuild(): Promise<void> {
  await checkNativeProjects();
  await checkBundles();
}

void checkPhoneBuild();
