import type { ReactNode } from "react";
import { View } from "react-native";

import { Row, Stack } from "@/components/layout/Stack";
import { Text } from "@/components/Text";
import type { UpdateCard } from "@/domain/export/card";
import { PhotoImage } from "@/features/vault/components/PhotoImage";
import { DARK_PALETTE, LIGHT_PALETTE, type Tone } from "@/theme/palette";
import { PaletteContext } from "@/theme/styles";
import { RADIUS, type TEXT_STYLES } from "@/theme/tokens";

import { getCardHeight, type CardAppearance } from "../studioForm";
import { CardArtwork } from "./CardArtwork";

/** Lengths in this file are for a card of this width, and scale with it. */
const DESIGN_WIDTH = 360;
const MAX_LARGE_TITLE_LENGTH = 24;

export interface UpdateCardProps {
  card: UpdateCard;
  appearance: CardAppearance;
}

interface Props extends UpdateCardProps {
  width: number;
  onPhotoLoadEnd?: () => void;
}

export function UpdateCardView({
  card,
  appearance,
  width,
  onPhotoLoadEnd
}: Props): ReactNode {
  const palette = appearance.theme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  const scale = width / DESIGN_WIDTH;

  function renderText(
    text: string,
    variant: keyof typeof TEXT_STYLES,
    fontSize: number,
    tone: Tone,
    maxLines = 2
  ): ReactNode {
    return (
      text !== "" && (
        <Text
          key={text}
          variant={variant}
          tone={tone}
          numberOfLines={maxLines}
          allowFontScaling={false}
          style={{ fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.3 }}
        >
          {text}
        </Text>
      )
    );
  }

  return (
    <PaletteContext value={palette}>
      <View
        style={{
          width,
          height: getCardHeight(width, appearance),
          overflow: "hidden",
          backgroundColor: palette.card
        }}
      >
        {card.photoId ? (
          <PhotoImage
            id={card.photoId}
            variant="full"
            onLoadEnd={onPhotoLoadEnd}
            style={{ flex: 1, borderRadius: 0 }}
          />
        ) : (
          <CardArtwork />
        )}
        <Stack gap={7 * scale} style={{ padding: 16 * scale }}>
          <View>
            {renderText(card.overline, "overline", 11, "accent")}
            {renderText(
              card.title,
              "title",
              card.title.length > MAX_LARGE_TITLE_LENGTH ? 19 : 24,
              "text"
            )}
            {renderText(card.subtitle, "meta", 11, "muted")}
          </View>
          {card.climate.length > 0 && (
            <Row gap={6 * scale}>
              {card.climate.map(({ label, value }) => (
                <Stack
                  key={label}
                  fill
                  gap={0}
                  style={{
                    padding: 7 * scale,
                    borderWidth: scale,
                    borderRadius: RADIUS * scale,
                    borderColor: palette.outline
                  }}
                >
                  {renderText(value, "cardTitle", 15, "text")}
                  {renderText(label, "meta", 10, "muted")}
                </Stack>
              ))}
            </Row>
          )}
          {card.details.length > 0 && (
            <Stack gap={2 * scale}>
              {card.details.map((line) => renderText(line, "meta", 10, "muted", 3))}
            </Stack>
          )}
          {renderText(card.note, "body", 11, "text", 3)}
        </Stack>
      </View>
    </PaletteContext>
  );
}
