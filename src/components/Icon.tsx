import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { Tone } from "@/theme/palette";
import { usePalette } from "@/theme/styles";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, tone = "text", size = 20 }: Props): ReactNode {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
    />
  );
}
