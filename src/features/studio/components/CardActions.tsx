import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode
} from "react";
import { PixelRatio, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Footer } from "@/components/layout/Footer";
import { Row } from "@/components/layout/Stack";
import { useLayoutSize } from "@/components/useLayoutSize";
import { renderCardMarkdown } from "@/domain/export/markdown";
import { shareCardImage } from "@/services/export/shareCard";
import { useDevice } from "@/state/hooks";

import { getCardHeight } from "../studioForm";
import { UpdateCardView, type UpdateCardProps } from "./UpdateCardView";

const IMAGE_WIDTH = 1080;

export function CardActions({ card, appearance }: UpdateCardProps): ReactNode {
  const device = useDevice();
  const { showMessage } = useFeedback();
  const [isCapturing, setIsCapturing] = useState(false);

  function copyMarkdown(): Promise<void> {
    return device.clipboard.copyText(renderCardMarkdown(card)).then(
      () => showMessage("Copied"),
      () => showMessage("The text couldn't be copied.")
    );
  }

  function shareView(view: View): Promise<void> {
    return shareCardImage(device, view, {
      width: IMAGE_WIDTH,
      height: getCardHeight(IMAGE_WIDTH, appearance)
    })
      .catch(() => showMessage("The image couldn't be made. Check your free space."))
      .finally(() => setIsCapturing(false));
  }

  return (
    <Footer>
      <Row wrap>
        <Button fill variant="outlined" label="Copy as Markdown" onPress={copyMarkdown} />
        <Button
          fill
          label="Share PNG"
          disabled={isCapturing}
          onPress={() => setIsCapturing(true)}
        />
      </Row>
      {isCapturing && (
        <OffscreenCard card={card} appearance={appearance} onReady={shareView} />
      )}
    </Footer>
  );
}

/** Renders the card at its full pixel size, so that the capture is not upscaled. */
function OffscreenCard({
  onReady,
  ...props
}: UpdateCardProps & { onReady: (view: View) => void }): ReactNode {
  const viewRef = useRef<View>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(props.card.photoId === null);
  const handlePhotoLoadEnd = useCallback(() => setIsPhotoLoaded(true), []);
  const handleReady = useEffectEvent(onReady);
  const isReady = width > 0 && isPhotoLoaded;

  useEffect(() => {
    if (isReady && viewRef.current) handleReady(viewRef.current);
  }, [isReady]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      onLayout={handleLayout}
      style={{ position: "absolute", bottom: 0, right: 2 * IMAGE_WIDTH }}
    >
      <UpdateCardView
        {...props}
        width={IMAGE_WIDTH / PixelRatio.get()}
        onPhotoLoadEnd={handlePhotoLoadEnd}
      />
    </View>
  );
}
