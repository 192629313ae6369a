import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/layout/ListRow";
import { MenuCard } from "@/components/sheets/ActionMenu";
import { useDisclosure } from "@/components/useDisclosure";
import { formatAge, formatDate } from "@/domain/dateText";
import { formatLotQuantity, type LotSummary } from "@/domain/genetics/stash";
import { joinParts } from "@/domain/text";
import { useToday } from "@/state/hooks";

import { useSowSeedsMutation } from "../queries";
import { LotSheet } from "./LotSheet";
import { PollinationSheet } from "./PollinationSheet";
import { PropagationSheet } from "./PropagationSheet";

export function LotCard({ lot }: { lot: LotSummary }): ReactNode {
  const today = useToday();
  const usageSheet = useDisclosure();
  const editSheet = useDisclosure();
  const [sowSeeds] = useSowSeedsMutation();
  const isSeed = lot.kind === "seed";

  return (
    <>
      <MenuCard
        leading={<IconTile icon={isSeed ? "seed-outline" : "flower-pollen-outline"} />}
        title={lot.strainName}
        subtitle={joinParts(
          formatDate(lot.acquired, today),
          formatAge(lot.acquired, today),
          lot.storage
        )}
        trailing={
          lot.quantity > 0 ? (
            <Badge tone="accent" label={formatLotQuantity(lot)} />
          ) : (
            <Badge label="Empty" />
          )
        }
        actions={[
          lot.quantity > 0 && {
            icon: isSeed ? "sprout" : "flower-pollen-outline",
            label: isSeed ? "Sow" : "Pollinate a plant",
            onPress: usageSheet.open
          },
          { icon: "pencil-outline", label: "Edit", onPress: editSheet.open }
        ]}
      />
      {usageSheet.isOpen && isSeed && (
        <PropagationSheet
          title="Sow seeds"
          sourceId={lot.id}
          name={lot.strainName}
          onSave={sowSeeds}
          onClose={usageSheet.close}
        />
      )}
      {usageSheet.isOpen && !isSeed && (
        <PollinationSheet template={{ pollenLotId: lot.id }} onClose={usageSheet.close} />
      )}
      {editSheet.isOpen && <LotSheet record={lot} onClose={editSheet.close} />}
    </>
  );
}
