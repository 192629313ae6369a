import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";

import { FilterChip } from "@/components/controls/FilterChip";
import { toRecordOptions } from "@/components/controls/options";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Footer } from "@/components/layout/Footer";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";
import { Row, Stack } from "@/components/layout/Stack";
import { formatDateTime } from "@/domain/dateText";
import { useListProjectsQuery } from "@/features/grows/queries";
import { useListPlantRecordsQuery } from "@/features/plants/queries";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { PhotoImportControls } from "../components/PhotoImportControls";
import { PhotoTile } from "../components/PhotoTile";
import { useListPhotosInfiniteQuery, useSaveVaultPhotosMutation } from "../queries";
import { usePhotoImport } from "../usePhotoImport";

export function VaultScreen({ navigation, route }: RouteProps<"Vault">): ReactNode {
  const { projectId = null, plantId = null } = route.params;
  const filter = { projectId, plantId };
  const today = useToday();
  const { runMutation } = useFeedback();
  const query = useListPhotosInfiniteQuery(filter);
  const { data: projects } = useListProjectsQuery();
  const { currentData: plants } = useListPlantRecordsQuery(projectId ?? skipToken);
  const [savePhotos] = useSaveVaultPhotosMutation();
  const photoImport = usePhotoImport((photoIds) =>
    runMutation(savePhotos({ ...filter, photoIds }))
  );

  return (
    <Screen
      overline="Hidden from your gallery"
      title="Photo vault"
      toolbar={
        <Row wrap>
          <FilterChip
            title="Grow"
            allLabel="All grows"
            options={toRecordOptions(projects)}
            value={projectId}
            onChange={(id) => navigation.setParams({ projectId: id, plantId: null })}
          />
          {projectId !== null && (
            <FilterChip
              title="Plant"
              allLabel="All plants"
              options={toRecordOptions(plants)}
              value={plantId}
              onChange={(id) => navigation.setParams({ plantId: id })}
            />
          )}
        </Row>
      }
    >
      <Stack fill>
        <QueryView query={query}>
          {({ pages }) => (
            <ListBody
              columnCount={3}
              gap={0}
              items={pages.flat()}
              renderItem={({ id, at }) => (
                <PhotoTile
                  id={id}
                  label={`Photo from ${formatDateTime(at, today)}`}
                  style={{ padding: 2 }}
                  onPress={() =>
                    navigation.navigate("PhotoViewer", { filter, photoId: id })
                  }
                />
              )}
              onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
              empty={
                <EmptyState
                  icon="image-multiple-outline"
                  title={projectId ? "No photos match" : "No photos yet"}
                  message="Photos you add lose their location and camera details, and stay inside Cloche."
                />
              }
            />
          )}
        </QueryView>
      </Stack>
      <Footer>
        <PhotoImportControls {...photoImport} />
      </Footer>
    </Screen>
  );
}
