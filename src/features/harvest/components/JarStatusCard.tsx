import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { useDisclosure } from "@/components/useDisclosure";
import { toLocalDate } from "@/domain/calendar";
import { formatDateTime } from "@/domain/dateText";
import { getBurpInterval, isBurpDue } from "@/domain/harvest/jar";
import { capitalizeText } from "@/domain/text";
import { useNow, useSetting, useToday, useUnits } from "@/state/hooks";

import type { JarDetail } from "../queries";
import { BurpButton } from "./BurpButton";
import { BurpSheet } from "./BurpSheet";
import { HumidityBadge } from "./HumidityBadge";

export function JarStatusCard({ jar, burps }: JarDetail): ReactNode {
  const now = useNow();
  const today = useToday();
  const units = useUnits();
  const defaultBurpH = useSetting("defaultBurpH");
  const humiditySheet = useDisclosure();
  const [lastBurp] = burps;
  const humidityPct =
    burps.find((burp) => burp.humidityPct !== null)?.humidityPct ?? null;
  const isCuring = jar.status === "curing";

  return (
    <Card
      highlighted
      overline={isCuring ? "Next burp" : "No more reminders"}
      title={isCuring ? capitalizeText(formatDateTime(jar.nextBurpAt, today)) : "Cured"}
      trailing={
        isBurpDue(jar, now) ? (
          <Badge tone="danger" label="Overdue" />
        ) : (
          <HumidityBadge humidityPct={humidityPct} />
        )
      }
    >
      <Tiles>
        <Tile label="Left" value={units.formatValue("weight", jar.remainingG)} />
        <Tile label="Humidity" value={units.formatValue("percent", humidityPct)} />
        {isCuring && (
          <Tile label="Interval" value={`${getBurpInterval(jar, now, defaultBurpH)} h`} />
        )}
      </Tiles>
      {isCuring && <BurpButton jarIds={[jar.id]} label="Burped now" />}
      {lastBurp?.humidityPct === null && toLocalDate(lastBurp.at) === today && (
        <Button variant="outlined" label="Add humidity" onPress={humiditySheet.open} />
      )}
      {humiditySheet.isOpen && lastBurp && (
        <BurpSheet burp={lastBurp} onClose={humiditySheet.close} />
      )}
    </Card>
  );
}
