import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { SwitchRow } from "@/components/ui/switch-row";

import { type ServerForm, setFormValues } from "./server-form-methods";

export function GuardFields({ form }: { form: ServerForm }): ReactElement {
  const [watchOnly, requireChannelBinding] = useWatch({
    control: form.control,
    name: ["watchOnly", "requireChannelBinding"],
  });
  return (
    <View className="gap-2">
      <SwitchRow
        label="Watch only"
        description="Nothing can be cancelled or terminated on this server."
        isOn={watchOnly}
        onChange={(isOn) => setFormValues(form, { watchOnly: isOn })}
      />
      <SwitchRow
        label="Channel binding only"
        description="Refuses every login method but SCRAM-SHA-256-PLUS."
        isOn={requireChannelBinding}
        onChange={(isOn) => setFormValues(form, { requireChannelBinding: isOn })}
      />
    </View>
  );
}
