import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";
import { useFocusedQueryOptions } from "@/components/useFocusedQueryOptions";
import { formatLongDate } from "@/domain/dateText";
import { TodayCard } from "@/features/today/components/TodayCard";
import { useReminders } from "@/features/today/useReminders";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { ProjectCard } from "../components/ProjectCard";
import { useListProjectOverviewsQuery } from "../queries";

export function ProjectListScreen({ navigation }: RouteProps<"ProjectList">): ReactNode {
  const today = useToday();
  const projectsQuery = useListProjectOverviewsQuery(
    { archived: false },
    useFocusedQueryOptions()
  );
  const { query: remindersQuery, dueReminders } = useReminders();
  // Waiting for both keeps the Today card from pushing the list down under a finger.
  const areRemindersPending =
    remindersQuery.data === undefined && !remindersQuery.isError;
  const query = areRemindersPending
    ? { ...projectsQuery, data: undefined }
    : projectsQuery;
  const openForm = (): void => navigation.navigate("ProjectForm", {});

  return (
    <Screen
      isTabRoot
      overline={formatLongDate(today)}
      title="Grows"
      actions={
        <>
          <IconButton
            icon="magnify"
            label="Search"
            onPress={() => navigation.navigate("Search")}
          />
          <IconButton filled icon="plus" label="New grow" onPress={openForm} />
        </>
      }
    >
      <QueryView query={query}>
        {({ overviews, archivedCount }) => (
          <ListBody
            items={overviews}
            header={dueReminders.length > 0 && <TodayCard dueReminders={dueReminders} />}
            renderItem={(project) => <ProjectCard project={project} />}
            empty={
              <EmptyState
                icon="sprout"
                title={archivedCount > 0 ? "Nothing growing now" : "No grows yet"}
                message="A grow is a tent, a room or a spot outside. Everything you record stays on this phone."
                action={{ label: "Create a grow", onPress: openForm }}
              />
            }
            footer={
              archivedCount > 0 && (
                <Button
                  variant="plain"
                  icon="archive-outline"
                  label={`Archive (${archivedCount})`}
                  onPress={() => navigation.navigate("ArchivedProjects")}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
