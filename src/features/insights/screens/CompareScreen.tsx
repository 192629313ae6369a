import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";

import { SelectButton } from "@/components/controls/SelectButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { useDisclosure } from "@/components/useDisclosure";
import { findPreviousRun } from "@/domain/insights/comparison";
import { joinParts } from "@/domain/text";
import { useListPlantsQuery } from "@/features/plants/queries";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { RunComparison } from "../components/RunComparison";
import { useGetPlantRunQuery } from "../queries";

export function CompareScreen({ navigation, route }: RouteProps<"Compare">): ReactNode {
  const { plant } = route.params;
  const today = useToday();
  const picker = useDisclosure();
  const { data: plants } = useListPlantsQuery({});
  const candidates =
    plants?.filter(({ id, flowerStart }) => id !== plant.id && flowerStart !== null) ??
    [];
  const other =
    candidates.find(({ id }) => id === route.params.otherId) ??
    findPreviousRun(plant, candidates);
  const { data: run } = useGetPlantRunQuery({ plantId: plant.id, today });
  const otherQuery = useGetPlantRunQuery(
    other ? { plantId: other.id, today } : skipToken
  );

  return (
    <Screen
      overline="Aligned by flower day"
      title={`Compare ${plant.name}`}
      toolbar={
        <SelectButton
          icon="chevron-down"
          label="Compare with"
          valueText={other && `With ${other.name}`}
          placeholder="Choose a plant"
          onPress={picker.open}
        />
      }
    >
      <ScrollBody>
        {plants && !other && (
          <EmptyState
            icon="compare-horizontal"
            title="No earlier run of this strain"
            message="Choose any other plant that has flowered."
          />
        )}
        {run && other && (
          <QueryView query={otherQuery}>
            {(otherRun) => (
              <RunComparison key={otherRun.plant.id} runs={[run, otherRun]} />
            )}
          </QueryView>
        )}
      </ScrollBody>
      {picker.isOpen && (
        <OptionSheet
          title="Compare with"
          value={other?.id}
          emptyMessage="No other plant has flowered yet."
          options={candidates.map(({ id, name, strain, projectName }) => ({
            value: id,
            label: name,
            detail: joinParts(strain?.name, projectName)
          }))}
          onSelect={(otherId) => navigation.setParams({ otherId })}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
