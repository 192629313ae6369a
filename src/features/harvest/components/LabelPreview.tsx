import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Card } from "@/components/layout/Card";
import { toLocalDate } from "@/domain/calendar";
import { formatDate } from "@/domain/dateText";
import type { JarSummary } from "@/domain/harvest/jar";
import { encodeJarCode } from "@/domain/harvest/jarCode";
import { joinParts } from "@/domain/text";
import { LIGHT_PALETTE } from "@/theme/palette";
import { PaletteContext } from "@/theme/styles";

/** Always light: scanners expect dark modules on a light background. */
export function LabelPreview({ jar }: { jar: JarSummary }): ReactNode {
  return (
    <PaletteContext value={LIGHT_PALETTE}>
      <Card
        leading={
          <View accessible role="img" aria-label={`QR code of ${jar.label}`}>
            <QRCode value={encodeJarCode(jar)} size={112} />
          </View>
        }
        title={jar.label}
        subtitle={joinParts(
          jar.strainName,
          `Sealed ${formatDate(toLocalDate(jar.sealedAt))}`
        )}
      />
    </PaletteContext>
  );
}
