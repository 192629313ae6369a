import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Stack";
import { Caption } from "@/components/Text";
import { formatTime } from "@/domain/dateText";
import { describeMixItems, getMixTitle, type Mix } from "@/domain/lab/mix";
import type { EntryDraft } from "@/domain/logEntry";
import { QUANTITIES } from "@/domain/quantities";
import { joinParts } from "@/domain/text";
import { useUnits } from "@/state/hooks";

interface Props {
  control: Control<EntryDraft>;
  mix: Mix;
  onRemove: () => void;
}

export function LinkedMix({ control, mix, onRemove }: Props): ReactNode {
  const units = useUnits();
  const [type, mixId] = useWatch({ control, name: ["type", "mixId"] });
  if (type !== "water" || mixId === null) return null;

  const label = joinParts(getMixTitle(mix), units.formatValue("volume", mix.volumeL));
  return (
    <Row wrap>
      <Chip
        icon="close"
        label={label}
        accessibilityLabel={`Remove the mix ${label}`}
        onPress={onRemove}
      />
      <Caption style={{ flexShrink: 1 }}>
        Mixed at {formatTime(mix.at)}: {describeMixItems(mix)}
      </Caption>
      {mix.volumeL * 1000 > QUANTITIES.waterAmount.max && (
        <Caption>
          A mix this large shows its own volume, so Amount can stay empty.
        </Caption>
      )}
    </Row>
  );
}
