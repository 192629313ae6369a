import { mergeEdit, type Edit } from "@/domain/edits";
import type { Problem } from "@/domain/problem";
import { saveProblem } from "@/services/journal";
import { api } from "@/state/api";
import { defineAction, defineRead, defineWrite } from "@/state/endpoints";

export const {
  useListProblemsQuery,
  useGetProblemQuery,
  useSaveProblemMutation,
  useSetProblemResolvedMutation,
  useDeleteProblemMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listProblems: build.query(
      defineRead(
        ["Problem", "Plant"],
        ({ problems }, filter: { projectId: string; plantId?: string }) =>
          problems.list(filter)
      )
    ),
    getProblem: build.query(
      defineRead(["Problem", "Plant"], ({ problems }, id: string) =>
        problems.findSummary(id)
      )
    ),
    saveProblem: build.mutation(
      defineAction(["Problem"], async (services, edit: Edit<Problem>) => {
        const current = await services.storage.read(({ problems }) =>
          problems.findSummary(edit.edited.id)
        );
        await saveProblem(services, mergeEdit(current, edit));
      })
    ),
    setProblemResolved: build.mutation(
      defineWrite(
        ["Problem"],
        ({ problems }, { id, resolvedAt }: Pick<Problem, "id" | "resolvedAt">) =>
          problems.update(id, { resolvedAt })
      )
    ),
    deleteProblem: build.mutation(
      defineWrite(["Problem"], ({ problems }, id: string) => problems.delete(id))
    )
  })
});
