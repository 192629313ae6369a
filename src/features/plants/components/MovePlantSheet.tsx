import type { ReactNode } from "react";

import { toRecordOptions } from "@/components/controls/options";
import { useFeedback } from "@/components/feedback/useFeedback";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import type { Plant } from "@/domain/plant";
import { moveToProject } from "@/domain/plantResidence";
import { useListProjectsQuery } from "@/features/grows/queries";
import { useDevice } from "@/state/hooks";

import { useMovePlantMutation } from "../queries";

export function MovePlantSheet({
  plant,
  onClose
}: {
  plant: Plant;
  onClose: () => void;
}): ReactNode {
  const { runMutation, showMessage } = useFeedback();
  const { data: projects } = useListProjectsQuery();
  const { clock } = useDevice();
  const [movePlant] = useMovePlantMutation();
  if (!projects) return null;

  return (
    <OptionSheet
      title="Move to"
      options={toRecordOptions(
        projects.filter(({ id, archived }) => !archived && id !== plant.projectId)
      )}
      emptyMessage="You have no other grow. Create one on the Grows tab first."
      onSelect={(projectId) =>
        runMutation(movePlant(moveToProject(plant, projectId, clock.getNow())), () =>
          showMessage("Plant moved", () => movePlant(plant))
        )
      }
      onClose={onClose}
    />
  );
}
