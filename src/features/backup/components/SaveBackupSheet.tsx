import { useEffect, useRef, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { LongTaskControls } from "@/components/feedback/LongTaskControls";
import { Notice } from "@/components/feedback/Notice";
import { useFeedback } from "@/components/feedback/useFeedback";
import { useLongTask } from "@/components/feedback/useLongTask";
import { Sheet } from "@/components/sheets/Sheet";
import { useUpdateSettingsMutation } from "@/features/settings/queries";
import { verifyBackup, type Backup } from "@/services/backup/createBackup";
import { rememberPassword } from "@/services/backup/passwordCheck";
import type { ProgressTracker } from "@/services/progressTracker";
import { useDevice } from "@/state/hooks";

import { BackupContents } from "./BackupContents";

interface Props {
  backup: Backup;
  password: string;
  onSaved: () => void;
  onClose: () => void;
}

export function SaveBackupSheet({
  backup,
  password,
  onSaved,
  onClose
}: Props): ReactNode {
  const device = useDevice();
  const task = useLongTask();
  const { requestConfirmation } = useFeedback();
  const [updateSettings] = useUpdateSettingsMutation();

  const wasSharedRef = useRef(false);

  // A shared file stays until the next launch, because the receiver may still be reading it.
  useEffect(
    () => () => {
      if (!wasSharedRef.current) void device.cache.deleteFile(backup.file.uri);
    },
    [backup, device]
  );

  async function recordBackup(): Promise<void> {
    await updateSettings({
      lastBackupAt: backup.manifest.createdAt,
      firstUnsavedChangeAt: null
    }).unwrap();
    await rememberPassword(device, password);
    onSaved();
  }

  async function saveToDirectory(tracker: ProgressTracker): Promise<void> {
    const copyUri = await device.documents.saveToDirectory(backup.file);
    if (copyUri === null) return;
    await verifyBackup(device, copyUri, password, tracker);
    await recordBackup();
  }

  async function shareBackup(): Promise<void> {
    wasSharedRef.current = true;
    await device.documents.share(backup.file);
    const hasArrived = await requestConfirmation({
      title: "Did the copy arrive?",
      message:
        "Cloche can't tell whether sharing worked. Check the place you sent it to.",
      confirmLabel: "Yes, it is there",
      cancelLabel: "Not yet"
    });
    if (hasArrived) await recordBackup();
  }

  return (
    <Sheet
      title="Now put it somewhere safe"
      onClose={onClose}
      footer={
        <LongTaskControls task={task}>
          <Button
            icon="folder-outline"
            label="Save to a folder"
            onPress={() =>
              task.run(
                "The backup couldn't be saved there. Try another folder.",
                saveToDirectory
              )
            }
          />
          <Button
            variant="outlined"
            icon="share-variant-outline"
            label="Share"
            onPress={() => task.run("The backup couldn't be shared.", shareBackup)}
          />
        </LongTaskControls>
      }
    >
      <Notice
        tone="good"
        message="The backup is encrypted and has been read back. It counts once a copy is outside Cloche."
      />
      <BackupContents {...backup} />
    </Sheet>
  );
}
