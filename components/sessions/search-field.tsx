import { type ReactElement, useEffect, useState } from "react";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { TextField } from "@/components/ui/text-field";

/** Each search is a query on the server, so it waits for a pause in typing. */
const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

export function SearchField({ onSearch }: { onSearch(search: string): void }): ReactElement {
  const [text, setText] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <TextField
      label="Search"
      isLabelHidden
      placeholder="User, database, app or text"
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      value={text}
      onChangeText={setText}
      leading={<Icon name="search" size={18} tone="muted" />}
      trailing={
        text !== "" && <IconButton label="Clear search" icon="close" onPress={() => setText("")} />
      }
    />
  );
}
