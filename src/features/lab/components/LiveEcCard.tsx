import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ResultCard, type ResultStatus } from "@/components/layout/ResultCard";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { useIsCompactWindow } from "@/components/useIsCompactWindow";
import { listUnknownStrengths, type MixPlan } from "@/domain/lab/mix";
import { joinParts, MISSING_VALUE } from "@/domain/text";
import type { Units } from "@/domain/units";
import { useUnits } from "@/state/hooks";
import { CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

/** In mS/cm; about the accuracy of a hand-held meter. */
const TARGET_TOLERANCE = 0.05;

function describeStatus(plan: MixPlan, units: Units): ResultStatus | undefined {
  if (listUnknownStrengths(plan).length > 0)
    return { label: "Incomplete", tone: "caution" };
  if (plan.targetEc === null) return undefined;
  if (plan.targetEc < 0) return { label: "Drain some first", tone: "caution" };

  const difference = plan.computedEc - plan.targetEc;
  const differenceText = units.formatNumber("ec", Math.abs(difference));
  return {
    label:
      differenceText === "0"
        ? "On target"
        : `${differenceText} ${difference < 0 ? "under" : "over"} target`,
    tone: Math.abs(difference) <= TARGET_TOLERANCE ? "good" : "caution"
  };
}

/** Pinned above the mixer's inputs. */
export function LiveEcCard({ plan }: { plan: MixPlan }): ReactNode {
  const units = useUnits();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = useIsCompactWindow() || isKeyboardVisible;
  const targetText =
    plan.targetEc === null || plan.targetEc < 0
      ? MISSING_VALUE
      : units.formatNumber("ec", plan.targetEc);
  const volumeText = units.formatValue("volume", plan.volumeL);

  return (
    <View
      style={[CONTENT_COLUMN, { paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 }]}
    >
      <ResultCard
        label={
          isCompact
            ? joinParts(
                "Live EC",
                targetText !== MISSING_VALUE && `target ${targetText}`,
                plan.volumeL > 0 && volumeText
              )
            : "Live EC"
        }
        value={units.formatNumber("ec", plan.computedEc)}
        unit={units.getUnit("ec").label}
        status={describeStatus(plan, units)}
      >
        {!isCompact && (
          <Tiles>
            <Tile label="Target" value={targetText} />
            <Tile label="Water alone" value={units.formatNumber("ec", plan.baseEc)} />
            <Tile label={plan.isTopUp ? "To add" : "Volume"} value={volumeText} />
          </Tiles>
        )}
      </ResultCard>
    </View>
  );
}
