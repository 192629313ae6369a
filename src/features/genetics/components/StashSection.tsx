import type { ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { useDisclosure } from "@/components/useDisclosure";
import { LOT_KINDS } from "@/domain/genetics/stash";

import { useListLotsQuery } from "../queries";
import { LotCard } from "./LotCard";
import { LotSheet } from "./LotSheet";

export function StashSection(): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <RecordList
        items={useListLotsQuery()}
        getHeading={({ kind }) => LOT_KINDS[kind]}
        renderItem={(lot) => <LotCard lot={lot} />}
        empty={{
          icon: "seed-outline",
          title: "The stash is empty",
          message: "Count your seeds and pollen, and note where each is kept."
        }}
        addAction={{ label: "Add seeds or pollen", onPress: sheet.open }}
      />
      {sheet.isOpen && <LotSheet onClose={sheet.close} />}
    </>
  );
}
