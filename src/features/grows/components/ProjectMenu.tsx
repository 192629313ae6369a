import type { ReactNode } from "react";

import { useFeedback } from "@/components/feedback/useFeedback";
import { ActionMenu } from "@/components/sheets/ActionMenu";
import { useDisclosure } from "@/components/useDisclosure";
import type { ProjectSummary } from "@/domain/project";
import { formatCount } from "@/domain/text";
import { ScheduleAssignmentSheet } from "@/features/lab/components/ScheduleAssignmentSheet";
import { useStackNavigation } from "@/routes";
import type { ProjectContents } from "@/storage/repositories/projects";

import {
  useDeleteProjectMutation,
  useLazyCountProjectContentsQuery,
  useSetProjectArchivedMutation
} from "../queries";

function describeDeletion({
  plantCount,
  entryCount,
  equipmentCount,
  problemCount,
  photoCount,
  taskCount,
  importCount,
  movedPlantCount
}: ProjectContents): string {
  const contents = [
    formatCount(plantCount, "plant"),
    formatCount(entryCount, "journal entry", "journal entries"),
    formatCount(photoCount, "photo"),
    formatCount(problemCount, "problem"),
    formatCount(taskCount, "task"),
    formatCount(equipmentCount, "setup item"),
    formatCount(importCount, "sensor import")
  ].filter((text) => !text.startsWith("0 "));
  const movedWarning =
    movedPlantCount > 0
      ? ` ${formatCount(movedPlantCount, "plant")} moved to another grow will lose the history recorded here.`
      : "";
  return `This also deletes ${contents.join(", ") || "its settings"}, for good. Jars and pollinations stay.${movedWarning}`;
}

export function ProjectMenu({ project }: { project: ProjectSummary }): ReactNode {
  const navigation = useStackNavigation();
  const { runMutation, showMessage, confirmDeletion } = useFeedback();
  const [setArchived] = useSetProjectArchivedMutation();
  const [countContents] = useLazyCountProjectContentsQuery();
  const [deleteProject] = useDeleteProjectMutation();
  const scheduleSheet = useDisclosure();
  const { id, name, archived } = project;

  function toggleArchived(): Promise<void> {
    return runMutation(setArchived({ id, archived: !archived }), () => {
      showMessage(archived ? "Grow restored" : "Grow archived", () =>
        setArchived({ id, archived })
      );
      navigation.goBack();
    });
  }

  function requestDeletion(): Promise<void> {
    return runMutation(countContents(id), (contents) =>
      confirmDeletion({
        name,
        message: describeDeletion(contents),
        alternative: archived
          ? undefined
          : { label: "Archive instead", onPress: toggleArchived },
        deleteRecord: () => deleteProject(id),
        onDeleted: navigation.goBack
      })
    );
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            icon: "pencil-outline",
            label: "Edit grow",
            onPress: () => navigation.navigate("ProjectForm", { project })
          },
          {
            icon: "calendar-week-outline",
            label: "Feeding schedule",
            onPress: scheduleSheet.open
          },
          {
            icon: "share-variant-outline",
            label: "Make a card or CSV",
            onPress: () =>
              navigation.navigate("Studio", { projectId: id, hasEnded: project.hasEnded })
          },
          {
            icon: "archive-outline",
            label: archived ? "Restore from archive" : "Archive grow",
            onPress: toggleArchived
          },
          {
            icon: "trash-can-outline",
            label: "Delete grow",
            destructive: true,
            onPress: requestDeletion
          }
        ]}
      />
      {scheduleSheet.isOpen && (
        <ScheduleAssignmentSheet
          kind="projects"
          owner={project}
          onClose={scheduleSheet.close}
        />
      )}
    </>
  );
}
