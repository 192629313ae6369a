import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { useDisclosure } from "@/components/useDisclosure";
import { describeLastBackup } from "@/domain/reminders/backupReminder";
import { useStackNavigation } from "@/routes";
import { useSetting, useToday } from "@/state/hooks";

import { DeleteAllSheet } from "./DeleteAllSheet";
import { RestoreButton } from "./RestoreButton";

export function DataCard(): ReactNode {
  const navigation = useStackNavigation();
  const deleteSheet = useDisclosure();
  return (
    <Card
      title="Your data"
      subtitle={describeLastBackup(useSetting("lastBackupAt"), useToday())}
    >
      <Button label="Make a backup" onPress={() => navigation.navigate("Backup")} />
      <RestoreButton />
      <Button
        destructive
        variant="plain"
        label="Delete all data"
        onPress={deleteSheet.open}
      />
      {deleteSheet.isOpen && <DeleteAllSheet onClose={deleteSheet.close} />}
    </Card>
  );
}
