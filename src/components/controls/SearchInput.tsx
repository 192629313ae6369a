import type { ReactNode } from "react";

import { Icon } from "../Icon";
import { Input } from "./Input";

interface Props {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: Props): ReactNode {
  return (
    <Input
      {...props}
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" tone="muted" />}
    />
  );
}
