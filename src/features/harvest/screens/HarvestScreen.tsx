import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";
import { useDisclosure } from "@/components/useDisclosure";
import { isBurpDue, type Jar, type JarSummary } from "@/domain/harvest/jar";
import type { PlantSummary } from "@/domain/plant";
import { formatCount } from "@/domain/text";
import { NotificationBanner } from "@/features/today/components/NotificationBanner";
import type { RouteProps } from "@/routes";
import { useNow } from "@/state/hooks";

import { BurpButton } from "../components/BurpButton";
import { DryingCard } from "../components/DryingCard";
import { JarCard } from "../components/JarCard";
import { JarSheet } from "../components/JarSheet";
import { MarkCuredButton } from "../components/MarkCuredButton";
import { useGetHarvestOverviewQuery, useListJarsQuery } from "../queries";

export function HarvestScreen({ navigation }: RouteProps<"HarvestHome">): ReactNode {
  const query = useGetHarvestOverviewQuery();
  const jarSheet = useDisclosure();
  const [status, setStatus] = useState<Jar["status"]>("curing");
  const curedCount = query.data?.curedCount ?? 0;
  const showsCured = status === "cured" && curedCount > 0;

  return (
    <Screen
      isTabRoot
      overline="Dry and cure"
      title="Harvest"
      actions={
        <>
          <IconButton
            icon="qrcode-scan"
            label="Scan a label"
            onPress={() => navigation.navigate("Scan")}
          />
          <IconButton
            icon="printer-outline"
            label="Print labels"
            onPress={() => navigation.navigate("Labels", {})}
          />
          <IconButton filled icon="plus" label="New jar" onPress={jarSheet.open} />
        </>
      }
      toolbar={
        curedCount > 0 && (
          <PillBar
            label="Sections"
            options={toOptions({ curing: "Curing", cured: `Cured (${curedCount})` })}
            value={status}
            onChange={setStatus}
          />
        )
      }
    >
      {showsCured ? (
        <CuredJars />
      ) : (
        <QueryView query={query}>
          {(overview) => <CuringJars {...overview} onAddJar={jarSheet.open} />}
        </QueryView>
      )}
      {jarSheet.isOpen && <JarSheet onClose={jarSheet.close} />}
    </Screen>
  );
}

interface CuringProps {
  dryingPlants: PlantSummary[];
  curingJars: JarSummary[];
  onAddJar: () => void;
}

function CuringJars({ dryingPlants, curingJars, onAddJar }: CuringProps): ReactNode {
  const now = useNow();
  const dueIds = curingJars.filter((jar) => isBurpDue(jar, now)).map(({ id }) => id);
  return (
    <ListBody
      items={curingJars}
      footer={<MarkCuredButton jars={curingJars} />}
      renderItem={(jar) => <JarCard jar={jar} />}
      header={
        <>
          <NotificationBanner />
          {dueIds.length > 0 && (
            <Card
              highlighted
              overline="Due now"
              title={formatCount(dueIds.length, "jar")}
              trailing={<BurpButton jarIds={dueIds} label="Burp all due" />}
            />
          )}
          {dryingPlants.length > 0 && <DryingCard plants={dryingPlants} />}
        </>
      }
      empty={
        <EmptyState
          icon="archive-outline"
          title="No jars curing"
          message="Harvest a plant from its page, or add a jar here. Cloche reminds you to burp it."
          action={{ label: "Add a jar", onPress: onAddJar }}
        />
      }
    />
  );
}

function CuredJars(): ReactNode {
  return (
    <QueryView query={useListJarsQuery({ status: "cured" })}>
      {(jars) => <ListBody items={jars} renderItem={(jar) => <JarCard jar={jar} />} />}
    </QueryView>
  );
}
