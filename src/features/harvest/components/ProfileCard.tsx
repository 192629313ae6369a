import { useState, type ReactNode } from "react";

import { RadarChart } from "@/components/charts/RadarChart";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { toOptions } from "@/components/controls/options";
import { Card } from "@/components/layout/Card";
import { Caption } from "@/components/Text";
import type { Jar } from "@/domain/harvest/jar";
import {
  MAX_RATING,
  PROFILE_AXES,
  PROFILE_KINDS,
  type JarProfile,
  type ProfileKind
} from "@/domain/harvest/profile";

interface Props {
  title: string;
  profile: JarProfile;
  comparison?: Jar;
  renderActions?: (kind: ProfileKind) => ReactNode;
}

export function ProfileCard({
  title,
  profile,
  comparison,
  renderActions
}: Props): ReactNode {
  const [kind, setKind] = useState<ProfileKind>("aroma");
  return (
    <Card
      title={title}
      trailing={
        <ChipGroup
          label="Profile"
          options={toOptions(PROFILE_KINDS)}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <RadarChart
        axes={PROFILE_AXES[kind]}
        max={MAX_RATING}
        height={220}
        series={{ name: PROFILE_KINDS[kind], values: profile[kind] }}
        comparison={comparison && { name: comparison.label, values: comparison[kind] }}
      />
      {comparison && <Caption centered>Dashed: {comparison.label}</Caption>}
      {renderActions?.(kind)}
    </Card>
  );
}
