import type { ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { useDisclosure } from "@/components/useDisclosure";
import { NotificationBanner } from "@/features/today/components/NotificationBanner";

import { useListPollinationsQuery } from "../queries";
import { PollinationCard } from "./PollinationCard";
import { PollinationSheet } from "./PollinationSheet";

export function PollinationsSection(): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <RecordList
        items={useListPollinationsQuery()}
        notice={<NotificationBanner />}
        renderItem={(pollination) => <PollinationCard pollination={pollination} />}
        empty={{
          icon: "flower-pollen-outline",
          title: "No pollinations",
          message:
            "Record a cross, and Cloche counts the 40 days until its seeds are ripe."
        }}
        addAction={{ label: "Add a pollination", onPress: sheet.open }}
      />
      {sheet.isOpen && <PollinationSheet onClose={sheet.close} />}
    </>
  );
}
