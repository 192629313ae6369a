import { useState, type ReactNode } from "react";

import { MAX_NAME_LENGTH, normalizeText } from "@/domain/text";

import { Button } from "../controls/Button";
import type { Option } from "../controls/options";
import { SearchInput } from "../controls/SearchInput";
import { Icon } from "../Icon";
import { ListRow } from "../layout/ListRow";
import { Stack } from "../layout/Stack";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

const SEARCH_THRESHOLD = 8;
const MAX_VISIBLE_OPTIONS = 30;

export interface CreateOption {
  /** The kind of record: "strain". */
  noun: string;
  /** Receives the search text, which is empty when `requiresName` is not set. */
  onCreate: (name: string) => void;
  requiresName?: boolean;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  emptyMessage?: string;
  create?: CreateOption;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({ title, ...props }: Props<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={props.onClose}>
      <OptionList {...props} />
    </Sheet>
  );
}

/** Holds the search text inside the portal, where a controlled input updates synchronously. */
function OptionList<Value>({
  options,
  value,
  emptyMessage = "Nothing here yet.",
  create,
  onSelect,
  onClose
}: Omit<Props<Value>, "title">): ReactNode {
  const [searchText, setSearchText] = useState("");
  const name = searchText.trim();
  const query = normalizeText(name);
  const matches = options.filter(({ label }) => normalizeText(label).includes(query));
  const hasExactMatch = matches.some(({ label }) => normalizeText(label) === query);
  const isTooLong = name.length > MAX_NAME_LENGTH;
  const canCreate =
    create && !hasExactMatch && !isTooLong && (name !== "" || !create.requiresName);

  return (
    <>
      {(create || options.length > SEARCH_THRESHOLD) && (
        <SearchInput
          label={create ? `Find or name a ${create.noun}` : "Search"}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {isTooLong && (
        <Text role="alert" tone="danger">
          Use at most {MAX_NAME_LENGTH} characters
        </Text>
      )}
      {canCreate && (
        <Button
          variant="outlined"
          icon="plus"
          label={name ? `Create “${name}”` : `New ${create.noun}`}
          onPress={() => {
            onClose();
            create.onCreate(name);
          }}
        />
      )}
      <Stack gap={4}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.detail}
            trailing={option.value === value && <Icon name="check" tone="accent" />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
        {matches.length === 0 && (
          <Text tone="muted">{name ? `Nothing matches “${name}”.` : emptyMessage}</Text>
        )}
        {matches.length > MAX_VISIBLE_OPTIONS && (
          <Text tone="muted">
            Type to find the other {matches.length - MAX_VISIBLE_OPTIONS}.
          </Text>
        )}
      </Stack>
    </>
  );
}
