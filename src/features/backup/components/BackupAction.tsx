import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useStackNavigation } from "@/routes";

export function BackupAction(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      variant="outlined"
      label="Back up"
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
