import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Footer } from "@/components/layout/Footer";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";
import { toggleItem } from "@/domain/collections";
import type { JarSummary } from "@/domain/harvest/jar";
import { formatCount } from "@/domain/text";
import type { RouteProps } from "@/routes";
import { renderLabelPage } from "@/services/harvest/labelPage";
import { useDevice } from "@/state/hooks";

import { LabelPreview } from "../components/LabelPreview";
import { useListJarsQuery } from "../queries";

export function LabelsScreen({ route }: RouteProps<"Labels">): ReactNode {
  const query = useListJarsQuery({ id: route.params.jarId });
  return (
    <Screen overline="Twelve to an A4 or Letter page" title="Labels">
      <QueryView query={query}>{(jars) => <LabelSelection jars={jars} />}</QueryView>
    </Screen>
  );
}

function LabelSelection({ jars }: { jars: JarSummary[] }): ReactNode {
  const { printer } = useDevice();
  const { showMessage } = useFeedback();
  const [selectedIds, setSelectedIds] = useState(() =>
    jars
      .filter(({ status }) => status === "curing" || jars.length === 1)
      .map(({ id }) => id)
  );
  const selectedJars = jars.filter(({ id }) => selectedIds.includes(id));
  const previewedJar = selectedJars[0] ?? jars[0];

  async function printLabels(): Promise<void> {
    try {
      await printer.printHtml(await renderLabelPage(selectedJars));
    } catch {
      showMessage("The print dialog couldn't be opened.");
    }
  }

  if (!previewedJar)
    return (
      <EmptyState
        icon="qrcode"
        title="No jars to label"
        message="Add a jar, then print a label that opens it when scanned."
      />
    );
  return (
    <>
      <ListBody
        gap={0}
        items={jars.length > 1 ? jars : []}
        header={<LabelPreview jar={previewedJar} />}
        renderItem={({ id, label }) => (
          <SwitchRow
            label={label}
            value={selectedIds.includes(id)}
            onChange={() => setSelectedIds(toggleItem(selectedIds, id))}
          />
        )}
      />
      <Footer>
        <Button
          icon="printer-outline"
          label={`Print ${formatCount(selectedJars.length, "label")}`}
          disabled={selectedJars.length === 0}
          onPress={printLabels}
        />
      </Footer>
    </>
  );
}
