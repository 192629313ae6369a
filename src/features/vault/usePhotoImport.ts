import { useEffect, useRef, useState } from "react";

import type { ImageSource, PickedImage } from "@/device/images";
import type { ProgressState } from "@/services/progressTracker";
import { stagePhotos, type StagingResult } from "@/services/vault/importPhotos";
import { useServices } from "@/state/hooks";

const CAMERA_DENIED_MESSAGE =
  "Cloche isn't allowed to use the camera. You can still import a photo, or allow the camera in your phone's settings.";

export interface PhotoImport {
  progress: ProgressState | null;
  failureMessages: string[];
  importPhotos(source: ImageSource): Promise<void>;
}

/** Picks and stages photos. Those still unsaved when the component unmounts are discarded. */
export function usePhotoImport(
  onStaged: (photoIds: string[]) => Promise<void> | void
): PhotoImport {
  const { device, vault } = useServices();
  const [progress, setProgress] = useState<ProgressState | null>(null);
  const [failureMessages, setFailureMessages] = useState<string[]>([]);
  const batchesRef = useRef<Promise<StagingResult>[]>([]);

  useEffect(() => {
    const batches = batchesRef.current;
    return () => {
      for (const batch of batches)
        void batch.then(({ photoIds }) => vault.discardStagedPhotos(photoIds));
    };
  }, [vault]);

  async function importPhotos(source: ImageSource): Promise<void> {
    setFailureMessages([]);
    const images = await device.imagePicker
      .pickImages(source)
      .catch(() => "failed" as const);
    if (typeof images === "string") {
      setFailureMessages([
        images === "denied"
          ? CAMERA_DENIED_MESSAGE
          : "Those photos couldn't be opened. Try again."
      ]);
      return;
    }

    batchesRef.current.push(processBatch(images));
  }

  async function processBatch(images: PickedImage[]): Promise<StagingResult> {
    const result = await stagePhotos(vault, images, (completedCount) =>
      setProgress({
        label: `Adding photo ${completedCount + 1} of ${images.length}`,
        fraction: completedCount / images.length
      })
    );
    setFailureMessages(result.failureMessages);
    if (result.photoIds.length > 0) await onStaged(result.photoIds);
    setProgress(null);
    return result;
  }

  return { progress, failureMessages, importPhotos };
}
