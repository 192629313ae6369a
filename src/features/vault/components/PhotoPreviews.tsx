import type { ReactNode } from "react";

import { Row } from "@/components/layout/Stack";
import { Caption } from "@/components/Text";
import { formatCount } from "@/domain/text";

import { PhotoImage } from "./PhotoImage";

const MAX_PREVIEWS = 3;

/** Thumbnails inside a card that is itself the tap target. */
export function PhotoPreviews({ photoIds }: { photoIds: string[] }): ReactNode {
  if (photoIds.length === 0) return null;
  return (
    <Row accessible role="img" aria-label={formatCount(photoIds.length, "photo")} gap={6}>
      {photoIds.slice(0, MAX_PREVIEWS).map((id) => (
        <PhotoImage key={id} id={id} style={{ width: 64, height: 64 }} />
      ))}
      {photoIds.length > MAX_PREVIEWS && (
        <Caption>+{photoIds.length - MAX_PREVIEWS}</Caption>
      )}
    </Row>
  );
}
