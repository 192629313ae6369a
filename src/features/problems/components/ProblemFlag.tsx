import type { ReactNode } from "react";

import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/Text";
import { formatCount } from "@/domain/text";

export function ProblemFlag({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <Row gap={4}>
      <Icon name="alert-outline" tone="danger" size={16} />
      <Text variant="metaStrong" tone="danger">
        {formatCount(count, "open problem")}
      </Text>
    </Row>
  );
}
