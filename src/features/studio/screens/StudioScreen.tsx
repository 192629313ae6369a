import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { mapQuery } from "@/components/feedback/queryState";
import { QueryView } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { buildCard } from "@/domain/export/card";
import { getCardRange } from "@/domain/export/ranges";
import type { Project } from "@/domain/project";
import { useListProjectsQuery } from "@/features/grows/queries";
import type { RouteProps, StackParams } from "@/routes";
import { useToday, useUnits } from "@/state/hooks";

import { CardActions } from "../components/CardActions";
import { CardPreview } from "../components/CardPreview";
import { ContentFields } from "../components/ContentFields";
import { CsvCard } from "../components/CsvCard";
import { SourceFields } from "../components/SourceFields";
import { useGetCardDataQuery } from "../queries";
import { useStudioForm, type StudioValues } from "../studioForm";

export function StudioScreen({ navigation, route }: RouteProps<"Studio">): ReactNode {
  const query = useListProjectsQuery();
  return (
    <Screen overline="Share without a trace" title="Export studio">
      <QueryView query={query}>
        {(projects) =>
          projects[0] ? (
            <Studio projects={projects} projectId={projects[0].id} {...route.params} />
          ) : (
            <EmptyState
              icon="share-variant-outline"
              title="Nothing to share yet"
              message="Once you have a grow, turn any week of it into a card."
              action={{
                label: "Create a grow",
                onPress: () => navigation.navigate("ProjectForm", {})
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Studio({
  projects,
  ...source
}: StackParams["Studio"] & { projects: Project[]; projectId: string }): ReactNode {
  const today = useToday();
  const units = useUnits();
  const form = useStudioForm(source);
  const values = useWatch({
    control: form.control,
    compute: (current: StudioValues) => current
  });
  const { projectId, plantId, period } = values;
  const entryId = period === "entry" ? values.entryId : null;
  const needsEntry = period === "entry" && entryId === null;

  const query = useGetCardDataQuery(
    needsEntry
      ? skipToken
      : { projectId, plantId, entryId, today, range: getCardRange(period, values, today) }
  );
  const cardQuery = mapQuery(query, (data) =>
    buildCard(data, values.toggles, values.photoId, units)
  );

  return (
    <>
      <ScrollBody>
        {needsEntry ? (
          <Notice tone="info" message="Pick an entry to see its card." />
        ) : (
          <QueryView query={cardQuery}>
            {(card) => <CardPreview card={card} appearance={values} />}
          </QueryView>
        )}
        <SourceFields form={form} values={values} projects={projects} />
        <ContentFields
          form={form}
          photoIds={query.data?.photoIds ?? []}
          selectedPhotoId={cardQuery.data?.photoId ?? null}
        />
        <CsvCard projectId={projectId} />
      </ScrollBody>
      {cardQuery.data && !needsEntry && (
        <CardActions card={cardQuery.data} appearance={values} />
      )}
    </>
  );
}
