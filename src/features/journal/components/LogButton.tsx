import type { ReactNode } from "react";

import { FloatingButton } from "@/components/controls/FloatingButton";
import { useDisclosure } from "@/components/useDisclosure";
import type { LogTarget } from "@/domain/logEntry";

import { QuickLogSheet } from "./QuickLogSheet";

export function LogButton(target: LogTarget): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <FloatingButton icon="pencil-plus-outline" label="Log" onPress={sheet.open} />
      {sheet.isOpen && <QuickLogSheet {...target} onClose={sheet.close} />}
    </>
  );
}
