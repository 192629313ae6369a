import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Gallery } from "react-native-zoom-toolkit";

import { IconButton } from "@/components/controls/IconButton";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { useLayoutSize } from "@/components/useLayoutSize";
import { formatDateTime } from "@/domain/dateText";
import type { Photo } from "@/domain/photo";
import { capitalizeText } from "@/domain/text";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { PhotoCaption } from "../components/PhotoCaption";
import { PhotoImage } from "../components/PhotoImage";
import { useDeletePhotoMutation, useListPhotosInfiniteQuery } from "../queries";

export function PhotoViewerScreen({
  navigation,
  route
}: RouteProps<"PhotoViewer">): ReactNode {
  const { filter, photoId } = route.params;
  const query = useListPhotosInfiniteQuery(filter);
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const photos = data?.pages.flat() ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const needsNextPage = hasNextPage && (index === -1 || index >= photos.length - 2);

  useEffect(() => {
    if (needsNextPage && !isFetching) void fetchNextPage();
  }, [needsNextPage, isFetching, fetchNextPage]);

  const isSearching = data === undefined || hasNextPage;
  return (
    <QueryScreen
      title="Photo"
      query={{ ...query, data: photos[index] ?? (isSearching ? undefined : null) }}
    >
      {(photo) => (
        <PhotoViewer
          photos={photos}
          photo={photo}
          onSelect={(next) =>
            next ? navigation.setParams({ photoId: next.id }) : navigation.goBack()
          }
        />
      )}
    </QueryScreen>
  );
}

interface Props {
  photos: Photo[];
  photo: Photo;
  onSelect: (photo: Photo | undefined) => void;
}

function PhotoViewer({ photos, photo, onSelect }: Props): ReactNode {
  const today = useToday();
  const [size, handleLayout] = useLayoutSize();
  const { confirmDeletion } = useFeedback();
  const [deletePhoto] = useDeletePhotoMutation();
  const index = photos.indexOf(photo);

  function requestDeletion(): Promise<void> {
    return confirmDeletion({
      name: "this photo",
      message: "It is removed from the vault for good.",
      deleteRecord: () => deletePhoto(photo),
      onDeleted: () => onSelect(photos[index + 1] ?? photos[index - 1])
    });
  }

  return (
    <Screen
      overline={`Photo ${index + 1}`}
      title={capitalizeText(formatDateTime(photo.at, today))}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Delete photo"
          onPress={requestDeletion}
        />
      }
    >
      <GestureHandlerRootView
        onLayout={handleLayout}
        style={{ flex: 1, overflow: "hidden" }}
      >
        {size.width > 0 && (
          <Gallery
            // Gallery tracks its position by index, so it remounts when the indexes change.
            key={photos.map(({ id }) => id).join()}
            data={photos}
            initialIndex={index}
            keyExtractor={({ id }) => id}
            renderItem={({ id }) => (
              <PhotoImage
                id={id}
                variant="full"
                resizeMode="contain"
                style={[size, { backgroundColor: "transparent" }]}
              />
            )}
            tapOnEdgeToItem={false}
            windowSize={3}
            onIndexChange={(newIndex) => onSelect(photos[newIndex])}
          />
        )}
      </GestureHandlerRootView>
      <Footer>
        <PhotoCaption photo={photo} />
      </Footer>
    </Screen>
  );
}
