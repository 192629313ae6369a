import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";

import { ProjectCard } from "../components/ProjectCard";
import { useListProjectOverviewsQuery } from "../queries";

export function ArchivedProjectsScreen(): ReactNode {
  const query = useListProjectOverviewsQuery({ archived: true });
  return (
    <Screen overline="Past grows" title="Archive">
      <QueryView query={query}>
        {({ overviews }) => (
          <ListBody
            items={overviews}
            renderItem={(project) => <ProjectCard project={project} />}
            empty={
              <EmptyState
                icon="archive-outline"
                title="The archive is empty"
                message="Archive a finished grow from its menu to keep its records out of the way."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
