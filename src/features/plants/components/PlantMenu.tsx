import type { ReactNode } from "react";

import { RecordMenu } from "@/components/sheets/RecordMenu";
import { useDisclosure } from "@/components/useDisclosure";
import { isActive, type Plant } from "@/domain/plant";
import { ScheduleAssignmentSheet } from "@/features/lab/components/ScheduleAssignmentSheet";
import { useStackNavigation } from "@/routes";

import { useDeletePlantMutation } from "../queries";
import { MovePlantSheet } from "./MovePlantSheet";

export function PlantMenu({ plant }: { plant: Plant }): ReactNode {
  const navigation = useStackNavigation();
  const moveSheet = useDisclosure();
  const scheduleSheet = useDisclosure();
  const [deletePlant] = useDeletePlantMutation();
  const { id, name, projectId } = plant;

  return (
    <>
      <RecordMenu
        noun="plant"
        onEdit={() => navigation.navigate("PlantForm", { projectId, plant })}
        actions={[
          {
            icon: "calendar-week-outline",
            label: "Feeding schedule",
            onPress: scheduleSheet.open
          },
          {
            icon: "share-variant-outline",
            label: "Make an update card",
            onPress: () =>
              navigation.navigate("Studio", {
                projectId,
                plantId: id,
                hasEnded: !isActive(plant)
              })
          },
          plant.flowerStart !== null && {
            icon: "compare-horizontal",
            label: "Compare with another plant",
            onPress: () => navigation.navigate("Compare", { plant })
          },
          {
            icon: "swap-horizontal",
            label: "Move to another grow",
            onPress: moveSheet.open
          }
        ]}
        deletion={{
          name,
          message:
            "Its tasks, and the entries, problems and photos that are only about this plant, go with it. Shared entries stay with the other plants.",
          deleteRecord: () => deletePlant(id)
        }}
      />
      {scheduleSheet.isOpen && (
        <ScheduleAssignmentSheet
          kind="plants"
          owner={plant}
          onClose={scheduleSheet.close}
        />
      )}
      {moveSheet.isOpen && <MovePlantSheet plant={plant} onClose={moveSheet.close} />}
    </>
  );
}
