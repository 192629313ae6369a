import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/Text";
import { MAX_RATING, type Ratings } from "@/domain/harvest/profile";
import { capitalizeText, MISSING_VALUE } from "@/domain/text";
import { usePalette } from "@/theme/styles";
import { MIN_TARGET_SIZE } from "@/theme/tokens";

interface Props {
  axis: string;
  ratings: Ratings;
  onChange: (ratings: Ratings) => void;
}

export function RatingRow({ axis, ratings, onChange }: Props): ReactNode {
  const palette = usePalette();
  const { [axis]: rating, ...otherRatings } = ratings;
  const setRating = (value: number): void => onChange({ ...otherRatings, [axis]: value });

  return (
    <Row>
      <Text variant="label" style={styles.label}>
        {capitalizeText(axis)} {rating ?? MISSING_VALUE}
      </Text>
      <Slider
        accessibilityLabel={capitalizeText(axis)}
        aria-valuenow={rating ?? 0}
        tapToSeek
        step={1}
        maximumValue={MAX_RATING}
        value={rating ?? 0}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.inputOutline}
        thumbTintColor={rating === undefined ? palette.inputOutline : palette.accent}
        onValueChange={(value) => {
          if (value !== (rating ?? 0)) setRating(value);
        }}
        onSlidingComplete={setRating}
        style={styles.slider}
      />
      <View style={styles.clearButton}>
        {rating !== undefined && (
          <IconButton
            icon="close"
            label={`Clear ${axis}`}
            onPress={() => onChange(otherRatings)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: "32%" },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  clearButton: { width: MIN_TARGET_SIZE }
});
