import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { useStore } from "zustand";

import { FormField } from "@/components/ui/form-field";
import { Caption, SectionTitle } from "@/components/ui/typography";
import type { Thresholds } from "@/constants/thresholds";
import { useStores } from "@/hooks/use-stores";
import { createThresholdsFormValues, thresholdsFormSchema } from "@/store/settings-schema";

export function ThresholdFields(): ReactElement {
  const { settings, updateSettings } = useStore(useStores().settingsStore);
  const { control, trigger, getValues } = useForm({
    resolver: zodResolver(thresholdsFormSchema),
    defaultValues: createThresholdsFormValues(settings),
  });

  const [thresholdsAtFocus, setThresholdsAtFocus] = useState<Thresholds | null>(null);

  // Typing "60" away passes through "6", which must not stay in force if the field ends up invalid.
  function applyValidValues(): void {
    void trigger();
    const thresholds = thresholdsFormSchema.safeParse(getValues()).data ?? thresholdsAtFocus;
    if (thresholds) void updateSettings(thresholds);
  }

  const fieldProps = {
    control,
    inputMode: "numeric",
    returnKeyType: "done",
    className: "min-w-[130px] flex-1",
    onFocus: () =>
      setThresholdsAtFocus(thresholdsFormSchema.parse(createThresholdsFormValues(settings))),
    onChangeText: applyValidValues,
  } as const;

  return (
    <>
      <View>
        <SectionTitle>Long queries</SectionTitle>
        <Caption>A duration turns amber at the warning and red at the critical threshold.</Caption>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <FormField name="warnSeconds" label="Warning (seconds)" {...fieldProps} />
        <FormField name="critSeconds" label="Critical (seconds)" {...fieldProps} />
      </View>
      <View>
        <SectionTitle>Replication lag</SectionTitle>
        <Caption>A replica is lagging when it is further behind than either threshold.</Caption>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <FormField name="lagWarnMegabytes" label="Lag (MB)" {...fieldProps} />
        <FormField name="lagWarnSeconds" label="Lag (seconds)" {...fieldProps} />
      </View>
    </>
  );
}
