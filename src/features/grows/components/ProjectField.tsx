import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { toRecordOptions } from "@/components/controls/options";
import { useFeedback } from "@/components/feedback/useFeedback";
import { PickerField, type RecordFieldProps } from "@/components/forms/PickerField";
import { createProject } from "@/domain/project";
import { useDevice, useToday } from "@/state/hooks";

import { useListProjectsQuery, useSaveProjectMutation } from "../queries";

/** Picks a project that is not archived, or creates one by name. */
export function ProjectField<Values extends FieldValues>(
  props: RecordFieldProps<Values>
): ReactNode {
  const { random } = useDevice();
  const today = useToday();
  const { field } = useController(props);
  const { runMutation } = useFeedback();
  const { data: projects = [] } = useListProjectsQuery();
  const [saveProject] = useSaveProjectMutation();

  function addProject(name: string): Promise<void> {
    const project = { ...createProject(random.createId(), today), name };
    return runMutation(saveProject({ edited: project }), () =>
      field.onChange(project.id)
    );
  }

  return (
    <PickerField
      {...props}
      options={toRecordOptions(projects.filter(({ archived }) => !archived))}
      emptyMessage="Type a name to create your first grow."
      create={{ noun: "grow", requiresName: true, onCreate: addProject }}
    />
  );
}
