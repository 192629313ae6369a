import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { Progress } from "@/components/feedback/Progress";
import { Row, Stack } from "@/components/layout/Stack";

import type { PhotoImport } from "../usePhotoImport";

export function PhotoImportControls({
  progress,
  failureMessages,
  importPhotos
}: PhotoImport): ReactNode {
  if (progress) return <Progress {...progress} />;
  return (
    <Stack gap={8}>
      {failureMessages.length > 0 && (
        <Notice tone="caution" message={failureMessages.join("\n")} />
      )}
      <Row>
        <Button
          fill
          variant="outlined"
          icon="camera-outline"
          label="Camera"
          onPress={() => importPhotos("camera")}
        />
        <Button
          fill
          variant="outlined"
          icon="image-plus"
          label="Import"
          onPress={() => importPhotos("library")}
        />
      </Row>
    </Stack>
  );
}
