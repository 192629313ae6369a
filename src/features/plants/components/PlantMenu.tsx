import type { ReactNode } from "react";

import { useFeedback } from "@/components/feedback/useFeedback";
import { ActionMenu } from "@/components/sheets/ActionMenu";
import { useDisclosure } from "@/components/useDisclosure";
import type { Plant } from "@/domain/plant";
import { ScheduleAssignmentSheet } from "@/features/lab/components/ScheduleAssignmentSheet";
import { useStackNavigation } from "@/routes";

import { useDeletePlantMutation } from "../queries";
import { MovePlantSheet } from "./MovePlantSheet";

export function PlantMenu({ plant }: { plant: Plant }): ReactNode {
  const navigation = useStackNavigation();
  const { confirmDeletion } = useFeedback();
  const moveSheet = useDisclosure();
  const scheduleSheet = useDisclosure();
  const [deletePlant] = useDeletePlantMutation();
  const { id, name, projectId } = plant;

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            icon: "pencil-outline",
            label: "Edit plant",
            onPress: () => navigation.navigate("PlantForm", { projectId, plant })
          },
          {
            icon: "calendar-week-outline",
            label: "Feeding schedule",
            onPress: scheduleSheet.open
          },
          {
            icon: "swap-horizontal",
            label: "Move to another grow",
            onPress: moveSheet.open
          },
          {
            icon: "trash-can-outline",
            label: "Delete plant",
            destructive: true,
            onPress: () =>
              confirmDeletion({
                name,
                message:
                  "Entries that are only about this plant go with it. Shared entries stay with the other plants.",
                deleteRecord: () => deletePlant(id),
                onDeleted: navigation.goBack
              })
          }
        ]}
      />
      {scheduleSheet.isOpen && (
        <ScheduleAssignmentSheet
          kind="plants"
          follower={plant}
          onClose={scheduleSheet.close}
        />
      )}
      {moveSheet.isOpen && <MovePlantSheet plant={plant} onClose={moveSheet.close} />}
    </>
  );
}
