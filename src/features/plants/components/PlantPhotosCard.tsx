import type { ReactNode } from "react";

import { Icon } from "@/components/Icon";
import { Card } from "@/components/layout/Card";
import { IconTile } from "@/components/layout/ListRow";
import type { PlantSummary } from "@/domain/plant";
import { PhotoImage } from "@/features/vault/components/PhotoImage";
import { useStackNavigation } from "@/routes";

export function PlantPhotosCard({
  plant: { id, projectId, latestPhotoId }
}: {
  plant: PlantSummary;
}): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card
      leading={
        latestPhotoId ? (
          <PhotoImage id={latestPhotoId} style={{ width: 64, height: 64 }} />
        ) : (
          <IconTile icon="camera-outline" />
        )
      }
      title="Photos"
      subtitle={latestPhotoId ? "Watch it grow, newest first" : "Add the first one"}
      trailing={<Icon name="chevron-right" tone="muted" />}
      onPress={() => navigation.navigate("Vault", { projectId, plantId: id })}
    />
  );
}
