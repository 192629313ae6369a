import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDateTime } from "@/domain/dateText";
import type { BurpEvent } from "@/domain/harvest/jar";
import { useToday } from "@/state/hooks";

import { BurpSheet } from "./BurpSheet";

const COLLAPSED_ROW_COUNT = 4;

export function BurpLog({ burps }: { burps: BurpEvent[] }): ReactNode {
  const today = useToday();
  const fullLog = useDisclosure();
  const [editedBurp, setEditedBurp] = useState<BurpEvent | null>(null);
  const visibleBurps = fullLog.isOpen ? burps : burps.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card title="Burp log">
      {visibleBurps.map((burp) => (
        <ListRow
          key={burp.id}
          icon="history"
          title={`Burped ${formatDateTime(burp.at, today)}`}
          subtitle={
            burp.humidityPct === null ? undefined : `${burp.humidityPct} % humidity`
          }
          onPress={() => setEditedBurp(burp)}
        />
      ))}
      {visibleBurps.length < burps.length && (
        <Button
          variant="plain"
          label={`Show all ${burps.length}`}
          onPress={fullLog.open}
        />
      )}
      {editedBurp && <BurpSheet burp={editedBurp} onClose={() => setEditedBurp(null)} />}
    </Card>
  );
}
