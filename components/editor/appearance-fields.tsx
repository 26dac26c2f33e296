import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Typography } from "@/components/ui/typography";
import { resolveServerColour, SERVER_COLOURS, SERVER_ICONS } from "@/constants/server-appearance";
import { useColourScheme, usePalette } from "@/hooks/use-palette";

import { type ServerForm, setFormValues } from "./server-form-methods";

function TileGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Typography variant="label">{label}</Typography>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {children}
      </View>
    </View>
  );
}

interface TileProps {
  label: string;
  isSelected: boolean;
  backgroundColor: string;
  onSelect(): void;
  children: ReactNode;
}

function Tile({ label, isSelected, backgroundColor, onSelect, children }: TileProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      className="h-touch w-touch items-center justify-center rounded-[10px] active:opacity-70"
      style={{ backgroundColor }}
    >
      {children}
    </Pressable>
  );
}

export function AppearanceFields({ form }: { form: ServerForm }): ReactElement {
  const [selectedColour, selectedIcon] = useWatch({
    control: form.control,
    name: ["colour", "icon"],
  });
  const scheme = useColourScheme();
  const palette = usePalette();
  return (
    <>
      <TileGroup label="Colour">
        {SERVER_COLOURS.map((colour) => (
          <Tile
            key={colour.name}
            label={colour.name}
            isSelected={colour.dark === selectedColour}
            backgroundColor={colour[scheme]}
            onSelect={() => setFormValues(form, { colour: colour.dark })}
          >
            {colour.dark === selectedColour && <Icon name="checkmark" size={24} tone="card" />}
          </Tile>
        ))}
      </TileGroup>
      <TileGroup label="Icon">
        {SERVER_ICONS.map((icon) => (
          <Tile
            key={icon}
            label={icon}
            isSelected={icon === selectedIcon}
            backgroundColor={
              icon === selectedIcon ? resolveServerColour(selectedColour, scheme) : palette.card
            }
            onSelect={() => setFormValues(form, { icon })}
          >
            <Icon name={icon} size={22} tone={icon === selectedIcon ? "card" : "muted"} />
          </Tile>
        ))}
      </TileGroup>
    </>
  );
}
