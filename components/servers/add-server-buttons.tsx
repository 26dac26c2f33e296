import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useStores } from "@/hooks/use-stores";

export function AddServerButtons({ isProminent = false }: { isProminent?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const pickServiceFile = useStore(useStores().importStore, (state) => state.pickServiceFile);

  async function startImport(): Promise<void> {
    if (await pickServiceFile()) navigation.navigate("Import");
  }

  return (
    <>
      <Button
        label="Add"
        icon={isProminent ? "add" : undefined}
        variant={isProminent ? "primary" : "secondary"}
        onPress={() => navigation.navigate("ServerEditor", {})}
      />
      <Button label="Import" onPress={startImport} />
    </>
  );
}
