import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { useStackNavigation } from "@/routes";
import type { PhotoFilter } from "@/storage/repositories/photos";

import { PhotoTile } from "./PhotoTile";

interface Props {
  photoIds: string[];
  projectId: string;
  owner: PhotoFilter;
}

export function PhotosCard({ photoIds, projectId, owner }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card
      title="Photos"
      subtitle={photoIds.length === 0 ? "None added" : undefined}
      trailing={
        <Button
          variant="plain"
          label="Open vault"
          onPress={() => navigation.navigate("Vault", { projectId })}
        />
      }
    >
      {photoIds.length > 0 && (
        <Row wrap gap={6}>
          {photoIds.map((id, index) => (
            <PhotoTile
              key={id}
              id={id}
              label={`Photo ${index + 1}`}
              style={{ width: "48%" }}
              onPress={() =>
                navigation.navigate("PhotoViewer", { filter: owner, photoId: id })
              }
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
