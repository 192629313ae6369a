import type { Task } from "@/domain/task";
import { completeTask, listTaskSummaries, reopenTask } from "@/services/tasks";
import { api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export const {
  useListTasksQuery,
  useSaveTaskMutation,
  useCompleteTaskMutation,
  useReopenTaskMutation,
  useDeleteTaskMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query(
      defineRead(["Task", "Project", "Plant", "Entry"], listTaskSummaries)
    ),
    saveTask: build.mutation(
      defineWrite(["Task"], ({ tasks }, task: Task) => tasks.save(task))
    ),
    completeTask: build.mutation(defineWrite(["Task", "Entry"], completeTask)),
    reopenTask: build.mutation(defineWrite(["Task", "Entry"], reopenTask)),
    deleteTask: build.mutation(
      defineWrite(["Task"], ({ tasks }, id: string) => tasks.delete(id))
    )
  })
});
